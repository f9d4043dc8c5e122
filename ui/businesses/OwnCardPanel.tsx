import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { missingToPublish, type OwnCard } from '../../core/businesses/business';
import { publishCard, unpublishCard } from '../../core/businesses/endpoints';
import { screens } from '../../core/screens';
import { useGate } from '../../state/accounts/gate';
import { SHOWS_BUSINESSES } from '../../state/api/shownBy';
import { useWrite } from '../../state/api/write';
import { useT } from '../../state/preferences';
import { Badge, Banner } from '../Banner';
import { Button } from '../Button';
import { Column, Row } from '../Flow';
import { EyeIcon, PencilSimpleIcon } from '../icons';
import { Avatar } from '../media/Photo';
import { Panel } from '../Panel';
import { Txt } from '../Txt';

const MOODS = { draft: 'caution', published: 'accent', hidden: 'danger' } as const;

export function OwnCardPanel({ card }: { card: OwnCard }): ReactNode {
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
