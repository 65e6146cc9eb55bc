import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { paymentReferenceSchema, type Payment } from '../../../../domain/payments/payment';
import { AppText } from '../../../components/content/AppText';
import { Button } from '../../../components/controls/Button';
import { ButtonPair } from '../../../components/controls/ButtonPair';
import { Banner } from '../../../components/feedback/Banner';
import { Sheet } from '../../../components/overlays/Sheet';
import { useToast } from '../../../components/overlays/ToastProvider';
import { useAccount } from '../../../hooks/useAccount';
import { useAction } from '../../../hooks/useAction';
import { useZodForm } from '../../../hooks/useZodForm';
import { allowBlank } from '../../../utils/formFields';
import { PaymentReferenceField } from './PaymentReferenceField';
import { PaymentStat } from './PaymentStat';

const formSchema = z.object({ reference: allowBlank(paymentReferenceSchema) });

export function PaymentReviewSheet({ payment, onClose }: { payment: Payment; onClose(): void }) {
  const { t } = useTranslation();
  const { outbox } = useAccount();
  const showToast = useToast();
  const { runAction, errorMessage } = useAction();
  const form = useZodForm(formSchema, { reference: payment.reference ?? '' });
  const referenceField = useController({ control: form.control, name: 'reference' });
  const [smsAmount, setSmsAmount] = useState<number | null>(null);
  const [isConfirmingFailure, setIsConfirmingFailure] = useState(false);

  function changeReference(reference: string) {
    referenceField.field.onChange(reference);
    setSmsAmount(null);
  }

  const submitConfirmation = form.handleSubmit(({ reference }) =>
    runAction(async () => {
      await outbox.submitCommand('confirmPayment', { paymentId: payment.id, reference });
      showToast(t('payments.confirmedToast'));
      onClose();
    }),
  );

  const submitFailure = () =>
    runAction(async () => {
      await outbox.submitCommand('failPayment', { paymentId: payment.id });
      onClose();
    });

  // iOS presents one modal at a time, so the question replaces the footer.
  const failureQuestion = (
    <>
      <Banner
        tone="warning"
        icon="warning-outline"
        message={t('payments.failureMessage', { name: payment.payerName })}
      />
      <Button variant="danger" label={t('changes.failPayment')} onPress={submitFailure} />
      <Button
        variant="secondary"
        label={t('common.notNow')}
        onPress={() => setIsConfirmingFailure(false)}
      />
    </>
  );

  return (
    <Sheet
      title={t('payments.reviewTitle')}
      errorMessage={errorMessage}
      hasUnsavedChanges={form.formState.isDirty}
      onClose={onClose}
      footer={
        isConfirmingFailure ? (
          failureQuestion
        ) : (
          <ButtonPair
            secondary={{
              label: t('payments.notReceived'),
              onPress: () => setIsConfirmingFailure(true),
            }}
            primary={{ label: t('changes.confirmPayment'), onPress: submitConfirmation }}
          />
        )
      }
    >
      <PaymentStat payment={payment} />
      {payment.method !== 'cash' && !isConfirmingFailure && (
        <>
          <AppText color="muted">{t('payments.payeeReferenceHint')}</AppText>
          <PaymentReferenceField
            method={payment.method}
            value={referenceField.field.value}
            errorMessage={referenceField.fieldState.error?.message}
            onChange={changeReference}
            onSmsAmount={setSmsAmount}
          />
        </>
      )}
      {smsAmount !== null && smsAmount !== payment.amount && (
        <Banner
          tone="warning"
          icon="warning-outline"
          message={t('payments.smsAmountDiffers', { smsAmount, amount: payment.amount })}
        />
      )}
    </Sheet>
  );
}
