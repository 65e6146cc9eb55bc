import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { limitToAvailableQty } from '../../../domain/marketplace/listing';
import { Stat } from '../../components/content/Stat';
import { Button } from '../../components/controls/Button';
import { Stepper } from '../../components/controls/Stepper';
import { Banner } from '../../components/feedback/Banner';
import { Card } from '../../components/layout/Card';
import { Divider } from '../../components/layout/Divider';
import { ListCard } from '../../components/layout/ListCard';
import { Row } from '../../components/layout/Row';
import { Screen } from '../../components/screen/Screen';
import { useAction } from '../../hooks/useAction';
import { useFormatters } from '../../hooks/useFormatters';
import type { RouteProps } from '../../navigation/routes';
import { useBuyerOrders } from '../Orders/hooks/useBuyerOrders';
import { PartDescription } from '../Stock/components/PartDescription';
import { PartPhoto } from '../Stock/components/PartPhoto';
import { ListingAvailabilityPill } from './components/ListingAvailabilityPill';
import { RetailerRow } from './components/RetailerRow';
import { useAddToCart } from './hooks/useAddToCart';

export function ListingScreen({ route, navigation }: RouteProps<'Listing'>) {
  const { offer, jobId } = route.params;
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useFormatters();
  const { runAction, errorMessage } = useAction();
  const addToCart = useAddToCart();
  const cartLine = useBuyerOrders('draft')
    .flatMap(cart => cart.lines)
    .find(line => line.partId === offer.id);
  const [selectedQty, setSelectedQty] = useState<number | null>(null);
  const qty = selectedQty ?? cartLine?.qty ?? 1;
  const isOverAvailableQty = limitToAvailableQty(offer, qty) < qty;

  async function saveLine() {
    await addToCart([{ offer, qty }], jobId);
    navigation.goBack();
  }

  return (
    <Screen
      title={offer.name}
      subtitle={offer.retailer.name}
      errorMessage={errorMessage}
      footer={
        <>
          {isOverAvailableQty && (
            <Banner
              tone="warning"
              icon="warning-outline"
              message={t('marketplace.overAvailableQty')}
            />
          )}
          <Row justify="space-between">
            <Stat size="title" label={t('orders.total')} value={formatMoney(qty * offer.price)} />
            <Stepper
              name={offer.name}
              valueText={formatNumber(qty)}
              canDecrement={qty > 1}
              onStep={delta => setSelectedQty(qty + delta)}
            />
          </Row>
          <Button
            icon="cart-outline"
            label={t(cartLine ? 'changes.updateCart' : 'marketplace.addToCart')}
            onPress={() => runAction(saveLine)}
          />
        </>
      }
    >
      {offer.photoId && <PartPhoto photoId={offer.photoId} />}
      <Card>
        <Row justify="space-between" canWrap>
          <Stat size="title" label={t('stock.fields.price')} value={formatMoney(offer.price)} />
          <ListingAvailabilityPill listing={offer} />
        </Row>
        <Divider />
        <PartDescription part={offer} />
      </Card>
      <ListCard>
        <RetailerRow retailer={offer.retailer} jobId={jobId} />
      </ListCard>
    </Screen>
  );
}
