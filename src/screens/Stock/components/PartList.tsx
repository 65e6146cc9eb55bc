import { useNavigation, useRoute, type NavigationProp } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isLowStock, type Part } from '../../../../domain/stock/part';
import { ChipRow } from '../../../components/controls/ChipRow';
import { SearchField } from '../../../components/forms/SearchField';
import { Column } from '../../../components/layout/Column';
import { useFormatters } from '../../../hooks/useFormatters';
import type { TabParams } from '../../../navigation/routes';
import type { TabRoute } from '../../../navigation/tabs';
import { joinDetails } from '../../../utils/joinDetails';
import { PartSearchResults } from './PartSearchResults';

const PREDICATES_BY_FILTER = {
  all: () => true,
  low: isLowStock,
  out: (part: Part) => part.qty === 0,
};
export type StockFilter = keyof typeof PREDICATES_BY_FILTER;

const FILTERS: StockFilter[] = ['all', 'low', 'out'];

export function PartList({ parts, hasMore }: { parts: Part[]; hasMore: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tabNavigation = useNavigation<NavigationProp<TabParams, 'Stock'>>();
  const filter = useRoute<TabRoute<'Stock'>>().params?.filter ?? 'all';
  const { formatNumber } = useFormatters();
  const [searchText, setSearchText] = useState('');

  const filteredParts = useMemo(() => parts.filter(PREDICATES_BY_FILTER[filter]), [parts, filter]);
  const filterChips = useMemo(
    () => (
      <ChipRow
        options={FILTERS.map(value => ({
          value,
          label: joinDetails(
            t(`stock.filters.${value}`),
            value !== 'all' &&
              !hasMore &&
              formatNumber(parts.filter(PREDICATES_BY_FILTER[value]).length),
          ),
        }))}
        value={filter}
        onChange={value => tabNavigation.setParams({ filter: value })}
      />
    ),
    [parts, hasMore, filter, tabNavigation, formatNumber, t],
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
      <PartSearchResults
        parts={filteredParts}
        hasMore={hasMore}
        searchText={searchText}
        onSelect={openPart}
      />
    </>
  );
}
