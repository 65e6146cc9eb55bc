import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { Order } from '../../../../domain/orders/order';
import { rejectionReasonSchema } from '../../../../domain/orders/rejectOrder';
import { Button } from '../../../components/controls/Button';
import { ChipRow } from '../../../components/controls/ChipRow';
import { FormTextField } from '../../../components/forms/FormTextField';
import { Sheet } from '../../../components/overlays/Sheet';
import { useAccount } from '../../../hooks/useAccount';
import { useAction } from '../../../hooks/useAction';
import { useZodForm } from '../../../hooks/useZodForm';

const COMMON_REASONS = ['outOfStock', 'cannotDeliver', 'closed', 'notCollected'] as const;

const formSchema = z.object({ reason: rejectionReasonSchema });

function OrderRejectionSheet({ order, onClose }: { order: Order; onClose(): void }) {
  const { t } = useTranslation();
  const { outbox } = useAccount();
  const { runAction, errorMessage } = useAction();
  const form = useZodForm(formSchema, { reason: '' });
  const reason = useWatch({ control: form.control, name: 'reason' });

  const submitForm = form.handleSubmit(values =>
    runAction(async () => {
      await outbox.submitCommand('rejectOrder', { ...values, orderId: order.id });
      onClose();
    }),
  );

  return (
    <Sheet
      title={t('orders.rejectTitle')}
      errorMessage={errorMessage}
      hasUnsavedChanges={form.formState.isDirty}
      onClose={onClose}
      footer={<Button variant="danger" label={t('changes.rejectOrder')} onPress={submitForm} />}
    >
      <ChipRow
        options={COMMON_REASONS.map((key): string => t(`orders.rejectionReasons.${key}`)).map(
          label => ({ value: label, label }),
        )}
        value={reason}
        onChange={value => form.setValue('reason', value, { shouldValidate: true })}
      />
      <FormTextField
        form={form}
        name="reason"
        kind="note"
        label={t('orders.reason')}
        hint={t('orders.reasonHint', { name: order.buyer.name })}
      />
    </Sheet>
  );
}

/** A short button beside Accept on a new order, and a link on a later one. */
export function OrderRejectButton({ order }: { order: Order }) {
  const { t } = useTranslation();
  const [isRejecting, setIsRejecting] = useState(false);
  const isNew = order.status === 'sent';

  return (
    <>
      <Button
        variant={isNew ? 'secondary' : 'link'}
        label={t(isNew ? 'orders.reject' : 'changes.rejectOrder')}
        onPress={() => setIsRejecting(true)}
      />
      {isRejecting && <OrderRejectionSheet order={order} onClose={() => setIsRejecting(false)} />}
    </>
  );
}
