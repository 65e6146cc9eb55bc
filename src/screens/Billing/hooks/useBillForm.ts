import { useMemo } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { sumLineTotals } from '../../../../domain/billing/calculateTotals';
import { ebmReceiptNumberSchema } from '../../../../domain/billing/invoice';
import {
  pricingSchema,
  STANDARD_TAX_RATE_PCT,
  taxRateSchema,
  type LineItem,
  type Pricing,
} from '../../../../domain/billing/pricing';
import { LIMITS } from '../../../../domain/limits';
import { amountSchema, noteSchema, timestampSchema } from '../../../../domain/records/fieldSchemas';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIdentity } from '../../../hooks/useIdentity';
import { useZodForm } from '../../../hooks/useZodForm';
import { allowBlank, moneyField, percentageField } from '../../../utils/formFields';
import { tinField } from '../../Business/digitFields';

export type BillKind = 'quote' | 'supplement' | 'invoice' | 'reissue';

function createFormSchema(kind: BillKind) {
  return z.object({
    lines: z.array(z.custom<LineItem>()).max(LIMITS.lineCount),
    taxRatePct: percentageField.pipe(taxRateSchema),
    taxMode: pricingSchema.shape.taxMode.unwrap(),
    discount: allowBlank(moneyField.pipe(amountSchema)).transform(amount => amount ?? 0),
    promisedAt: timestampSchema.nullable(),
    customerTin: tinField,
    ebmReceiptNumber: allowBlank(ebmReceiptNumberSchema),
    voidReason: noteSchema.min(kind === 'reissue' ? 1 : 0),
  });
}

type FormSchema = ReturnType<typeof createFormSchema>;
export type BillValues = z.output<FormSchema>;
export type InitialBillValues = Partial<Omit<BillValues, 'voidReason'>>;
export type BillForm = UseFormReturn<z.input<FormSchema>, unknown, BillValues>;

/** pricing is what is typed so far; an invalid rate or discount counts as 0 in it. */
export function useBillForm(
  kind: BillKind,
  initialValues: InitialBillValues,
): { form: BillForm; pricing: Pricing } {
  const { formatNumber, formatQuantity } = useFormatters();
  const { business } = useIdentity();
  const schema = useMemo(() => createFormSchema(kind), [kind]);
  const form = useZodForm(schema, {
    lines: initialValues.lines ?? [],
    taxRatePct: formatQuantity(
      initialValues.taxRatePct ?? business?.defaultTaxRatePct ?? STANDARD_TAX_RATE_PCT,
    ),
    taxMode: initialValues.taxMode ?? 'added',
    discount: initialValues.discount ? formatNumber(initialValues.discount) : '',
    promisedAt: initialValues.promisedAt ?? null,
    customerTin: initialValues.customerTin ?? '',
    ebmReceiptNumber: initialValues.ebmReceiptNumber ?? '',
    voidReason: '',
  });
  const [lines, taxMode, taxRateText, discountText] = useWatch({
    control: form.control,
    name: ['lines', 'taxMode', 'taxRatePct', 'discount'],
  });

  const taxRatePct = schema.shape.taxRatePct.safeParse(taxRateText).data ?? 0;
  const discount = Math.min(
    schema.shape.discount.safeParse(discountText).data ?? 0,
    sumLineTotals(lines),
  );
  return { form, pricing: { lines, taxMode, taxRatePct, discount } };
}
