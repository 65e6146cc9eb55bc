import { useNavigation } from '@react-navigation/native';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { buildUssdCode, type MobileMoneyPayee } from '../../../../domain/payments/buildUssdCode';
import { calculateBalance } from '../../../../domain/payments/calculateBalance';
import { paymentInputSchema, type PaymentInput } from '../../../../domain/payments/createPayment';
import type { Payment } from '../../../../domain/payments/payment';
import { AmountRow } from '../../../components/content/AmountRow';
import { AppText } from '../../../components/content/AppText';
import { Button } from '../../../components/controls/Button';
import { FormTextField } from '../../../components/forms/FormTextField';
import { Card } from '../../../components/layout/Card';
import { useConfirmation } from '../../../components/overlays/ConfirmProvider';
import { useToast } from '../../../components/overlays/ToastProvider';
import { Screen } from '../../../components/screen/Screen';
import { useAction } from '../../../hooks/useAction';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIdentity } from '../../../hooks/useIdentity';
import { useNewId } from '../../../hooks/useNewId';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import { paymentAmountField, usePaymentForm } from '../hooks/usePaymentForm';
import { BalanceCard } from './BalanceCard';
import { PaymentMethodControl } from './PaymentMethodControl';
import { PaymentReferenceField } from './PaymentReferenceField';
import { UssdDialRow } from './UssdDialRow';

interface PaymentFormProps {
  subtitle: string;
  payee: MobileMoneyPayee;
  /** Selects the USSD code for a payee without a merchant code. Default: the paying user's own number. */
  payerPhone?: string;
  /** null for a deposit on a job that has no price yet. */
  total: number | null;
  payments: Payment[];
  isSettled: boolean;
  /** True for the business that receives the money. */
  isPayee: boolean;
  /** A deposit starts with no amount. */
  isDeposit?: boolean;
  onSubmit(payment: PaymentInput): Promise<void>;
}

/** The payment screen, for the payer and the payee alike. */
export function PaymentForm({
  subtitle,
  payee,
  payerPhone,
  total,
  payments,
  isSettled,
  isPayee,
  isDeposit,
  onSubmit,
}: PaymentFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney, formatNumber } = useFormatters();
  const { profile } = useIdentity();
  const showToast = useToast();
  const requestConfirmation = useConfirmation();
  const { runAction, errorMessage } = useAction();
  const paymentId = useNewId();
  const balance = calculateBalance(total ?? 0, payments);
  const form = usePaymentForm(isPayee, isDeposit ? null : balance.payableAmount);
  const method = useController({ control: form.control, name: 'method' }).field;
  const reference = useController({ control: form.control, name: 'reference' });
  const allowExit = useUnsavedChangesGuard(form.formState.isDirty);

  const [amount = 0, tenderedAmount = 0] = useWatch({
    control: form.control,
    name: ['amount', 'tenderedAmount'],
  }).map(text => paymentAmountField.safeParse(text).data);
  const ownPhone = isPayee ? null : (profile?.phone ?? null);
  const ussdCode = amount > 0 ? buildUssdCode(payee, amount, payerPhone ?? ownPhone) : null;
  const paymentTitle = t(isPayee ? 'payments.takePayment' : 'payments.pay');

  async function confirmOverpayment(): Promise<boolean> {
    if (total === null || amount <= balance.dueAmount) {
      return true;
    }
    return requestConfirmation({
      title: t('payments.overpaymentTitle'),
      message: t('payments.overpaymentMessage', { amount, dueAmount: balance.dueAmount }),
      confirmLabel: t('payments.recordAnyway'),
    });
  }

  const submitForm = form.handleSubmit(values =>
    runAction(async () => {
      if (await confirmOverpayment()) {
        await onSubmit(paymentInputSchema.parse({ ...values, paymentId }));
        showToast(t('payments.recordedToast'));
        allowExit();
        navigation.goBack();
      }
    }),
  );

  return (
    <Screen
      title={isDeposit ? t('payments.deposit') : paymentTitle}
      subtitle={subtitle}
      errorMessage={errorMessage}
      footer={<Button label={t('payments.record')} onPress={submitForm} />}
    >
      {total !== null && <BalanceCard total={total} balance={balance} isSettled={isSettled} />}
      <PaymentMethodControl value={method.value} onChange={method.onChange} />
      <FormTextField
        form={form}
        name="amount"
        kind="integer"
        selectTextOnFocus
        unit={t('common.currency')}
        label={t('payments.amount')}
        hint={isDeposit ? t('payments.depositHint') : undefined}
      />
      {method.value === 'mobile_money' && ussdCode && (
        <UssdDialRow ussdCode={ussdCode} canDial={!isPayee} />
      )}
      {method.value !== 'cash' && (
        <PaymentReferenceField
          key={method.value}
          method={method.value}
          value={reference.field.value}
          errorMessage={reference.fieldState.error?.message}
          onChange={reference.field.onChange}
          onSmsAmount={smsAmount =>
            form.setValue('amount', formatNumber(smsAmount), {
              shouldDirty: true,
              shouldValidate: true,
            })
          }
        />
      )}
      {method.value === 'cash' && isPayee && (
        <FormTextField
          form={form}
          name="tenderedAmount"
          kind="integer"
          unit={t('common.currency')}
          label={t('payments.tendered')}
          placeholder={t('common.optional')}
        />
      )}
      {method.value === 'cash' && amount > 0 && tenderedAmount >= amount && (
        <Card>
          <AmountRow
            isTotal
            label={t('payments.change')}
            value={formatMoney(tenderedAmount - amount)}
          />
        </Card>
      )}
      {!isPayee && (
        <AppText variant="caption" color="muted">
          {t('payments.payerHint')}
        </AppText>
      )}
    </Screen>
  );
}
