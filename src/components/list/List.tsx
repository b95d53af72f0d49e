import { FlashList, type FlashListRef } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useLayoutEffect, useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBottomClearance } from '@/components/Screen';
import { EmptyState, type EmptyStateProps } from '@/components/states/EmptyState';
import { useLoaded, type QueryState } from '@/components/states/Loaded';
import { size, space } from '@/theme/metrics';

import { Cell, ItemCount } from './Cell';

interface ListProps<Item> {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  render: (item: Item) => ReactElement;
  /** Items of different kinds do not share views. */
  kindOf?: (item: Item) => string;
  /** Scrolls away with the rows. */
  header?: ReactNode;
  whenEmpty?: ReactElement;
  onNearEnd?: () => void;
  /** What it lists, such as a search. When that changes, it goes back to its top. */
  subject?: string;
}

// As on a phone. A browser would draw twice as far, and take longer to open each list.
const DRAWN_AHEAD = 250;
// FlashList would otherwise keep a row that is added at the top out of sight.
const STAY_AT_OFFSET = { disabled: true };

/** A list of any length, for a `Screen` with `scrolls={false}` or a tall `Sheet`. */
export function List<Item>({
  items,
  keyOf,
  render,
  kindOf,
  header,
  whenEmpty,
  onNearEnd,
  subject,
}: ListProps<Item>): ReactElement {
  const paddingBottom = useBottomClearance();
  const list = useRef<FlashListRef<Item>>(null);
  const count = useRef(items.length);
  useLayoutEffect(() => {
    count.current = items.length;
  }, [items.length]);
  useLayoutEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [subject]);

  return (
    <ItemCount value={count}>
      <FlashList
        ref={list}
        CellRendererComponent={Cell}
        data={items}
        keyExtractor={keyOf}
        getItemType={kindOf}
        renderItem={({ item }) => <View style={styles.item}>{render(item)}</View>}
        ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
        ListEmptyComponent={whenEmpty}
        onEndReached={onNearEnd}
        drawDistance={DRAWN_AHEAD}
        onEndReachedThreshold={1}
        maintainVisibleContentPosition={STAY_AT_OFFSET}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ paddingHorizontal: size.gutter, paddingBottom }}
      />
    </ItemCount>
  );
}

export interface PagedQuery<Row> extends QueryState<{ pages: Row[][] }> {
  originalArgs?: unknown;
  hasNextPage: boolean;
  fetchNextPage: () => unknown;
}

interface PagedListProps<Row> {
  query: PagedQuery<Row>;
  render: (row: Row) => ReactElement;
  /** Puts a heading above each run of rows with the same key, such as a month. */
  groups?: { keyOf: (row: Row) => string; render: (key: string) => ReactElement };
  header?: ReactNode;
  /** There are no records at all yet. */
  empty: EmptyStateProps;
  /** A search or filter is on, so an empty list means that nothing matches. */
  filtered?: boolean;
}

const NO_MATCH = { icon: SearchX, title: 'Nothing matches', message: 'Try other words, or another filter.' };

/** The rows of a `paging` query, with its loading, failed, empty and no-match states. */
export function PagedList<Row extends { id: string }>({
  query,
  render,
  groups,
  header,
  empty,
  filtered,
}: PagedListProps<Row>): ReactElement {
  const state = useLoaded(query);
  const pages = 'data' in state ? state.data.pages : null;
  const groupOf = groups?.keyOf;
  const items = useMemo(() => withHeadings(pages?.flat() ?? [], groupOf), [pages, groupOf]);

  return (
    <List
      items={items}
      keyOf={(item) => (typeof item === 'string' ? item : item.id)}
      kindOf={(item) => typeof item}
      render={(item) =>
        typeof item === 'string' ? <View style={styles.heading}>{groups?.render(item)}</View> : render(item)
      }
      header={header}
      subject={JSON.stringify(query.originalArgs)}
      whenEmpty={'instead' in state ? state.instead : <EmptyState {...(filtered ? NO_MATCH : empty)} />}
      onNearEnd={() => query.hasNextPage && query.fetchNextPage()}
    />
  );
}

function withHeadings<Row>(rows: Row[], groupOf?: (row: Row) => string): (Row | string)[] {
  if (!groupOf) return rows;
  return rows.flatMap((row, at) => {
    const above = rows[at - 1];
    return above !== undefined && groupOf(above) === groupOf(row) ? [row] : [groupOf(row), row];
  });
}

const styles = StyleSheet.create({
  header: { gap: space.md, paddingBottom: space.sm },
  item: { paddingBottom: space.sm },
  heading: { paddingTop: space.sm },
});
