import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Language } from '../../../../domain/account/profile';
import type { HealthAlert } from '../../../../domain/health/deriveHealthAlerts';
import { getVehicleName } from '../../../../domain/vehicles/vehicle';
import { ListCard } from '../../../components/layout/ListCard';
import { ListRow } from '../../../components/layout/ListRow';
import { SectionTitle } from '../../../components/layout/SectionTitle';
import { useOpenAlerts } from '../../../hooks/useOpenAlerts';
import { joinDetails } from '../../../utils/joinDetails';
import { describeHealthAlert } from '../describeHealthAlert';

/** The open alerts of every vehicle, for a Home screen. Renders nothing without any. */
export function OpenAlertsSection() {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const alerts = useOpenAlerts();

  function openAlert(alert: HealthAlert) {
    if (alert.kind === 'document_expiry') {
      navigation.navigate('DocumentDetail', { documentId: alert.document.id });
    } else {
      navigation.navigate('VehicleDetail', { vehicleId: alert.vehicle.id, tab: 'health' });
    }
  }

  if (alerts.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle title={t('health.remindersTitle')} />
      <ListCard>
        {alerts.map(alert => (
          <ListRow
            key={alert.id}
            {...describeHealthAlert(t, i18n.language as Language, alert)}
            subtitle={joinDetails(getVehicleName(alert.vehicle), alert.vehicle.plate)}
            onPress={() => openAlert(alert)}
          />
        ))}
      </ListCard>
    </>
  );
}
