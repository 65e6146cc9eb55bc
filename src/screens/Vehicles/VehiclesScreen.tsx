import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/controls/IconButton';
import { QueryBoundary } from '../../components/feedback/QueryBoundary';
import { Skeleton } from '../../components/feedback/Skeleton';
import { VirtualList } from '../../components/layout/VirtualList';
import { Screen } from '../../components/screen/Screen';
import { useRecords } from '../../hooks/useRecords';
import { sortDescending } from '../../utils/sortDescending';
import { AddVehiclePrompt } from './components/AddVehiclePrompt';
import { VehicleSummaryCard } from './components/VehicleSummaryCard';

export function VehiclesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useRecords('vehicles');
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
      <QueryBoundary query={query} skeleton={<Skeleton shape="rows" />}>
        {vehicles =>
          hasVehicles ? (
            <VirtualList
              items={sortDescending(vehicles, vehicle => vehicle.createdAt)}
              renderItem={vehicle => <VehicleSummaryCard vehicle={vehicle} />}
            />
          ) : (
            <AddVehiclePrompt />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
