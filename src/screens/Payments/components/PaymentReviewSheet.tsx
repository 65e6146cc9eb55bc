import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { paymentReferenceSchema, type Payment } from '../../../../domain/payments/payment';
import { Stat } from '../../../components/content/Stat';
import { ButtonPair } from '../../../components/controls/ButtonPair';
import { FormTextField } from '../../../components/forms/FormTextField';
import { Sheet } from '../../../components/overlays/Sheet';
import { useToast } from '../../../components/overlays/ToastProvider';
import { useAccount } from '../../../hooks/useAccount';
import { useAction } from '../../../hooks/useAction';
import { useFormatters } from '../../../hooks/useFormatters';
import { useZodForm } from '../../../hooks/useZodForm';
import { allowBlank } from '../../../utils/formFields';
import { joinDetails } from '../../../utils/joinDetails';

const formSchema = z.object({ reference: allowBlank(paymentReferenceSchema) });

export function PaymentReviewSheet({ payment, onClose }: { payment: Payment; onClose(): void }) {
  const { t } = useTranslation();
  const { formatDateTime, formatMoney } = useFormatters();
  const { outbox } = useAccount();
  const showToast = useToast();
  const { runAction, errorMessage } = useAction();
  const form = useZodForm(formSchema, { reference: payment.reference ?? '' });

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

  return (
    <Sheet
      title={t('payments.reviewTitle')}
      errorMessage={errorMessage}
      hasUnsavedChanges={form.formState.isDirty}
      onClose={onClose}
      footer={
        <ButtonPair
          secondary={{ label: t('payments.notReceived'), onPress: submitFailure }}
          primary={{ label: t('changes.confirmPayment'), onPress: submitConfirmation }}
        />
      }
    >
      <Stat
        size="display"
        label={joinDetails(
          t(`payments.methods.${payment.method}`),
          payment.payerName,
          formatDateTime(payment.at),
        )}
        value={formatMoney(payment.amount)}
      />
      {payment.method !== 'cash' && (
        <FormTextField
          form={form}
          name="reference"
          kind="code"
          label={t(`payments.referenceLabels.${payment.method}`)}
          hint={t('payments.payeeReferenceHint')}
        />
      )}
    </Sheet>
  );
}
