import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { VehicleOverview } from '../../../domain/vehicles/buildVehicleOverview';
import { getVehicleName } from '../../../domain/vehicles/vehicle';
import { IconButton } from '../../components/controls/IconButton';
import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { QueryScreen } from '../../components/screen/QueryScreen';
import { Screen } from '../../components/screen/Screen';
import { useFormatters } from '../../hooks/useFormatters';
import { useVehicleOverview } from '../../hooks/useVehicleOverview';
import type { RouteProps } from '../../navigation/routes';
import { joinDetails } from '../../utils/joinDetails';
import { DocumentsTab } from '../Documents/DocumentsTab';
import { FuelTab } from '../Fuel/FuelTab';
import { HealthTab } from '../Health/HealthTab';
import { HistoryTab } from '../History/HistoryTab';
import { VehicleTabAction } from './components/VehicleTabAction';

const VEHICLE_TABS = ['history', 'fuel', 'documents', 'health'] as const;
export type VehicleTab = (typeof VEHICLE_TABS)[number];

export interface VehicleTabProps {
  overview: VehicleOverview;
}

function VehicleDetail({ overview, tab }: VehicleTabProps & { tab: VehicleTab }) {
  const { vehicle } = overview;
  const { t } = useTranslation();
  const navigation = useNavigation<RouteProps<'VehicleDetail'>['navigation']>();
  const { formatDistance } = useFormatters();

  return (
    <Screen
      title={getVehicleName(vehicle)}
      subtitle={joinDetails(vehicle.plate, formatDistance(overview.odometerKm))}
      isScrollable={false}
      actions={
        <IconButton
          icon="create-outline"
          accessibilityLabel={t('vehicles.edit')}
          onPress={() => navigation.navigate('VehicleForm', { vehicleId: vehicle.id })}
        />
      }
      footer={<VehicleTabAction key={tab} overview={overview} tab={tab} />}
    >
      <SegmentedControl
        options={VEHICLE_TABS.map(value => ({ value, label: t(`vehicles.tabs.${value}`) }))}
        value={tab}
        onChange={selectedTab => navigation.setParams({ tab: selectedTab })}
      />
      {tab === 'history' && <HistoryTab overview={overview} />}
      {tab === 'fuel' && <FuelTab overview={overview} />}
      {tab === 'documents' && <DocumentsTab overview={overview} />}
      {tab === 'health' && <HealthTab overview={overview} />}
    </Screen>
  );
}

export function VehicleDetailScreen({ route }: RouteProps<'VehicleDetail'>) {
  const { vehicleId, tab = 'history' } = route.params;
  const { t } = useTranslation();
  const query = useVehicleOverview(vehicleId);

  return (
    <QueryScreen title={t('changes.vehicles')} query={query}>
      {overview => <VehicleDetail key={vehicleId} overview={overview} tab={tab} />}
    </QueryScreen>
  );
}
