import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatDate } from '../../core/format';
import { listMyListings } from '../../core/market/endpoints';
import { priceText, type Listing } from '../../core/market/listing';
import { screens } from '../../core/screens';
import { israelDate } from '../../core/time';
import { useReadList } from '../../state/api/read';
import { useT } from '../../state/preferences';
import { corner, gap } from '../../theme';
import { AddButton } from '../AddButton';
import { Column } from '../Flow';
import { TagIcon } from '../icons';
import { List } from '../List';
import { Photo } from '../media/Photo';
import { Panel } from '../Panel';
import { Screen } from '../Screen';
import { Tap } from '../Tap';
import { Txt } from '../Txt';
import { ListingState } from './ListingBody';
import { SellerActions } from './SellerActions';

function OwnListing({ listing }: { listing: Listing }): ReactNode {
  const t = useT();
  const until =
    listing.status === 'active' &&
    t('market.listedUntil', { date: formatDate(israelDate(listing.expiresAt)) });
  return (
    <Panel>
      <Tap
        role="link"
        onPress={() => router.push(screens.listing(listing.id))}
        style={styles.summary}
      >
        {listing.photos[0] && <Photo small url={listing.photos[0]} style={styles.photo} />}
        <Column grow space="xs">
          <ListingState listing={listing} />
          <Txt size="control" written>
            {listing.title}
          </Txt>
          <Txt size="small" tone="muted" written>
            {[priceText(t, listing.priceIls), until].filter(Boolean).join(' · ')}
          </Txt>
        </Column>
      </Tap>
      <SellerActions listing={listing} />
    </Panel>
  );
}

export function MyListingsScreen(): ReactNode {
  const t = useT();
  return (
    <Screen
      title={t('market.mine')}
      footer={
        <AddButton label={t('market.post')} onPress={() => router.push(screens.newListing)} />
      }
    >
      <List
        reading={useReadList(listMyListings, { input: {} })}
        row={(listing) => <OwnListing listing={listing} />}
        empty={{ icon: TagIcon, title: t('market.noneMine'), body: t('market.noneBody') }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', gap: gap.md },
  photo: { width: 72, height: 90, borderRadius: corner.field },
});
