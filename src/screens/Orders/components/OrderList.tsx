import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createSearchFilter } from '../../../../domain/input/search';
import { isOrderUnpaid, type Order } from '../../../../domain/orders/order';
import { isOpenOrderStatus, OPEN_ORDER_STATUSES } from '../../../../domain/orders/orderStatus';
import { ChipRow } from '../../../components/controls/ChipRow';
import { NoResultsState } from '../../../components/feedback/NoResultsState';
import { SearchField } from '../../../components/forms/SearchField';
import { Column } from '../../../components/layout/Column';
import { VirtualList } from '../../../components/layout/VirtualList';
import { useAccount } from '../../../hooks/useAccount';
import { useFormatters } from '../../../hooks/useFormatters';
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
  orders: Order[];
  filters: OrderFilter[];
  filter: OrderFilter;
  onChangeFilter(filter: OrderFilter): void;
}

export function OrderList({ orders, filters, filter, onChangeFilter }: OrderListProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { sync } = useAccount();
  const [searchText, setSearchText] = useState('');
  const isSearching = searchText.trim() !== '';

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
            options={filters.map(value => ({
              value,
              label: joinDetails(
                t(`orders.filters.${value}`),
                formatNumber(filterOrders(orders, value).length),
              ),
            }))}
            value={filter}
            onChange={onChangeFilter}
          />
        )}
      </Column>
      <VirtualList
        items={isSearching ? searchOrders(orders, searchText) : filterOrders(orders, filter)}
        renderItem={order => <OrderCard order={order} />}
        emptyState={<NoResultsState />}
        onRefresh={() => sync.restartTransfers()}
      />
    </>
  );
}
