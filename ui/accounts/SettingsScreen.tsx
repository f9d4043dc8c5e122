import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { updateMe } from '../../core/accounts/endpoints';
import type { User } from '../../core/accounts/user';
import { WIND_UNITS } from '../../core/forecast/wind';
import { APPEARANCES, LANGUAGES } from '../../core/preferences';
import { screens } from '../../core/screens';
import { useAccountWrite, useSenders } from '../../state/accounts/account';
import { useGate } from '../../state/accounts/gate';
import { useUser } from '../../state/accounts/session';
import { usePreferences, useT } from '../../state/preferences';
import { PushHint } from '../alerts/PushHint';
import { LevelPills } from '../forecast/RatingGuide';
import { ProhibitIcon } from '../icons';
import { Menu, MenuRow, SwitchRow } from '../Menu';
import { Panel, SectionTitle } from '../Panel';
import { Pills, type PillsProps } from '../Pills';
import { Screen, Scroll } from '../Screen';
import { Txt } from '../Txt';

function Setting<T>(pills: PillsProps<T>): ReactNode {
  return (
    <>
      <Txt size="control">{pills.label}</Txt>
      <Pills fill {...pills} />
    </>
  );
}

function Notifications({ user }: { user: User }): ReactNode {
  const t = useT();
  const senders = useSenders();
  const update = useAccountWrite(updateMe);
  const { pass } = useGate();
  return (
    <>
      <SectionTitle>{t('settings.notifications')}</SectionTitle>
      <PushHint />
      <Menu>
        {senders?.push && (
          <SwitchRow
            label={t('settings.byPush')}
            on={user.notifyByPush}
            onChange={(notifyByPush) => pass(() => update({ input: { notifyByPush } }))}
          />
        )}
        {senders?.email &&
          (user.emailVerified ? (
            <SwitchRow
              label={t('settings.byEmail')}
              on={user.notifyByEmail}
              onChange={(notifyByEmail) => pass(() => update({ input: { notifyByEmail } }))}
            />
          ) : (
            <MenuRow
              label={t('settings.byEmail')}
              hint={t('settings.verifyFirst')}
              onPress={() => router.push(screens.email)}
            />
          ))}
        <MenuRow
          label={t('inbox.title')}
          hint={t('settings.inboxAlways')}
          onPress={() => router.push(screens.inbox)}
        />
      </Menu>
      <Menu>
        <MenuRow
          icon={ProhibitIcon}
          label={t('moderation.blocked')}
          onPress={() => router.push(screens.blocked)}
        />
      </Menu>
    </>
  );
}

export function SettingsScreen(): ReactNode {
  const t = useT();
  const user = useUser();
  const { choose, ...chosen } = usePreferences();
  return (
    <Screen title={t('settings.title')}>
      <Scroll>
        <Panel>
          <Setting
            label={t('settings.language')}
            options={LANGUAGES.map((value) => ({
              value,
              label: t(value === 'system' ? 'settings.looks.system' : `common.language.${value}`),
            }))}
            value={chosen.language}
            onChange={(language) => choose({ language })}
          />
          <Setting
            label={t('settings.appearance')}
            options={APPEARANCES.map((value) => ({ value, label: t(`settings.looks.${value}`) }))}
            value={chosen.appearance}
            onChange={(appearance) => choose({ appearance })}
          />
        </Panel>
        <Panel>
          <Txt size="control">{t('forecast.level')}</Txt>
          <LevelPills />
          <Setting
            label={t('settings.windUnit')}
            options={WIND_UNITS.map((value) => ({ value, label: t(`forecast.unit.${value}`) }))}
            value={chosen.windUnit}
            onChange={(windUnit) => choose({ windUnit })}
          />
        </Panel>
        {user && <Notifications user={user} />}
      </Scroll>
    </Screen>
  );
}
