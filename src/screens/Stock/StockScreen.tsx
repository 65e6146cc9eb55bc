import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Business } from '../../../domain/business/business';
import type { Part } from '../../../domain/stock/part';
import { Button } from '../../components/controls/Button';
import { IconButton } from '../../components/controls/IconButton';
import { QueryScreen } from '../../components/screen/QueryScreen';
import { Screen } from '../../components/screen/Screen';
import { useIdentity } from '../../hooks/useIdentity';
import type { Page } from '../../services/cache/Page';
import { BusinessSetupPrompt } from '../Business/components/BusinessSetupPrompt';
import { AddPartPrompt } from './components/AddPartPrompt';
import { PartList } from './components/PartList';
import { StockActionsSheet } from './components/StockActionsSheet';
import { useLowPartCount, useParts } from './hooks/useParts';

function StockFooterButton({ business }: { business: Business }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const lowCount = useLowPartCount(business.id);
  const params = { businessId: business.id };

  if (business.kind === 'retailer') {
    return (
      <Button
        icon="cash-outline"
        label={t('stock.sale.title')}
        onPress={() => navigation.navigate('CounterSale', params)}
      />
    );
  }
  if (lowCount > 0) {
    return (
      <Button
        variant="secondary"
        icon="cart-outline"
        label={t('stock.reorderLowParts', { count: lowCount })}
        onPress={() => navigation.navigate('Reorder', params)}
      />
    );
  }
  return (
    <Button
      variant="secondary"
      icon="storefront-outline"
      label={t('marketplace.title')}
      onPress={() => navigation.navigate('Marketplace')}
    />
  );
}

function Inventory({ business, page }: { business: Business; page: Page<Part> }) {
  const { items: parts, hasMore } = page;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const hasParts = parts.length > 0;
  const stockValue = parts.reduce((sum, part) => sum + part.qty * part.price, 0);
  const summary = hasMore
    ? t('common.loading')
    : t('stock.summary', { count: parts.length, amount: stockValue });
  const addPart = () => navigation.navigate('PartForm', { businessId: business.id });

  return (
    <Screen
      title={t('common.tabs.Stock')}
      subtitle={hasParts ? summary : undefined}
      isScrollable={!hasParts}
      actions={
        <>
          <IconButton
            icon="ellipsis-horizontal"
            tone="onBrand"
            accessibilityLabel={t('stock.moreActions')}
            onPress={() => setIsMenuOpen(true)}
          />
          <IconButton
            icon="add"
            tone="onBrand"
            accessibilityLabel={t('changes.createPart')}
            onPress={addPart}
          />
        </>
      }
      footer={hasParts && <StockFooterButton business={business} />}
    >
      {hasParts ? (
        <PartList parts={parts} hasMore={hasMore} />
      ) : (
        <AddPartPrompt businessId={business.id} />
      )}
      {isMenuOpen && <StockActionsSheet business={business} onClose={() => setIsMenuOpen(false)} />}
    </Screen>
  );
}

function BusinessStock({ business }: { business: Business }) {
  const { t } = useTranslation();
  const query = useParts(business.id);

  return (
    <QueryScreen title={t('common.tabs.Stock')} query={query}>
      {page => <Inventory business={business} page={page} />}
    </QueryScreen>
  );
}

export function StockScreen() {
  const { t } = useTranslation();
  const { business } = useIdentity();

  if (business) {
    return <BusinessStock business={business} />;
  }
  return (
    <Screen title={t('common.tabs.Stock')}>
      <BusinessSetupPrompt />
    </Screen>
  );
}
