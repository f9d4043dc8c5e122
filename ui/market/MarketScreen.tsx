import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { listListings } from '../../core/market/endpoints';
import { CATEGORIES, isBoard, type Category, type ListingCard } from '../../core/market/listing';
import { screens } from '../../core/screens';
import { useGate } from '../../state/accounts/gate';
import { useReadList } from '../../state/api/read';
import { useT } from '../../state/preferences';
import { useSettled } from '../../state/settled';
import { gap } from '../../theme';
import { IconButton } from '../Button';
import { Column, Row } from '../Flow';
import { MagnifyingGlassIcon, PlusIcon, TagIcon } from '../icons';
import { List } from '../List';
import { Pills, Strip } from '../Pills';
import { Controls, Screen } from '../Screen';
import { SearchPill } from '../SearchPill';
import { ANY_BOARD, Filters, isFiltered, type Filter } from './Filters';
import { ListingTile } from './ListingTile';

/** The list's own columns follow the phone's direction, not the app's, so each row is a pair. */
const inPairs = (
  listings: ListingCard[],
): { id: string; first: ListingCard; second?: ListingCard }[] =>
  listings.flatMap((first, index) =>
    index % 2 === 0 ? { id: first.id, first, second: listings[index + 1] } : [],
  );

export function MarketScreen(): ReactNode {
  const t = useT();
  const { pass } = useGate();
  const [typed, setTyped] = useState('');
  const [category, setCategory] = useState<Category | null>(null);
  const [chosen, setChosen] = useState<Filter>({});

  const boards = !category || isBoard(category);
  const filter = boards ? chosen : { ...chosen, ...ANY_BOARD };
  const input = { ...filter, category, q: useSettled(typed.trim()) };
  const narrowed = !!input.q || !!category || isFiltered(filter);
  const reading = useReadList(listListings, { input }, { keepLast: true, saved: !narrowed });
  const post = {
    label: t('market.post'),
    onPress: () => pass(() => router.push(screens.newListing)),
  };
  const categories = [
    { value: null, label: t('common.all') },
    ...CATEGORIES.map((value) => ({ value, label: t(`market.categories.${value}`) })),
  ];

  return (
    <Screen
      tab
      title={t('common.tabs.market')}
      action={<IconButton kind="filled" icon={PlusIcon} {...post} />}
    >
      <Controls>
        <Row>
          <SearchPill grow label={t('market.search')} value={typed} onChange={setTyped} />
          <Filters filter={filter} boards={boards} onChange={setChosen} />
        </Row>
        <Strip>
          <Pills
            label={t('market.category')}
            options={categories}
            value={category}
            onChange={setCategory}
          />
        </Strip>
      </Controls>
      <List
        reading={{ ...reading, data: reading.data && inPairs(reading.data) }}
        startsOverOn={JSON.stringify(input)}
        row={({ first, second }) => (
          <View style={styles.pair}>
            <ListingTile listing={first} />
            {second ? <ListingTile listing={second} /> : <Column grow />}
          </View>
        )}
        empty={
          narrowed
            ? {
                icon: MagnifyingGlassIcon,
                title: t('market.noMatch'),
                body: t('market.noMatchBody'),
              }
            : { icon: TagIcon, title: t('market.none'), body: t('market.noneBody'), action: post }
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ pair: { flexDirection: 'row', gap: gap.md } });
