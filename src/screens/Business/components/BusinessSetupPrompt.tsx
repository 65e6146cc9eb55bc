import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { useIdentity } from '../../../hooks/useIdentity';

/** Shown in place of a business screen until the role has its business. */
export function BusinessSetupPrompt() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useIdentity();

  if (role === 'mechanic') {
    return (
      <EmptyState
        icon="construct"
        title={t('business.noGarageTitle')}
        message={t('business.noGarageMessage')}
        action={{
          label: t('staff.enterInvite'),
          icon: 'key-outline',
          onPress: () => navigation.navigate('JoinGarage'),
        }}
      />
    );
  }
  const kind = role === 'retailer' ? 'retailer' : 'garage';
  return (
    <EmptyState
      icon="storefront"
      title={t(`business.setup.${kind}`)}
      message={t(`business.setupMessage.${kind}`)}
      action={{
        label: t('business.getStarted'),
        onPress: () => navigation.navigate('BusinessSetup', { kind }),
      }}
    />
  );
}
