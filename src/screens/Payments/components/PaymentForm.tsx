import { useNavigation } from '@react-navigation/native';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { calculateBalance } from '../../../../domain/payments/calculateBalance';
import {
  isReferenceMissing,
  paymentInputSchema,
  type PaymentInput,
} from '../../../../domain/payments/createPayment';
import {
  PAYMENT_METHODS,
  paymentReferenceSchema,
  type Payment,
} from '../../../../domain/payments/payment';
import { AppText } from '../../../components/content/AppText';
import { Button } from '../../../components/controls/Button';
import { SegmentedControl } from '../../../components/controls/SegmentedControl';
import { FormTextField } from '../../../components/forms/FormTextField';
import { useConfirmation } from '../../../components/overlays/ConfirmProvider';
import { useToast } from '../../../components/overlays/ToastProvider';
import { Screen } from '../../../components/screen/Screen';
import { PAYMENT_METHOD_ICONS } from '../../../constants/icons';
import { useAction } from '../../../hooks/useAction';
import { useFormatters } from '../../../hooks/useFormatters';
import { useNewId } from '../../../hooks/useNewId';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import { useZodForm } from '../../../hooks/useZodForm';
import { allowBlank, moneyField } from '../../../utils/formFields';
import { BalanceCard } from './BalanceCard';

function createFormSchema(isPayee: boolean) {
  return z
    .object({
      method: paymentInputSchema.shape.method,
      amount: moneyField.pipe(paymentInputSchema.shape.amount),
      reference: allowBlank(paymentReferenceSchema),
    })
    .refine(payment => !isPayee || !isReferenceMissing(payment), {
      path: ['reference'],
      params: { code: 'required' },
    })
    .transform(payment => (payment.method === 'cash' ? { ...payment, reference: null } : payment));
}

interface PaymentFormProps {
  subtitle: string;
  payee: { phone: string; mobileMoneyCode: string | null };
  total: number;
  payments: Payment[];
  isSettled: boolean;
  /** True for the business that receives the money. */
  isPayee: boolean;
  onSubmit(payment: PaymentInput): Promise<void>;
}

/** The payment screen, for the payer and the payee alike. */
export function PaymentForm({
  subtitle,
  total,
  payments,
  isSettled,
  isPayee,
  onSubmit,
}: PaymentFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatNumber } = useFormatters();
  const showToast = useToast();
  const requestConfirmation = useConfirmation();
  const { runAction, errorMessage } = useAction();
  const paymentId = useNewId();
  const balance = calculateBalance(total, payments);
  const form = useZodForm(createFormSchema(isPayee), {
    method: isPayee ? 'cash' : 'mobile_money',
    amount: formatNumber(balance.payableAmount),
    reference: '',
  });
  const method = useController({ control: form.control, name: 'method' }).field;
  const allowExit = useUnsavedChangesGuard(form.formState.isDirty);

  function confirmOverpayment(amount: number) {
    return requestConfirmation({
      title: t('payments.overpaymentTitle'),
      message: t('payments.overpaymentMessage', { amount, dueAmount: balance.dueAmount }),
      confirmLabel: t('payments.recordAnyway'),
    });
  }

  const submitForm = form.handleSubmit(values =>
    runAction(async () => {
      if (values.amount > balance.dueAmount && !(await confirmOverpayment(values.amount))) {
        return;
      }
      await onSubmit({ ...values, paymentId });
      showToast(t('payments.recordedToast'));
      allowExit();
      navigation.goBack();
    }),
  );

  return (
    <Screen
      title={t(isPayee ? 'payments.takePayment' : 'payments.pay')}
      subtitle={subtitle}
      errorMessage={errorMessage}
      footer={<Button label={t('payments.record')} onPress={submitForm} />}
    >
      <BalanceCard total={total} balance={balance} isSettled={isSettled} />
      <SegmentedControl
        options={PAYMENT_METHODS.map(value => ({
          value,
          label: t(`payments.methods.${value}`),
          icon: PAYMENT_METHOD_ICONS[value],
        }))}
        value={method.value}
        onChange={method.onChange}
      />
      <FormTextField
        form={form}
        name="amount"
        kind="integer"
        selectTextOnFocus
        unit={t('common.currency')}
        label={t('payments.amount')}
      />
      {method.value !== 'cash' && (
        <FormTextField
          form={form}
          name="reference"
          kind="code"
          label={t(`payments.referenceLabels.${method.value}`)}
        />
      )}
      {!isPayee && (
        <AppText variant="caption" color="muted">
          {t('payments.payerHint')}
        </AppText>
      )}
    </Screen>
  );
}
