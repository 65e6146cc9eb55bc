import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createSearchFilter } from '../../../domain/input/search';
import type { VehicleOverview } from '../../../domain/vehicles/buildVehicleOverview';
import { getVehicleName } from '../../../domain/vehicles/vehicle';
import { Button } from '../../components/controls/Button';
import { IconButton } from '../../components/controls/IconButton';
import { NoResultsState } from '../../components/feedback/NoResultsState';
import { QueryBoundary } from '../../components/feedback/QueryBoundary';
import { SearchField } from '../../components/forms/SearchField';
import { VirtualList } from '../../components/layout/VirtualList';
import { DeferredContent } from '../../components/screen/DeferredContent';
import { Screen } from '../../components/screen/Screen';
import { useAccount } from '../../hooks/useAccount';
import { useSyncRefresh } from '../../hooks/useSyncRefresh';
import { useVehicleOverviews } from '../../hooks/useVehicleOverview';
import { AddVehiclePrompt } from './components/AddVehiclePrompt';
import { VehicleSummaryCard } from './components/VehicleSummaryCard';

const MIN_SEARCHABLE_COUNT = 4;

const searchVehicles = createSearchFilter(({ vehicle }: VehicleOverview) => [
  getVehicleName(vehicle),
  vehicle.plate,
]);

function ClaimVehicleButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (useAccount().isGuest) {
    return null;
  }
  return (
    <Button
      variant="link"
      icon="key-outline"
      label={t('vehicles.claim')}
      onPress={() => navigation.navigate('ClaimVehicle')}
    />
  );
}

function VehicleList({ overviews }: { overviews: VehicleOverview[] }) {
  const { t } = useTranslation();
  const refreshRecords = useSyncRefresh();
  const [searchText, setSearchText] = useState('');

  return (
    <>
      {(overviews.length >= MIN_SEARCHABLE_COUNT || searchText !== '') && (
        <SearchField
          placeholder={t('vehicles.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      <VirtualList
        items={searchVehicles(overviews, searchText)}
        onRefresh={refreshRecords}
        renderItem={overview => <VehicleSummaryCard overview={overview} />}
        emptyState={<NoResultsState />}
        footer={<ClaimVehicleButton />}
      />
    </>
  );
}

export function VehiclesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useVehicleOverviews();
  const hasVehicles = Boolean(query.data?.length);

  return (
    <Screen
      title={t('vehicles.title')}
      isScrollable={!hasVehicles}
      actions={
        hasVehicles && (
          <IconButton
            icon="add"
            accessibilityLabel={t('vehicles.add')}
            onPress={() => navigation.navigate('VehicleForm')}
          />
        )
      }
    >
      <DeferredContent>
        <QueryBoundary query={query}>
          {overviews =>
            hasVehicles ? (
              <VehicleList overviews={overviews} />
            ) : (
              <>
                <AddVehiclePrompt />
                <ClaimVehicleButton />
              </>
            )
          }
        </QueryBoundary>
      </DeferredContent>
    </Screen>
  );
}
