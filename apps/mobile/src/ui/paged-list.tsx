import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { CardListSkeleton } from './card-list-skeleton';
import { GroupedCell } from './grouped-cell';
import { NextPageFooter } from './next-page-footer';
import { QueryFallback, type QueryState } from './query-fallback';
import { Stack } from './stack';
import { TabScrollReset } from './tab-scroll-reset';
import { SCREEN_MARGIN } from './tokens';
import { useBottomInset } from './use-bottom-inset';
import { useNextPage, type NextPageState } from './use-next-page';
import { useRefreshControl } from './use-refresh-control';

/** Half of the gap between two columns. */
const CELL_PADDING = 6;

interface PagedQuery<Item> extends QueryState, NextPageState {
  data: { pages: readonly { items: readonly Item[] }[] } | undefined;
}

interface PagedListProps<Item> {
  /** The result of `useInfiniteQuery`. */
  query: PagedQuery<Item>;
  renderItem: (item: Item, index: number) => ReactNode;
  getKey: (item: Item) => string;
  empty: ReactNode;
  skeleton?: ReactNode;
  /** Scrolls with the list and stays mounted in every state. */
  header?: ReactNode;
  numColumns?: number;
  rowGap?: number;
  /** Draws the items as rows of one card. */
  isGrouped?: boolean;
  /** A footer below the list already covers the bottom safe area. */
  isAboveFooter?: boolean;
}

/** A virtualized list with its own margins. Mount it in `<Screen layout="fixed">`; a new `key` resets the scroll. */
export function PagedList<Item>({
  query,
  renderItem,
  getKey,
  empty,
  skeleton = <CardListSkeleton />,
  header,
  numColumns,
  rowGap = 12,
  isGrouped,
  isAboveFooter,
}: PagedListProps<Item>): ReactNode {
  const listRef = useRef<FlashListRef<Item>>(null);
  // React Navigation calls `scrollToTop` without options, and FlashList then does not animate.
  const scrollRef = useRef({ scrollToTop: () => listRef.current?.scrollToTop({ animated: true }) });
  const bottomInset = useBottomInset();
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  const refreshControl = useRefreshControl(query.refetch);
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items) ?? [], [query.data]);
  const requestNextPage = useNextPage(query);

  function renderCell({ item, index }: ListRenderItemInfo<Item>): ReactElement {
    const content = renderItem(item, index);
    return (
      <View style={{ paddingHorizontal: CELL_PADDING, paddingBottom: isGrouped ? 0 : rowGap }}>
        {isGrouped ? (
          <GroupedCell isFirst={index === 0} isLast={index === items.length - 1}>
            {content}
          </GroupedCell>
        ) : (
          content
        )}
      </View>
    );
  }

  return (
    <>
      <TabScrollReset scrollRef={scrollRef} />
      <FlashList
        ref={listRef}
        data={items}
        renderItem={renderCell}
        keyExtractor={getKey}
        numColumns={numColumns}
        onEndReached={requestNextPage}
        onEndReachedThreshold={1}
        refreshControl={refreshControl}
        // With the default, an item inserted at index 0 is placed above the viewport.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{
          flexGrow: 1,
          paddingHorizontal: SCREEN_MARGIN - CELL_PADDING,
          paddingBottom: Math.max(isAboveFooter ? 0 : bottomInset, keyboardHeight) + 12,
        }}
        ListHeaderComponent={
          header ? (
            <Stack gap={14} style={{ paddingHorizontal: CELL_PADDING, paddingBottom: 14 }}>
              {header}
            </Stack>
          ) : null
        }
        ListEmptyComponent={
          <View style={{ flexGrow: 1, paddingHorizontal: CELL_PADDING }}>
            {query.data ? empty : <QueryFallback query={query} skeleton={skeleton} />}
          </View>
        }
        ListFooterComponent={<NextPageFooter query={query} />}
      />
    </>
  );
}
