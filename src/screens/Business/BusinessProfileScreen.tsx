import { useTranslation } from 'react-i18next';
import { BusinessEditor } from './components/BusinessEditor';
import { BusinessScreen } from './components/BusinessScreen';

export function BusinessProfileScreen() {
  const { t } = useTranslation();
  return (
    <BusinessScreen title={t('changes.updateBusiness')}>
      {business => <BusinessEditor kind={business.kind} business={business} />}
    </BusinessScreen>
  );
}
