/** A promotion, and the two places where running ones take turns: atop the directory and under a beach. */
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { phaseOf, type Promotion } from '../../core/businesses/business';
import { listPromotions } from '../../core/businesses/endpoints';
import { textOn } from '../../core/businesses/theme';
import { formatDate } from '../../core/format';
import { screens } from '../../core/screens';
import { isolate } from '../../core/text';
import { MINUTE } from '../../core/time';
import { useRead } from '../../state/api/read';
import { useNow } from '../../state/now';
import { useT } from '../../state/preferences';
import { corner, gap } from '../../theme';
import { Badge } from '../Banner';
import { Button } from '../Button';
import { Column, Row } from '../Flow';
import { StorefrontIcon } from '../icons';
import { Photo } from '../media/Photo';
import { ItemMenu } from '../moderation/ItemMenu';
import { Panel, SectionTitle } from '../Panel';
import { Strip } from '../Pills';
import { Tap } from '../Tap';
import { Txt } from '../Txt';

export function PromotionPanel({
  promotion,
  children,
}: {
  promotion: Promotion;
  children?: ReactNode;
}): ReactNode {
  const t = useT();
  const { id, title, body, imageUrl, startsOn, endsOn, hidden, business } = promotion;
  const phase = phaseOf(promotion, useNow());
  const dates = { from: formatDate(startsOn), until: formatDate(endsOn) };
  return (
    <Panel role="article">
      {imageUrl && <Photo url={imageUrl} style={styles.image} />}
      <Row>
        <Column grow space="xs">
          {hidden ? (
            <Badge mood="danger" text={t('moderation.hiddenMark')} />
          ) : (
            <Badge
              mood={phase === 'running' ? 'accent' : 'caution'}
              text={t(`businesses.phase.${phase}`, dates)}
            />
          )}
          <Txt size="strong" written>
            {title}
          </Txt>
        </Column>
        {!hidden && <ItemMenu targetType="promotion" targetId={id} authorId={business.ownerId} />}
      </Row>
      {body !== '' && <Txt written>{body}</Txt>}
      {children}
    </Panel>
  );
}

function useRunningPromotions(beachId?: string): Promotion[] {
  const now = useNow();
  const { data } = useRead(listPromotions, { input: { beachId } }, { staleTime: 5 * MINUTE });
  return data?.items.filter((promotion) => phaseOf(promotion, now) === 'running') ?? [];
}

export function PromotionStrip(): ReactNode {
  const t = useT();
  const promotions = useRunningPromotions();
  if (promotions.length === 0) return null;
  return (
    <Strip>
      {promotions.map(({ id, title, businessId, business }) => {
        const ink = { color: textOn(business.theme) };
        return (
          <Tap
            key={id}
            onPress={() => router.push(screens.business(businessId))}
            style={[styles.tile, { backgroundColor: business.theme }]}
          >
            <Txt
              size="tiny"
              numberOfLines={1}
              style={ink}
            >{`${t('businesses.promotion')} · ${isolate(business.name ?? '')}`}</Txt>
            <Txt size="control" written numberOfLines={2} style={ink}>
              {title}
            </Txt>
          </Tap>
        );
      })}
    </Strip>
  );
}

export function NearbyPromotions({ beachId }: { beachId: string }): ReactNode {
  const t = useT();
  const promotions = useRunningPromotions(beachId);
  if (promotions.length === 0) return null;
  return (
    <>
      <SectionTitle>{t('businesses.promotionsNearby')}</SectionTitle>
      {promotions.map((promotion) => (
        <PromotionPanel key={promotion.id} promotion={promotion}>
          <Button
            icon={StorefrontIcon}
            label={promotion.business.name ?? ''}
            onPress={() => router.push(screens.business(promotion.businessId))}
          />
        </PromotionPanel>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  image: { width: '100%', aspectRatio: 2, borderRadius: corner.field },
  tile: { width: 216, gap: 2, padding: gap.md, borderRadius: corner.photo },
});
