import { FlashList } from '@shopify/flash-list';
import { useLayoutEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { radius, spacing } from '../../constants/theme';
import { Skeleton } from '../feedback/Skeleton';
import { createStyles } from '../theme/createStyles';
import { Divider } from './Divider';
import { useRefreshControl } from './useRefreshControl';
import { ItemCountRefContext, VirtualListCell } from './VirtualListCell';

/** FlashList lays out every item whenever its data changes, so it receives them in growing pages. */
const FIRST_PAGE_SIZE = 14;

interface VirtualListProps<Item> {
  items: readonly Item[];
  renderItem(item: Item): ReactElement;
  /** "cards" spaces separate cards; "rows" joins ListRows into one card. */
  layout?: 'cards' | 'rows';
  header?: ReactElement;
  footer?: ReactElement;
  emptyState?: ReactElement;
  /** Changing it, as a search text does, returns the list to its first page. */
  pagingKey?: string;
  /** True while items is only the start of the list. A skeleton stands in for the rest. */
  hasMore?: boolean;
  onEndReached?(): void;
  onRefresh?(): unknown;
}

/** Put it in a Screen with isScrollable={false}. */
export function VirtualList<Item extends { id: string }>({
  items,
  renderItem,
  layout = 'cards',
  header,
  footer,
  emptyState,
  pagingKey,
  hasMore = false,
  onEndReached,
  onRefresh,
}: VirtualListProps<Item>) {
  const styles = useStyles();
  const refreshControl = useRefreshControl(onRefresh);

  const [paging, setPaging] = useState({ pagingKey, visibleCount: FIRST_PAGE_SIZE });
  const visibleCount = paging.pagingKey === pagingKey ? paging.visibleCount : FIRST_PAGE_SIZE;
  const visibleItems = useMemo(() => items.slice(0, visibleCount), [items, visibleCount]);
  const itemCountRef = useRef(visibleItems.length);
  useLayoutEffect(() => {
    itemCountRef.current = visibleItems.length;
  });

  function handleEndReached() {
    if (visibleCount <= items.length) {
      setPaging({ pagingKey, visibleCount: 2 * visibleCount });
    }
    if (visibleCount >= items.length) {
      onEndReached?.();
    }
  }

  function renderCell({ item, index }: { item: Item; index: number }) {
    if (layout === 'cards') {
      return <View style={index > 0 && styles.spaced}>{renderItem(item)}</View>;
    }
    return (
      <View
        style={[
          styles.row,
          index === 0 && styles.firstRow,
          index === items.length - 1 && styles.lastRow,
        ]}
      >
        {index > 0 && <Divider />}
        {renderItem(item)}
      </View>
    );
  }

  return (
    <View style={styles.container}>
      <ItemCountRefContext value={itemCountRef}>
        <FlashList
          CellRendererComponent={VirtualListCell}
          data={visibleItems}
          keyExtractor={item => item.id}
          renderItem={renderCell}
          contentContainerStyle={styles.content}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          ListHeaderComponent={header}
          ListHeaderComponentStyle={styles.header}
          ListFooterComponent={
            hasMore && visibleCount >= items.length ? <Skeleton shape={layout} count={1} /> : footer
          }
          ListFooterComponentStyle={styles.spaced}
          ListEmptyComponent={
            hasMore ? null : <View style={!header && styles.emptyState}>{emptyState}</View>
          }
          onEndReached={handleEndReached}
          refreshControl={refreshControl}
        />
      </ItemCountRefContext>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { flex: 1, marginHorizontal: -spacing.gutter },
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xl },
  header: { paddingBottom: spacing.md },
  emptyState: { minHeight: 440 },
  spaced: { paddingTop: spacing.md },
  row: {
    paddingHorizontal: spacing.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstRow: {
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  lastRow: {
    paddingBottom: spacing.xs,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
}));
