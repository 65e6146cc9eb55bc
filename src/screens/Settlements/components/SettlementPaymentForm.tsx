import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { Settlement } from '../../../../domain/earnings/settlement';
import { buildUssdCode } from '../../../../domain/payments/buildUssdCode';
import { paymentReferenceSchema } from '../../../../domain/payments/payment';
import { Button } from '../../../components/controls/Button';
import { Banner } from '../../../components/feedback/Banner';
import { Screen } from '../../../components/screen/Screen';
import { useAccount } from '../../../hooks/useAccount';
import { useFormSubmission } from '../../../hooks/useFormSubmission';
import { useIdentity } from '../../../hooks/useIdentity';
import { useZodForm } from '../../../hooks/useZodForm';
import { PaymentReferenceField } from '../../Payments/components/PaymentReferenceField';
import { UssdDialRow } from '../../Payments/components/UssdDialRow';
import { SettlementSummaryCard } from './SettlementSummaryCard';
import { SettlementTrips } from './SettlementTrips';

const formSchema = z.object({ reference: paymentReferenceSchema });

export function SettlementPaymentForm({ settlement }: { settlement: Settlement }) {
  const { id: settlementId, amount, driverPhone } = settlement;
  const { t } = useTranslation();
  const { outbox } = useAccount();
  const { profile } = useIdentity();
  const [smsAmount, setSmsAmount] = useState(amount);
  const form = useZodForm(formSchema, { reference: '' });
  const reference = useWatch({ control: form.control, name: 'reference' });
  const { submitForm, errorMessage } = useFormSubmission(form, {
    saveValues: values => outbox.submitCommand('paySettlement', { ...values, settlementId }),
    successMessage: t('earnings.settlementPaid'),
  });
  const ussdCode = buildUssdCode(
    { phone: driverPhone, mobileMoneyCode: null },
    amount,
    profile?.phone ?? null,
  );

  return (
    <Screen
      title={t('earnings.settlement')}
      errorMessage={errorMessage}
      footer={<Button label={t('changes.paySettlement')} onPress={submitForm} />}
    >
      <SettlementSummaryCard settlement={settlement} />
      {ussdCode !== null && settlement.status === 'requested' && (
        <UssdDialRow ussdCode={ussdCode} />
      )}
      <PaymentReferenceField
        method="mobile_money"
        value={reference}
        errorMessage={form.formState.errors.reference?.message}
        onChange={text => {
          setSmsAmount(amount);
          form.setValue('reference', text, {
            shouldDirty: true,
            shouldValidate: form.formState.isSubmitted,
          });
        }}
        onSmsAmount={setSmsAmount}
      />
      {smsAmount !== amount && (
        <Banner
          tone="warning"
          icon="warning-outline"
          message={t('earnings.smsMismatch', { smsAmount, amount })}
        />
      )}
      <SettlementTrips settlement={settlement} />
    </Screen>
  );
}
