import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/screen/Screen';
import { KIGALI_CENTER } from '../../constants/kigaliCenter';
import { useIdentity } from '../../hooks/useIdentity';
import type { RouteProps } from '../../navigation/routes';
import { MarketplaceBrowser } from './components/MarketplaceBrowser';

export function MarketplaceScreen({ route }: RouteProps<'Marketplace'>) {
  const { t } = useTranslation();
  const { business } = useIdentity();

  return (
    <Screen title={t('marketplace.title')} isScrollable={false}>
      <MarketplaceBrowser position={business ?? KIGALI_CENTER} {...route.params} />
    </Screen>
  );
}
