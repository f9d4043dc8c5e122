/** The app's one long list: virtualised, paged, pulled to refresh, and with every state of a reading. */
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import {
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import { StyleSheet, View } from 'react-native';
import type { PagedReading } from '../state/api/read';
import { useOnline } from '../state/network';
import { useT } from '../state/preferences';
import { gap } from '../theme';
import { Blank, type BlankProps } from './Blank';
import { Button } from './Button';
import { Column } from './Flow';
import { Pending, Spinner, StaleNote } from './Pending';
import { useContentPadding } from './Screen';

interface Props<Item> extends Pick<FlashListProps<Item>, 'getItemType'> {
  reading: PagedReading<Item>;
  row(item: Item, index: number): ReactElement;
  empty: BlankProps;
  header?: ReactNode;
  footer?: ReactNode;
  /** Takes the place of the usual note about old data. */
  staleNote?: ReactNode;
  /** The rows touch, as the slices of a panel do. */
  joined?: boolean;
  /** The search or filter behind the rows. When it changes, the list goes back to its top. */
  startsOverOn?: string;
  ref?: RefObject<FlashListRef<Item> | null>;
}

const Space = (): ReactNode => <View style={styles.space} />;
const idOf = ({ id }: { id: string }): string => id;
// New rows belong at the top, in sight.
const LET_ROWS_SHIFT = { disabled: true };

export function List<Item extends { id: string }>({
  reading,
  row,
  empty,
  header,
  footer,
  staleNote,
  joined,
  startsOverOn,
  ref,
  ...rest
}: Props<Item>): ReactNode {
  const t = useT();
  const online = useOnline();
  const [pulled, setPulled] = useState(false);
  const { data, error, loadMore, refetch } = reading;

  const own = useRef<FlashListRef<Item>>(null);
  const list = ref ?? own;
  useScrollToTop(list);
  useEffect(() => {
    list.current?.scrollToTop({ animated: false });
  }, [list, startsOverOn]);

  function pull(): void {
    setPulled(true);
    void refetch().finally(() => setPulled(false));
  }

  return (
    <FlashList
      {...rest}
      ref={list}
      data={data}
      keyExtractor={idOf}
      renderItem={({ item, index }) => row(item, index)}
      ItemSeparatorComponent={joined ? undefined : Space}
      ListHeaderComponent={
        <Column space="md" style={styles.header}>
          {staleNote ?? <StaleNote reading={reading} />}
          {header}
        </Column>
      }
      ListEmptyComponent={data ? <Blank {...empty} /> : <Pending reading={reading} />}
      ListFooterComponent={
        <Column space="md" style={styles.footer}>
          {loadMore &&
            online &&
            (error ? <Button label={t('common.retry')} onPress={loadMore} /> : <Spinner />)}
          {footer}
        </Column>
      }
      onEndReached={loadMore}
      onEndReachedThreshold={1.5}
      refreshing={pulled && online}
      onRefresh={pull}
      maintainVisibleContentPosition={LET_ROWS_SHIFT}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={useContentPadding()}
    />
  );
}

const styles = StyleSheet.create({
  space: { height: gap.md },
  header: { paddingBottom: gap.sm },
  footer: { paddingTop: gap.md },
});
