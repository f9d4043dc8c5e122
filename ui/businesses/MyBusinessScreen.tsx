/** Where an owner publishes their card and manages its promotions. */
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { updateMe } from '../../core/accounts/endpoints';
import { missingToPublish, type OwnCard, type Promotion } from '../../core/businesses/business';
import {
  deletePromotion,
  getMyCard,
  publishCard,
  unpublishCard,
} from '../../core/businesses/endpoints';
import { screens } from '../../core/screens';
import { useAccountWrite } from '../../state/accounts/account';
import { useGate } from '../../state/accounts/gate';
import { useUser } from '../../state/accounts/session';
import { useRead } from '../../state/api/read';
import { SHOWS_BUSINESSES } from '../../state/api/shownBy';
import { useWrite } from '../../state/api/write';
import { useT } from '../../state/preferences';
import { Badge, Banner } from '../Banner';
import { Blank } from '../Blank';
import { Button } from '../Button';
import { DeleteButton } from '../DeleteButton';
import { Column, Row } from '../Flow';
import { EyeIcon, PencilSimpleIcon, PlusIcon, StorefrontIcon } from '../icons';
import { Avatar } from '../media/Photo';
import { Panel, SectionTitle } from '../Panel';
import { Loaded } from '../Pending';
import { Screen, Scroll } from '../Screen';
import { Txt } from '../Txt';
import { PromotionPanel } from './Promotions';

const MOODS = { draft: 'caution', published: 'accent', hidden: 'danger' } as const;

function CardPanel({ card }: { card: OwnCard }): ReactNode {
  const t = useT();
  const { pass, busy } = useGate();
  const publish = useWrite(publishCard, SHOWS_BUSINESSES);
  const unpublish = useWrite(unpublishCard, SHOWS_BUSINESSES);
  const name = card.name ?? t('businesses.unnamed');
  const missing = missingToPublish(card).map((field) => t(`businesses.${field}`));
  const unplaced = card.address !== null && card.lat === null;
  return (
    <Panel>
      <Row space="md">
        <Avatar name={name} url={card.logoUrl} ground={card.theme} size={56} />
        <Column grow space="xs">
          <Txt size="strong" written>
            {name}
          </Txt>
          <Badge
            mood={MOODS[card.status]}
            text={t(
              card.status === 'hidden'
                ? 'moderation.hiddenMark'
                : `businesses.status.${card.status}`,
            )}
          />
        </Column>
      </Row>
      {missing.length > 0 && (
        <Banner mood="caution" text={t('businesses.missing', { fields: missing.join(', ') })} />
      )}
      {unplaced && <Banner mood="caution" text={t('problems.address_not_found')} />}
      <Row wrap>
        <Button
          grow
          icon={PencilSimpleIcon}
          label={t('businesses.edit')}
          onPress={() => pass(() => router.push(screens.editBusiness))}
        />
        <Button
          grow
          icon={EyeIcon}
          label={t('businesses.preview')}
          onPress={() => router.push(screens.previewBusiness)}
        />
      </Row>
      {card.status === 'draft' && (
        <Button
          kind="filled"
          label={t('businesses.publish')}
          busy={busy}
          disabled={missing.length > 0 || unplaced}
          onPress={() => pass(() => publish({}))}
        />
      )}
      {card.status === 'published' && (
        <Button
          kind="plain"
          label={t('businesses.unpublish')}
          busy={busy}
          onPress={() => pass(() => unpublish({}))}
        />
      )}
    </Panel>
  );
}

function OwnPromotions({ promotions }: { promotions: Promotion[] }): ReactNode {
  const t = useT();
  const { pass } = useGate();
  const remove = useWrite(deletePromotion, SHOWS_BUSINESSES);
  return (
    <>
      <SectionTitle>{t('businesses.promotions')}</SectionTitle>
      {promotions.length === 0 && <Banner text={t('businesses.promotionsBody')} />}
      <Button
        icon={PlusIcon}
        label={t('businesses.newPromotion')}
        onPress={() => pass(() => router.push(screens.newPromotion))}
      />
      {promotions.map((promotion) => (
        <PromotionPanel key={promotion.id} promotion={promotion}>
          <Row>
            <Button
              grow
              icon={PencilSimpleIcon}
              label={t('common.edit')}
              onPress={() => pass(() => router.push(screens.editPromotion(promotion.id)))}
            />
            <DeleteButton
              question={t('businesses.deleteQuestion')}
              onDelete={() => remove({ params: { id: promotion.id } })}
            />
          </Row>
        </PromotionPanel>
      ))}
    </>
  );
}

export function MyBusinessScreen(): ReactNode {
  const t = useT();
  const { pass, busy } = useGate();
  const update = useAccountWrite(updateMe);
  const isBusiness = useUser()?.accountType === 'business';
  const reading = useRead(getMyCard, {}, { enabled: isBusiness });

  async function start(): Promise<void> {
    if (!isBusiness) await update({ input: { accountType: 'business' } });
    router.push(screens.editBusiness);
  }

  if (!isBusiness || reading.data === null) {
    const label = t(isBusiness ? 'businesses.create' : 'businesses.switch');
    return (
      <Screen
        title={t('businesses.mine')}
        footer={<Button kind="filled" label={label} busy={busy} onPress={() => pass(start)} />}
      >
        <Scroll>
          <Blank
            icon={StorefrontIcon}
            title={t('businesses.pitch')}
            body={t('businesses.pitchBody')}
          />
        </Scroll>
      </Screen>
    );
  }
  return (
    <Screen title={t('businesses.mine')}>
      <Loaded reading={reading}>
        {(card) =>
          card && (
            <>
              <CardPanel card={card} />
              <OwnPromotions promotions={card.promotions} />
            </>
          )
        }
      </Loaded>
    </Screen>
  );
}
