import type { ReactNode } from 'react';
import { phaseOf } from '../../core/businesses/business';
import { getMyCard } from '../../core/businesses/endpoints';
import { useRead } from '../../state/api/read';
import { useNow } from '../../state/now';
import { useT } from '../../state/preferences';
import { Loaded, Missing } from '../Pending';
import { Screen } from '../Screen';
import { CardBody } from './CardBody';

/** The owner's card as the public would see it today. */
export function CardPreviewScreen(): ReactNode {
  const t = useT();
  const now = useNow();
  return (
    <Screen title={t('businesses.preview')}>
      <Loaded reading={useRead(getMyCard, {})}>
        {(card) => {
          if (!card) return <Missing />;
          const promotions = card.promotions.filter(
            (promotion) => !promotion.hidden && phaseOf(promotion, now) === 'running',
          );
          return <CardBody card={{ ...card, promotions }} />;
        }}
      </Loaded>
    </Screen>
  );
}
