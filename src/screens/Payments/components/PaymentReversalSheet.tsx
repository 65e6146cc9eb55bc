import { useTranslation } from 'react-i18next';
import type { Payment } from '../../../../domain/payments/payment';
import { paymentReversalSchema } from '../../../../domain/payments/reversePayment';
import { Button } from '../../../components/controls/Button';
import { FormTextField } from '../../../components/forms/FormTextField';
import { Sheet } from '../../../components/overlays/Sheet';
import { useToast } from '../../../components/overlays/ToastProvider';
import { useAccount } from '../../../hooks/useAccount';
import { useAction } from '../../../hooks/useAction';
import { useZodForm } from '../../../hooks/useZodForm';
import { PaymentStat } from './PaymentStat';

const formSchema = paymentReversalSchema.pick({ reason: true });

export function PaymentReversalSheet({ payment, onClose }: { payment: Payment; onClose(): void }) {
  const { t } = useTranslation();
  const { outbox } = useAccount();
  const showToast = useToast();
  const { runAction, errorMessage } = useAction();
  const form = useZodForm(formSchema, { reason: '' });

  const submitForm = form.handleSubmit(({ reason }) =>
    runAction(async () => {
      await outbox.submitCommand('reversePayment', { paymentId: payment.id, reason });
      showToast(t('payments.reversedToast'));
      onClose();
    }),
  );

  return (
    <Sheet
      title={t('payments.reverseTitle')}
      errorMessage={errorMessage}
      hasUnsavedChanges={form.formState.isDirty}
      footer={<Button variant="danger" label={t('changes.reversePayment')} onPress={submitForm} />}
      onClose={onClose}
    >
      <PaymentStat payment={payment} />
      <FormTextField
        form={form}
        name="reason"
        label={t('payments.reason')}
        hint={t('payments.reverseHint')}
      />
    </Sheet>
  );
}
