import { useTranslation } from 'react-i18next';
import { QueryScreen } from '../../components/screen/QueryScreen';
import { useRecord } from '../../hooks/useRecords';
import type { RouteProps } from '../../navigation/routes';
import { VehicleEditor } from './components/VehicleEditor';

function ExistingVehicleEditor({ vehicleId }: { vehicleId: string }) {
  const { t } = useTranslation();
  const query = useRecord('vehicles', vehicleId);
  return (
    <QueryScreen title={t('vehicles.edit')} query={query}>
      {vehicle => <VehicleEditor vehicle={vehicle} />}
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
