import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { FuelEntry } from '../../../domain/fuel/fuelEntry';
import { compareReadings } from '../../../domain/vehicles/odometerReadings';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Column } from '../../components/layout/Column';
import { SectionTitle } from '../../components/layout/SectionTitle';
import { VirtualList } from '../../components/layout/VirtualList';
import { useSyncRefresh } from '../../hooks/useSyncRefresh';
import type { VehicleTabProps } from '../Vehicles/VehicleDetailScreen';
import { FuelCharts } from './components/FuelCharts';
import { FuelEntryRow } from './components/FuelEntryRow';
import { FuelEntrySheet } from './components/FuelEntrySheet';
import { getFuelEntryKind } from './getFuelEntryKind';

export function FuelTab({ overview }: VehicleTabProps) {
  const { fuelEntries, fuelLog } = overview;
  const { t } = useTranslation();
  const refreshRecords = useSyncRefresh();
  const [editedEntry, setEditedEntry] = useState<FuelEntry | null>(null);
  const kind = getFuelEntryKind(fuelLog);
  const entries = useMemo(() => [...fuelEntries].sort(compareReadings).reverse(), [fuelEntries]);
  const intervalsByEntryId = useMemo(
    () => new Map(fuelLog.consumption.intervals.map(interval => [interval.entryId, interval])),
    [fuelLog],
  );

  const header = (
    <Column gap="md">
      <FuelCharts log={fuelLog} />
      <SectionTitle
        title={t(`fuel.${kind}.listTitle`)}
        caption={intervalsByEntryId.size > 0 ? t('fuel.fillUp.unit') : undefined}
      />
    </Column>
  );

  return (
    <>
      <VirtualList
        layout="rows"
        items={entries}
        header={entries.length > 0 ? header : undefined}
        onRefresh={refreshRecords}
        renderItem={entry => (
          <FuelEntryRow
            entry={entry}
            interval={intervalsByEntryId.get(entry.id)}
            onPress={() => setEditedEntry(entry)}
          />
        )}
        emptyState={
          <EmptyState
            icon={fuelLog.isElectric ? 'flash' : 'water'}
            title={t(`fuel.${kind}.emptyTitle`)}
            message={t(`fuel.${kind}.emptyMessage`)}
          />
        }
      />
      {editedEntry && (
        <FuelEntrySheet
          overview={overview}
          entry={editedEntry}
          onClose={() => setEditedEntry(null)}
        />
      )}
    </>
  );
}
