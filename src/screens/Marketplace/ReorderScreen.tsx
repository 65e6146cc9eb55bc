import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../../domain/limits';
import { limitToAvailableQty } from '../../../domain/marketplace/listing';
import { rankPartOffers } from '../../../domain/marketplace/partOffer';
import { normalizeSku } from '../../../domain/stock/part';
import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryBoundary } from '../../components/feedback/QueryBoundary';
import { VirtualList } from '../../components/layout/VirtualList';
import { QueryScreen } from '../../components/screen/QueryScreen';
import { Screen } from '../../components/screen/Screen';
import { KIGALI_CENTER } from '../../constants/kigaliCenter';
import { useAccount } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useIdentity } from '../../hooks/useIdentity';
import type { RouteProps } from '../../navigation/routes';
import { groupByKey } from '../../utils/groupByKey';
import { sortDescending } from '../../utils/sortDescending';
import { ReorderItemCard } from './components/ReorderItemCard';
import { useAddToCart } from './hooks/useAddToCart';
import { useReorderItems, type ReorderItem } from './hooks/useReorderItems';
import { useSkuOffers } from './hooks/useSkuOffers';

/** Bounds the listing queries that one visit makes. */
const MAX_COMPARED_PART_COUNT = 600;

interface ReorderFormProps {
  garageId: string;
  items: ReorderItem[];
  jobId?: string;
}

function ReorderForm({ garageId, items, jobId }: ReorderFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { database } = useAccount();
  const { business } = useIdentity();
  const { runAction, errorMessage } = useAction();
  const addToCart = useAddToCart();
  const comparedItems = items.slice(0, MAX_COMPARED_PART_COUNT);
  const query = useSkuOffers(
    business ?? KIGALI_CENTER,
    comparedItems.map(item => item.part.sku),
  );
  const [offerIdsByPartId, setOfferIdsByPartId] = useState<Record<string, string>>({});

  const offersBySku = groupByKey(query.data ?? [], offer => offer.normalizedSku);
  const allRows = comparedItems.map(item => {
    const skuOffers = offersBySku.get(normalizeSku(item.part.sku)) ?? [];
    const offers = item.qty > 0 ? rankPartOffers(skuOffers, item.part.sku, item.qty) : [];
    const offerId = offerIdsByPartId[item.id] ?? offers[0]?.id;
    return { id: item.id, item, offers, selectedOffer: offers.find(offer => offer.id === offerId) };
  });
  // One cart's worth at a time, starting with the parts that can be ordered.
  const rows = sortDescending(allRows, row => Math.sign(row.offers.length)).slice(
    0,
    LIMITS.lineCount,
  );
  const cartItems = rows.flatMap(({ item, selectedOffer: offer }) =>
    offer ? [{ offer, qty: limitToAvailableQty(offer, item.qty) }] : [],
  );
  const amount = cartItems.reduce((sum, { offer, qty }) => sum + offer.price * qty, 0);

  async function fillCarts() {
    await addToCart(cartItems, jobId);
    const [cart, ...otherCarts] = await database.queryRecords('orders', {
      view: 'draft',
      where: { garageId },
    });
    navigation.dispatch(
      cart && otherCarts.length === 0
        ? StackActions.replace('Order', { orderId: cart.id })
        : StackActions.replace('Purchases'),
    );
  }

  return (
    <Screen
      title={t('marketplace.reorderTitle')}
      subtitle={
        rows.length < items.length
          ? t('common.countOfTotal', { value: rows.length, total: items.length })
          : undefined
      }
      isScrollable={false}
      errorMessage={errorMessage}
      footer={
        cartItems.length > 0 && (
          <Button
            icon="cart-outline"
            label={t('marketplace.addAmountToCart', { amount })}
            onPress={() => runAction(fillCarts)}
          />
        )
      }
    >
      <QueryBoundary query={query}>
        {() => (
          <VirtualList
            items={rows}
            renderItem={({ id, ...row }) => (
              <ReorderItemCard
                {...row}
                jobId={jobId}
                onSelect={offerId => setOfferIdsByPartId({ ...offerIdsByPartId, [id]: offerId })}
              />
            )}
            emptyState={
              <EmptyState
                icon="checkmark-done"
                tone="success"
                title={t('stock.nothingLowTitle')}
                message={t('stock.nothingLowMessage')}
              />
            }
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}

export function ReorderScreen({ route }: RouteProps<'Reorder'>) {
  const { businessId, jobId } = route.params;
  const { t } = useTranslation();
  const query = useReorderItems(businessId, jobId);

  return (
    <QueryScreen title={t('marketplace.reorderTitle')} query={query}>
      {items => <ReorderForm garageId={businessId} items={items} jobId={jobId} />}
    </QueryScreen>
  );
}
