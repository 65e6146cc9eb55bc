import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/feedback/EmptyState';

export function AddVehiclePrompt() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="car-sport"
      title={t('vehicles.emptyTitle')}
      message={t('vehicles.emptyMessage')}
      action={{
        icon: 'add',
        label: t('vehicles.add'),
        onPress: () => navigation.navigate('VehicleForm'),
      }}
    />
  );
}
