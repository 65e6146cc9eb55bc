import { useNavigation, useRoute, type NavigationProp } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isLowStock, type Part } from '../../../../domain/stock/part';
import { ChipRow } from '../../../components/controls/ChipRow';
import { NoResultsState } from '../../../components/feedback/NoResultsState';
import { SearchField } from '../../../components/forms/SearchField';
import { Column } from '../../../components/layout/Column';
import { VirtualList } from '../../../components/layout/VirtualList';
import { useAccount } from '../../../hooks/useAccount';
import { useFormatters } from '../../../hooks/useFormatters';
import type { TabParams } from '../../../navigation/routes';
import type { TabRoute } from '../../../navigation/tabs';
import { searchParts } from '../../../services/stock/loadParts';
import { joinDetails } from '../../../utils/joinDetails';
import { PartRow } from './PartRow';

const PREDICATES_BY_FILTER = {
  all: () => true,
  low: isLowStock,
  out: (part: Part) => part.qty === 0,
};
export type StockFilter = keyof typeof PREDICATES_BY_FILTER;

const FILTERS: StockFilter[] = ['all', 'low', 'out'];

export function PartList({ parts }: { parts: Part[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tabNavigation = useNavigation<NavigationProp<TabParams, 'Stock'>>();
  const filter = useRoute<TabRoute<'Stock'>>().params?.filter ?? 'all';
  const { formatNumber } = useFormatters();
  const { sync } = useAccount();
  const [searchText, setSearchText] = useState('');

  const filteredParts = useMemo(() => parts.filter(PREDICATES_BY_FILTER[filter]), [parts, filter]);
  const filterChips = useMemo(
    () => (
      <ChipRow
        options={FILTERS.map(value => ({
          value,
          label: joinDetails(
            t(`stock.filters.${value}`),
            value !== 'all' && formatNumber(parts.filter(PREDICATES_BY_FILTER[value]).length),
          ),
        }))}
        value={filter}
        onChange={value => tabNavigation.setParams({ filter: value })}
      />
    ),
    [parts, filter, tabNavigation, formatNumber, t],
  );
  const openPart = useCallback(
    (part: Part) => navigation.navigate('PartDetail', { partId: part.id }),
    [navigation],
  );

  return (
    <>
      <Column gap="xs">
        <SearchField
          placeholder={t('stock.searchPlaceholder')}
          value={searchText}
          onChangeText={setSearchText}
        />
        {filterChips}
      </Column>
      <VirtualList
        layout="rows"
        items={searchParts(filteredParts, searchText)}
        renderItem={part => <PartRow part={part} onSelect={openPart} />}
        emptyState={<NoResultsState />}
        onRefresh={() => sync.restartTransfers()}
      />
    </>
  );
}
