import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { parsePaymentSms } from '../../../../domain/payments/parsePaymentSms';
import type { PaymentMethod } from '../../../../domain/payments/payment';
import { TextField } from '../../../components/forms/TextField';

interface PaymentReferenceFieldProps {
  method: Exclude<PaymentMethod, 'cash'>;
  value: string;
  errorMessage?: string;
  onChange(reference: string): void;
  /** Called with the amount of a pasted SMS. */
  onSmsAmount(amount: number): void;
}

/** Takes a typed reference, or a pasted confirmation SMS, which it reduces to its id. */
export function PaymentReferenceField({
  method,
  value,
  errorMessage,
  onChange,
  onSmsAmount,
}: PaymentReferenceFieldProps) {
  const { t } = useTranslation();
  const [smsState, setSmsState] = useState<'none' | 'read' | 'withoutId' | 'ambiguous'>('none');

  function changeText(text: string) {
    const sms = method === 'mobile_money' ? parsePaymentSms(text) : null;
    if (sms === null) {
      setSmsState('none');
      onChange(text);
    } else if (sms === 'ambiguous') {
      setSmsState('ambiguous');
    } else {
      setSmsState(sms.reference ? 'read' : 'withoutId');
      onChange(sms.reference ?? '');
      if (sms.amount !== null) {
        onSmsAmount(sms.amount);
      }
    }
  }

  return (
    <TextField
      kind="code"
      label={t(`payments.referenceLabels.${method}`)}
      hint={method === 'mobile_money' ? t(`payments.smsHints.${smsState}`) : undefined}
      value={value}
      errorMessage={smsState === 'ambiguous' ? t('payments.smsHints.ambiguous') : errorMessage}
      selectTextOnFocus
      onChangeText={changeText}
    />
  );
}
