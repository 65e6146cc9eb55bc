import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import type { Business } from '../../../../domain/business/business';
import { useGuardedPress } from '../../../components/controls/useGuardedPress';
import { Column } from '../../../components/layout/Column';
import { ListRow } from '../../../components/layout/ListRow';
import { Sheet } from '../../../components/overlays/Sheet';
import { useAccount } from '../../../hooks/useAccount';
import { useAction } from '../../../hooks/useAction';
import { exportParts } from '../../../services/stock/exportParts';

interface StockActionsSheetProps {
  business: Business;
  onClose(): void;
}

export function StockActionsSheet({ business, onClose }: StockActionsSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  const { runAction, errorMessage } = useAction();
  const exportPress = useGuardedPress(() =>
    runAction(() => exportParts(account, business.id, t).then(onClose)),
  );

  function openImport() {
    onClose();
    navigation.navigate('PartImport', { businessId: business.id });
  }

  function openMarketplace() {
    onClose();
    navigation.navigate('Marketplace');
  }

  return (
    <Sheet title={t('common.tabs.Stock')} errorMessage={errorMessage} onClose={onClose}>
      <Column>
        {business.kind === 'garage' && (
          <ListRow
            icon="storefront-outline"
            title={t('marketplace.title')}
            subtitle={t('marketplace.hint')}
            onPress={openMarketplace}
          />
        )}
        <ListRow
          icon="download-outline"
          title={t('stock.import.title')}
          subtitle={t('stock.import.hint')}
          onPress={openImport}
        />
        <ListRow
          icon="share-outline"
          title={t('stock.export')}
          subtitle={t('stock.exportHint')}
          trailing={exportPress.isBusy && <ActivityIndicator />}
          onPress={exportPress.handlePress}
        />
      </Column>
    </Sheet>
  );
}
