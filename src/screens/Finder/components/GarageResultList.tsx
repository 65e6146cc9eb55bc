import { useTranslation } from 'react-i18next';
import { EMPTY_GARAGE_FILTER, SEARCH_RADII_KM } from '../../../../domain/finder/filterGarages';
import { Button } from '../../../components/controls/Button';
import { Banner } from '../../../components/feedback/Banner';
import { QueryBoundary } from '../../../components/feedback/QueryBoundary';
import { Skeleton } from '../../../components/feedback/Skeleton';
import { Card } from '../../../components/layout/Card';
import { ListRow } from '../../../components/layout/ListRow';
import { VirtualList } from '../../../components/layout/VirtualList';
import type { ServiceRequestDraft } from '../../../navigation/vehicleRoutes';
import type { GarageResult, GarageSearch } from '../hooks/useGarageSearch';
import { GarageCard } from './GarageCard';

function NoGaragesCard({ search }: { search: GarageSearch }) {
  const { t } = useTranslation();
  const widerRadiusKm = SEARCH_RADII_KM.find(option => option > search.radiusKm);
  const hasFilter = Object.values(search.filter).some(Boolean);

  return (
    <Card>
      <ListRow
        icon="search-outline"
        tone="neutral"
        title={t('finder.emptyTitle')}
        subtitle={t('finder.emptyMessage')}
      />
      {hasFilter && (
        <Button
          variant="secondary"
          label={t('finder.clearFilters')}
          onPress={() => search.setFilter(EMPTY_GARAGE_FILTER)}
        />
      )}
      {widerRadiusKm !== undefined && !search.query.isStoredResult && (
        <Button
          label={t('finder.widenSearch', { radiusKm: widerRadiusKm })}
          onPress={() => search.setRadiusKm(widerRadiusKm)}
        />
      )}
    </Card>
  );
}

interface GarageResultListProps {
  search: GarageSearch;
  /** Listed first, with its actions. */
  selectedResult: GarageResult | undefined;
  draft?: ServiceRequestDraft;
}

export function GarageResultList({ search, selectedResult, draft }: GarageResultListProps) {
  const { query, results } = search;
  const { t } = useTranslation();

  return (
    <QueryBoundary query={query} skeleton={<Skeleton count={2} />}>
      {() => (
        <VirtualList
          // A new selection remounts the list, which scrolls it to the selected garage.
          key={selectedResult?.id}
          items={
            selectedResult
              ? [selectedResult, ...results.filter(result => result !== selectedResult)]
              : []
          }
          header={
            query.isStoredResult ? (
              <Banner tone="neutral" icon="time-outline" message={t('finder.storedResults')} />
            ) : undefined
          }
          renderItem={result => (
            <GarageCard result={result} hasActions={result === selectedResult} draft={draft} />
          )}
          emptyState={<NoGaragesCard search={search} />}
          onRefresh={query.refetch}
        />
      )}
    </QueryBoundary>
  );
}
