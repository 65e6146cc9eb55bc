import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { VehicleOverview } from '../../../../domain/vehicles/buildVehicleOverview';
import { ListRow } from '../../../components/layout/ListRow';
import { joinDetails } from '../../../utils/joinDetails';
import { describeScan } from '../describeScan';

export function VehicleScanRow({ overview }: { overview: VehicleOverview }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [lastScan] = overview.scans;
  const subtitle = lastScan
    ? joinDetails(t('obd.lastScan', { date: lastScan.at }), describeScan(t, lastScan).title)
    : t('obd.scanHint');

  return (
    <ListRow
      icon="pulse-outline"
      title={t('obd.title')}
      subtitle={subtitle}
      onPress={() => navigation.navigate('ObdScan', { vehicleId: overview.id })}
    />
  );
}
