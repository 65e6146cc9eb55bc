import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { paymentInputSchema } from '../../../../domain/payments/createPayment';
import { paymentReferenceSchema } from '../../../../domain/payments/payment';
import { useFormatters } from '../../../hooks/useFormatters';
import { useZodForm } from '../../../hooks/useZodForm';
import { allowBlank, moneyField } from '../../../utils/formFields';

export const paymentAmountField = moneyField.pipe(paymentInputSchema.shape.amount);

/** Each method validates only the fields that it shows. */
function createFormSchema(t: TFunction, isPayee: boolean) {
  const hiddenField = z.string().transform(() => null);
  const cashSchema = z.object({
    method: z.literal('cash'),
    amount: paymentAmountField,
    reference: hiddenField,
    tenderedAmount: allowBlank(paymentAmountField),
  });
  const referencedSchema = z.object({
    method: z.enum(['mobile_money', 'card']),
    amount: paymentAmountField,
    reference: isPayee ? paymentReferenceSchema : allowBlank(paymentReferenceSchema),
    tenderedAmount: hiddenField,
  });

  return z
    .discriminatedUnion('method', [cashSchema, referencedSchema])
    .refine(({ amount, tenderedAmount }) => tenderedAmount === null || tenderedAmount >= amount, {
      path: ['tenderedAmount'],
      message: t('payments.tenderedTooSmall'),
    });
}

export function usePaymentForm(isPayee: boolean, initialAmount: number | null) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const schema = useMemo(() => createFormSchema(t, isPayee), [t, isPayee]);

  return useZodForm(schema, {
    method: isPayee ? 'cash' : 'mobile_money',
    amount: initialAmount === null ? '' : formatNumber(initialAmount),
    reference: '',
    tenderedAmount: '',
  });
}
