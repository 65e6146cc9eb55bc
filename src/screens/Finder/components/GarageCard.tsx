import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { DirectoryEntry } from '../../../../domain/business/directoryEntry';
import { AppText } from '../../../components/content/AppText';
import { ButtonPair } from '../../../components/controls/ButtonPair';
import { Card } from '../../../components/layout/Card';
import { Column } from '../../../components/layout/Column';
import { useDialer } from '../../../hooks/useDialer';
import { joinDetails } from '../../../utils/joinDetails';

export function GarageCard({ garage }: { garage: DirectoryEntry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dialPhone = useDialer();
  const { id, name, phone } = garage;

  return (
    <Card>
      <Column>
        <AppText variant="subheading">{name}</AppText>
        <AppText variant="caption" color="muted">
          {joinDetails(
            garage.landmark,
            garage.services.map(service => t(`business.services.${service}`)).join(', '),
          )}
        </AppText>
      </Column>
      <ButtonPair
        secondary={{
          icon: 'call-outline',
          label: t('common.call'),
          onPress: () => dialPhone(phone),
        }}
        primary={{
          label: t('changes.requestService'),
          onPress: () => navigation.navigate('ServiceRequest', { garage: { id, name, phone } }),
        }}
      />
    </Card>
  );
}
