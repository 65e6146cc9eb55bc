import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { HistoryEntry, VehicleHistory } from '../../../domain/history/buildVehicleHistory';
import type { ServiceRecord } from '../../../domain/history/serviceRecord';
import { createSearchFilter } from '../../../domain/input/search';
import { EmptyState } from '../../components/feedback/EmptyState';
import { NoResultsState } from '../../components/feedback/NoResultsState';
import { QueryBoundary } from '../../components/feedback/QueryBoundary';
import { Skeleton } from '../../components/feedback/Skeleton';
import { SearchField } from '../../components/forms/SearchField';
import { Column } from '../../components/layout/Column';
import { VirtualList } from '../../components/layout/VirtualList';
import { useFormatters } from '../../hooks/useFormatters';
import { useSyncRefresh } from '../../hooks/useSyncRefresh';
import type { VehicleTabProps } from '../Vehicles/VehicleDetailScreen';
import { HistoryRow } from './components/HistoryRow';
import { HistorySummaryCard } from './components/HistorySummaryCard';
import { ServiceRecordSheet } from './components/ServiceRecordSheet';
import { describeHistoryEntry, type HistoryDescription } from './describeHistoryEntry';
import { useVehicleHistory } from './hooks/useVehicleHistory';

const MIN_SEARCHABLE_COUNT = 8;

interface HistoryItem {
  id: string;
  entry: HistoryEntry;
  description: HistoryDescription;
}

const searchHistory = createSearchFilter(({ description }: HistoryItem) => [
  description.title,
  description.providerName,
  description.detail,
]);

function HistoryList({ overview, history }: VehicleTabProps & { history: VehicleHistory }) {
  const { today } = overview;
  const { t } = useTranslation();
  const refreshRecords = useSyncRefresh();
  const navigation = useNavigation();
  const formatters = useFormatters();
  const [searchText, setSearchText] = useState('');
  const [editedRecord, setEditedRecord] = useState<ServiceRecord | null>(null);
  const items = useMemo(
    () =>
      history.entries.map(entry => ({
        id: entry.id,
        entry,
        description: describeHistoryEntry(t, formatters, entry, today),
      })),
    [history, t, formatters, today],
  );

  function getOpenAction(entry: HistoryEntry): () => void {
    switch (entry.kind) {
      case 'job':
      case 'warranty':
        return () => navigation.navigate('JobDetail', { jobId: entry.job.id });
      case 'inspection':
        return () => navigation.navigate('InspectionReport', { jobId: entry.job.id });
      case 'scan':
        return () => navigation.navigate('ScanDetail', { scanId: entry.id });
      case 'service_record':
        return () => setEditedRecord(entry.record);
    }
  }

  const header = (
    <Column gap="md">
      <HistorySummaryCard overview={overview} history={history} />
      {(items.length >= MIN_SEARCHABLE_COUNT || searchText !== '') && (
        <SearchField
          placeholder={t('history.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
    </Column>
  );

  return (
    <>
      <VirtualList
        layout="rows"
        items={searchHistory(items, searchText)}
        header={items.length > 0 ? header : undefined}
        onRefresh={refreshRecords}
        renderItem={({ entry, description }) => (
          <HistoryRow entry={entry} description={description} onPress={getOpenAction(entry)} />
        )}
        emptyState={
          items.length > 0 ? (
            <NoResultsState />
          ) : (
            <EmptyState
              icon="time"
              title={t('history.emptyTitle')}
              message={t('history.emptyMessage')}
            />
          )
        }
      />
      {editedRecord && (
        <ServiceRecordSheet
          overview={overview}
          record={editedRecord}
          onClose={() => setEditedRecord(null)}
        />
      )}
    </>
  );
}

export function HistoryTab({ overview }: VehicleTabProps) {
  const query = useVehicleHistory(overview.id);

  return (
    <QueryBoundary query={query} skeleton={<Skeleton shape="rows" />}>
      {history => <HistoryList overview={overview} history={history} />}
    </QueryBoundary>
  );
}
