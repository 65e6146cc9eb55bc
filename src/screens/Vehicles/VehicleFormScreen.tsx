import { useTranslation } from 'react-i18next';
import { QueryScreen } from '../../components/screen/QueryScreen';
import { useVehicleOverview } from '../../hooks/useVehicleOverview';
import type { RouteProps } from '../../navigation/routes';
import { VehicleEditor } from './components/VehicleEditor';

function ExistingVehicleEditor({ vehicleId }: { vehicleId: string }) {
  const { t } = useTranslation();
  const query = useVehicleOverview(vehicleId);

  return (
    <QueryScreen title={t('vehicles.edit')} query={query}>
      {overview => <VehicleEditor overview={overview} />}
    </QueryScreen>
  );
}

export function VehicleFormScreen({ route }: RouteProps<'VehicleForm'>) {
  return route.params ? (
    <ExistingVehicleEditor vehicleId={route.params.vehicleId} />
  ) : (
    <VehicleEditor />
  );
}
