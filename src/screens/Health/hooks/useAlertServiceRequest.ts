import { useNavigation } from '@react-navigation/native';
import type { AlertFields } from '../../../../domain/health/storedAlert';
import { useAccount } from '../../../hooks/useAccount';

export function useAlertServiceRequest() {
  const navigation = useNavigation();
  const { database, outbox } = useAccount();

  return async function startServiceRequest(alert: AlertFields, description: string) {
    // The request links its job to a stored alert, so one derived from a scan is stored first.
    if (!(await database.findRecord('healthAlerts', alert.id))) {
      await outbox.saveRecord('healthAlerts', alert);
    }
    navigation.navigate('GarageFinder', {
      draft: { vehicleId: alert.vehicleId, description, alertId: alert.id },
    });
  };
}
