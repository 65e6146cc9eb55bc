import { useTranslation } from 'react-i18next';
import { QueryScreen } from '../../components/screen/QueryScreen';
import { Screen } from '../../components/screen/Screen';
import { useRecords } from '../../hooks/useRecords';
import type { RouteProps } from '../../navigation/routes';
import { sortDescending } from '../../utils/sortDescending';
import { AddVehiclePrompt } from '../Vehicles/components/AddVehiclePrompt';
import { ServiceRequestForm } from './components/ServiceRequestForm';

export function ServiceRequestScreen({ route }: RouteProps<'ServiceRequest'>) {
  const { t } = useTranslation();
  const query = useRecords('vehicles');
  const title = t('changes.requestService');

  return (
    <QueryScreen title={title} query={query}>
      {vehicles =>
        vehicles.length === 0 ? (
          <Screen title={title}>
            <AddVehiclePrompt />
          </Screen>
        ) : (
          <ServiceRequestForm
            {...route.params}
            vehicles={sortDescending(vehicles, vehicle => vehicle.createdAt)}
          />
        )
      }
    </QueryScreen>
  );
}
