import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { User } from '../../core/accounts/user';
import type { TextKey } from '../../core/i18n';
import { displayPhone } from '../../core/phone';
import { screens } from '../../core/screens';
import { ltr } from '../../core/text';
import { useSenders, useSignOut } from '../../state/accounts/account';
import { useGate } from '../../state/accounts/gate';
import { useUser } from '../../state/accounts/session';
import { useT } from '../../state/preferences';
import { Banner } from '../Banner';
import { Button, IconButton } from '../Button';
import { Column, Row } from '../Flow';
import * as icons from '../icons';
import { InboxButton } from '../inbox/InboxButton';
import { Logo } from '../Logo';
import { Avatar } from '../media/Photo';
import { Menu, MenuRow } from '../Menu';
import { Panel } from '../Panel';
import { Screen, Scroll } from '../Screen';
import { Txt } from '../Txt';

function Link({
  icon,
  label,
  to,
  danger,
}: {
  icon: icons.Glyph;
  label: TextKey;
  to: string;
  danger?: boolean;
}): ReactNode {
  return (
    <MenuRow icon={icon} danger={danger} label={useT()(label)} onPress={() => router.push(to)} />
  );
}

function Invitation(): ReactNode {
  const t = useT();
  return (
    <Panel>
      <Column centred>
        <Logo size={72} />
        <Txt size="heading" centred>
          {t('accounts.invitation')}
        </Txt>
        <Txt tone="muted" centred>
          {t('accounts.invitationBody')}
        </Txt>
      </Column>
      <Button
        kind="filled"
        label={t('common.signIn')}
        onPress={() => router.push(screens.signIn)}
      />
      <Button label={t('accounts.register')} onPress={() => router.push(screens.register)} />
    </Panel>
  );
}

function Belongings({ user }: { user: User }): ReactNode {
  const t = useT();
  return (
    <>
      <Panel>
        <Row space="md">
          <Avatar name={user.displayName} url={user.avatarUrl} size={64} />
          <Column grow space="none">
            <Txt size="heading" written>
              {user.displayName}
            </Txt>
            <Txt size="small" tone="muted">
              {user.whatsapp ? ltr(displayPhone(user.whatsapp)) : t('accounts.noWhatsapp')}
            </Txt>
          </Column>
          <IconButton
            icon={icons.PencilSimpleIcon}
            label={t('accounts.editProfile')}
            onPress={() => router.push(screens.editProfile)}
          />
        </Row>
      </Panel>
      {user.suspended && <Banner mood="danger" text={t('problems.suspended')} />}
      <Menu>
        <Link icon={icons.BellIcon} label="alerts.title" to={screens.myAlerts} />
        <Link icon={icons.StarIcon} label="forecast.favourites" to={screens.favourites} />
        <Link icon={icons.TagIcon} label="market.mine" to={screens.myListings} />
        <Link icon={icons.CarIcon} label="rides.mine" to={screens.myRides} />
        <Link icon={icons.MegaphoneIcon} label="reports.mine" to={screens.myReports} />
        <Link
          icon={icons.StorefrontIcon}
          label={user.accountType === 'business' ? 'businesses.mine' : 'businesses.switch'}
          to={screens.myBusiness}
        />
        {user.role === 'moderator' && (
          <Link icon={icons.ShieldCheckIcon} label="moderation.title" to={screens.moderation} />
        )}
      </Menu>
    </>
  );
}

export function ProfileScreen(): ReactNode {
  const t = useT();
  const user = useUser();
  const senders = useSenders();
  const signOut = useSignOut();
  const { pass } = useGate();
  return (
    <Screen tab title={t('common.tabs.profile')} action={<InboxButton />}>
      <Scroll key={user?.id}>
        {user ? <Belongings user={user} /> : <Invitation />}
        <Menu>
          <Link icon={icons.GearSixIcon} label="settings.title" to={screens.settings} />
          {user && senders?.email && (
            <Link
              icon={icons.EnvelopeSimpleIcon}
              label={
                user.emailVerified
                  ? 'accounts.email'
                  : user.email
                    ? 'accounts.verifyEmail'
                    : 'accounts.addEmail'
              }
              to={screens.email}
            />
          )}
          {user && <Link icon={icons.KeyIcon} label="accounts.password" to={screens.password} />}
          <Link icon={icons.InfoIcon} label="about.title" to={screens.about} />
        </Menu>
        {user && (
          <Menu>
            <MenuRow
              icon={icons.SignOutIcon}
              label={t('accounts.signOut')}
              end={null}
              onPress={() => pass(signOut)}
            />
            <Link
              danger
              icon={icons.TrashIcon}
              label="accounts.deletion.title"
              to={screens.deleteAccount}
            />
          </Menu>
        )}
      </Scroll>
    </Screen>
  );
}
