import type { ReactNode } from 'react';
import { formatDate } from '../../core/format';
import { boardLengthText } from '../../core/market/boardLength';
import { priceText, type Listing } from '../../core/market/listing';
import { isolate } from '../../core/text';
import { israelDate } from '../../core/time';
import { useLocale, useT } from '../../state/preferences';
import { PersonLine } from '../accounts/PersonLine';
import { Badge } from '../Banner';
import { Facts } from '../Figures';
import { Column, Row } from '../Flow';
import { Gallery } from '../media/Gallery';
import { Divider, Panel } from '../Panel';
import { Txt } from '../Txt';

export function ListingState({
  listing: { status, hiddenBecause },
}: {
  listing: Listing;
}): ReactNode {
  const t = useT();
  if (hiddenBecause === 'moderation')
    return <Badge mood="danger" text={t('moderation.hiddenMark')} />;
  return (
    <Badge
      mood={status === 'active' ? 'accent' : 'caution'}
      text={t(`market.state.${status === 'hidden' ? 'expired' : status}`)}
    />
  );
}

export function ListingBody({ listing }: { listing: Listing }): ReactNode {
  const t = useT();
  const locale = useLocale();
  const { title, lengthIn, litres, size, brand, description } = listing;
  const facts = [
    { label: t('market.condition'), value: t(`market.conditions.${listing.condition}`) },
    { label: t('market.length'), value: lengthIn && boardLengthText(lengthIn) },
    { label: t('market.volume'), value: litres && t('market.litresShort', { litres }) },
    { label: t('market.size'), value: size },
  ];
  return (
    <>
      <Gallery urls={listing.photos} title={title} aspectRatio={1} />
      <Panel>
        <Column space="xs">
          <Row wrap>
            <Txt size="large" written>
              {priceText(t, listing.priceIls)}
            </Txt>
            {listing.status !== 'active' && (
              <Column>
                <ListingState listing={listing} />
              </Column>
            )}
          </Row>
          <Txt size="strong" written>
            {title}
          </Txt>
          <Txt size="small" tone="muted">
            {[
              t(`market.categories.${listing.category}`),
              brand && isolate(brand),
              listing.cityNames[locale],
            ]
              .filter(Boolean)
              .join(' · ')}
          </Txt>
        </Column>
        <Divider />
        <Facts facts={facts.filter(({ value }) => value)} />
      </Panel>
      <Panel>
        <PersonLine
          person={listing.seller}
          note={t('market.posted', { date: formatDate(israelDate(listing.createdAt)) })}
        />
        {description !== '' && (
          <Txt written selectable>
            {description}
          </Txt>
        )}
      </Panel>
    </>
  );
}
