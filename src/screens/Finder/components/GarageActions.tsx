import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ButtonPair } from '../../../components/controls/ButtonPair';
import { useDialer } from '../../../hooks/useDialer';
import type { RouteParams } from '../../../navigation/routes';

export function GarageActions({ garage, draft }: RouteParams['ServiceRequest']) {
  const { id, name, phone } = garage;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dialPhone = useDialer();

  return (
    <ButtonPair
      secondary={{ icon: 'call-outline', label: t('common.call'), onPress: () => dialPhone(phone) }}
      primary={{
        label: t('changes.requestService'),
        onPress: () =>
          navigation.navigate('ServiceRequest', { garage: { id, name, phone }, draft }),
      }}
    />
  );
}
