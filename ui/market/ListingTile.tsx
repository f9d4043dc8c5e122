import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { boardLengthText } from '../../core/market/boardLength';
import { priceText, type ListingCard } from '../../core/market/listing';
import { screens } from '../../core/screens';
import { isolate } from '../../core/text';
import { useLocale, useT } from '../../state/preferences';
import { gap } from '../../theme';
import { Column } from '../Flow';
import { Photo } from '../media/Photo';
import { Panel } from '../Panel';
import { Txt } from '../Txt';

export const ListingTile = memo(function ListingTile({
  listing,
}: {
  listing: ListingCard;
}): ReactNode {
  const t = useT();
  const { id, photos, priceIls, title, cityNames, lengthIn, litres, size } = listing;
  const details = [
    lengthIn && boardLengthText(lengthIn),
    litres && t('market.litresShort', { litres }),
    size && isolate(size),
    cityNames[useLocale()],
  ];
  return (
    <Panel bare role="link" onPress={() => router.push(screens.listing(id))} style={styles.tile}>
      {photos[0] && <Photo small url={photos[0]} style={styles.photo} />}
      <Column space="none" style={styles.words}>
        <Txt size="strong" written>
          {priceText(t, priceIls)}
        </Txt>
        <Txt size="small" written numberOfLines={2}>
          {title}
        </Txt>
        <Txt size="tiny" tone="muted">
          {details.filter(Boolean).join(' · ')}
        </Txt>
      </Column>
    </Panel>
  );
});

const styles = StyleSheet.create({
  tile: { flex: 1 },
  photo: { width: '100%', aspectRatio: 4 / 5 },
  words: { padding: gap.md, paddingTop: gap.sm },
});
