import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createSearchFilter } from '../../../../domain/input/search';
import { isOrderUnpaid, type Order } from '../../../../domain/orders/order';
import { isOpenOrderStatus, OPEN_ORDER_STATUSES } from '../../../../domain/orders/orderStatus';
import type { RecordFilter } from '../../../../domain/records/RecordReader';
import { ChipRow } from '../../../components/controls/ChipRow';
import { NoResultsState } from '../../../components/feedback/NoResultsState';
import { QueryBoundary } from '../../../components/feedback/QueryBoundary';
import { SearchField } from '../../../components/forms/SearchField';
import { Column } from '../../../components/layout/Column';
import { VirtualList } from '../../../components/layout/VirtualList';
import { useFormatters } from '../../../hooks/useFormatters';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { useSyncRefresh } from '../../../hooks/useSyncRefresh';
import type { Page } from '../../../services/cache/Page';
import { loadOrderPage } from '../../../services/orders/loadOrderPage';
import { fillSearchCache } from '../../../utils/fillSearchCache';
import { joinDetails } from '../../../utils/joinDetails';
import { OrderCard } from './OrderCard';

export type OrderFilter =
  'all' | 'open' | 'unpaid' | 'draft' | (typeof OPEN_ORDER_STATUSES)[number];

const searchOrders = createSearchFilter((order: Order) => [
  order.buyer.name,
  order.retailer.name,
  order.number === null ? '' : `ORD${String(order.number).padStart(4, '0')}`,
  ...order.lines.flatMap(line => [line.name, line.sku]),
]);

function filterOrders(orders: Order[], filter: OrderFilter): Order[] {
  switch (filter) {
    case 'all':
      return orders;
    case 'open':
      return orders.filter(order => isOpenOrderStatus(order.status));
    case 'unpaid':
      return orders.filter(isOrderUnpaid);
    default:
      return orders.filter(order => order.status === filter);
  }
}

interface OrderListProps {
  /** Selects one retailer's or one buyer's orders. */
  where: RecordFilter<'orders'>;
  /** Carts are listed only when this includes "draft". */
  filters: OrderFilter[];
  filter: OrderFilter;
  onChangeFilter(filter: OrderFilter): void;
  emptyState: ReactElement;
}

export function OrderList({ where, filters, filter, onChangeFilter, emptyState }: OrderListProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const refreshRecords = useSyncRefresh();
  const [searchText, setSearchText] = useState('');
  const isSearching = searchText.trim() !== '';
  const query = usePagedQuery(
    ['orderPage', where],
    ['orders'],
    async (database, minCount) => {
      const page = await loadOrderPage(database, where, minCount);
      await fillSearchCache(page.items, searchOrders);
      return page;
    },
    { needsAllItems: isSearching },
  );

  function renderPage({ items, hasMore }: Page<Order>) {
    const orders = items.filter(order => order.status !== 'draft' || filters.includes('draft'));
    const listsHistory = isSearching || filter === 'all';
    const getFilterLabel = (value: OrderFilter) =>
      joinDetails(
        t(`orders.filters.${value}`),
        (value !== 'all' || !hasMore) && formatNumber(filterOrders(orders, value).length),
      );

    if (orders.length === 0) {
      return emptyState;
    }
    return (
      <>
        <Column gap="xs">
          <SearchField
            placeholder={t('orders.searchPlaceholder')}
            value={searchText}
            onChangeText={setSearchText}
          />
          {!isSearching && (
            <ChipRow
              options={filters.map(value => ({ value, label: getFilterLabel(value) }))}
              value={filter}
              onChange={onChangeFilter}
            />
          )}
        </Column>
        <VirtualList
          items={isSearching ? searchOrders(orders, searchText) : filterOrders(orders, filter)}
          hasMore={listsHistory && hasMore}
          pagingKey={searchText}
          renderItem={order => <OrderCard order={order} />}
          emptyState={<NoResultsState />}
          onEndReached={listsHistory ? query.loadMore : undefined}
          onRefresh={refreshRecords}
        />
      </>
    );
  }

  return <QueryBoundary query={query}>{renderPage}</QueryBoundary>;
}
