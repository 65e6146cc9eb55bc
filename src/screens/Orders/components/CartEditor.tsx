import { useNavigation } from '@react-navigation/native';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { hasChangedLines, type Order, type OrderLine } from '../../../../domain/orders/order';
import { FULFILMENTS } from '../../../../domain/orders/orderStatus';
import { Button } from '../../../components/controls/Button';
import { SegmentedControl } from '../../../components/controls/SegmentedControl';
import { Banner } from '../../../components/feedback/Banner';
import { FieldFrame } from '../../../components/forms/FieldFrame';
import { FormTextField } from '../../../components/forms/FormTextField';
import { useConfirmation } from '../../../components/overlays/ConfirmProvider';
import { Screen } from '../../../components/screen/Screen';
import { useAccount } from '../../../hooks/useAccount';
import { useAction } from '../../../hooks/useAction';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import { createId } from '../../../utils/createId';
import { PositionField } from '../../Business/components/PositionField';
import { useCartForm } from '../hooks/useCartForm';
import { CartLines } from './CartLines';
import { OrderConflictBanner } from './OrderConflictBanner';
import { OrderJobField } from './OrderJobField';

export function CartEditor({ cart }: { cart: Order }) {
  const { garageId, retailerId, retailer } = cart;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { outbox } = useAccount();
  const requestConfirmation = useConfirmation();
  const { runAction, errorMessage } = useAction();
  const form = useCartForm(cart);
  const fulfilment = useController({ control: form.control, name: 'fulfilment' }).field;
  const position = useController({ control: form.control, name: 'position' });
  const linkedJobId = useController({ control: form.control, name: 'linkedJobId' }).field;
  const allowExit = useUnsavedChangesGuard(form.formState.isDirty);
  const isDelivery = fulfilment.value === 'delivery';
  const landmark = isDelivery ? garageId && cart.buyer.landmark : retailer.landmark;

  async function saveLines(lines: OrderLine[]) {
    await outbox.submitCommand('updateCart', {
      newOrderId: createId(),
      garageId,
      retailerId,
      retailer,
      lines,
    });
    if (lines.filter(line => line.qty === 0).length === cart.lines.length) {
      allowExit();
      navigation.goBack();
    }
  }

  async function confirmEmptyCart() {
    const isConfirmed = await requestConfirmation({
      title: t('orders.emptyCartTitle'),
      message: t('orders.emptyCartMessage'),
      confirmLabel: t('orders.emptyCart'),
    });
    if (isConfirmed) {
      await saveLines(cart.lines.map(line => ({ ...line, qty: 0 })));
    }
  }

  const submitForm = form.handleSubmit(values =>
    runAction(() =>
      outbox.submitCommand('sendOrder', { ...values, orderId: cart.id, expectedTotal: cart.total }),
    ),
  );

  return (
    <Screen
      title={t('orders.statuses.draft')}
      subtitle={retailer.name}
      errorMessage={errorMessage}
      footer={
        <Button label={t('orders.sendAmount', { amount: cart.total })} onPress={submitForm} />
      }
    >
      <OrderConflictBanner orderId={cart.id} />
      {hasChangedLines(cart) && (
        <Banner
          tone="warning"
          icon="pricetag-outline"
          title={t('orders.changedTitle')}
          message={t('orders.changedMessage', { name: retailer.name })}
        />
      )}
      <CartLines lines={cart.lines} onChange={line => runAction(() => saveLines([line]))} />
      <FieldFrame
        label={t('orders.fulfilmentLabel')}
        hint={landmark ? t(`orders.fulfilmentHints.${fulfilment.value}`, { landmark }) : undefined}
      >
        <SegmentedControl
          options={FULFILMENTS.map(value => ({ value, label: t(`orders.fulfilments.${value}`) }))}
          value={fulfilment.value}
          onChange={fulfilment.onChange}
        />
      </FieldFrame>
      {garageId && (
        <OrderJobField
          garageId={garageId}
          value={linkedJobId.value}
          onChange={linkedJobId.onChange}
        />
      )}
      {!garageId && isDelivery && (
        <>
          <FormTextField
            form={form}
            name="landmark"
            label={t('orders.deliveryLandmark')}
            hint={t('orders.deliveryLandmarkHint')}
          />
          <PositionField
            value={position.field.value}
            onChange={position.field.onChange}
            errorMessage={position.fieldState.error && t('errors.delivery_address_required')}
          />
        </>
      )}
      <FormTextField
        form={form}
        name="note"
        kind="note"
        label={t('orders.note')}
        placeholder={t('common.optional')}
      />
      <Button
        variant="link"
        label={t('orders.emptyCart')}
        onPress={() => runAction(confirmEmptyCart)}
      />
    </Screen>
  );
}
