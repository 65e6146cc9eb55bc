import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { amountSchema } from '../../../../domain/records/fieldSchemas';
import { partDetailsSchema, skuSchema, stockQtySchema } from '../../../../domain/stock/part';
import type { PartWithCost } from '../../../../domain/stock/planPartImport';
import { useAccount } from '../../../hooks/useAccount';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIdentity } from '../../../hooks/useIdentity';
import { useZodForm } from '../../../hooks/useZodForm';
import { createId } from '../../../utils/createId';
import { allowBlank, integerField, moneyField } from '../../../utils/formFields';
import { pickChangedFields } from '../../../utils/pickChangedFields';

const GENERATED_SKU_LENGTH = 6;

const stockQtyField = allowBlank(integerField.pipe(stockQtySchema)).transform(qty => qty ?? 0);

const formSchema = partDetailsSchema.extend({
  sku: allowBlank(skuSchema),
  price: moneyField.pipe(amountSchema),
  cost: allowBlank(moneyField.pipe(amountSchema)),
  qty: stockQtyField,
  reorderLevel: stockQtyField,
});

export type PartForm = UseFormReturn<
  z.input<typeof formSchema>,
  unknown,
  z.output<typeof formSchema>
>;

function generateSku(): string {
  return `P-${createId().slice(0, GENERATED_SKU_LENGTH).toUpperCase()}`;
}

/** part is omitted for a new part. */
export function usePartForm(businessId: string, part?: PartWithCost) {
  const { formatNumber } = useFormatters();
  const { outbox } = useAccount();
  const { role } = useIdentity();
  // Edits are measured against the values that the form opened with, not against later updates.
  const [initialPart] = useState(part);
  const form = useZodForm(formSchema, {
    name: part?.name ?? '',
    sku: part?.sku ?? '',
    brand: part?.brand ?? '',
    category: part?.category ?? 'other',
    fitment: part?.fitment ?? '',
    condition: part?.condition ?? 'new',
    photoId: part?.photoId ?? null,
    price: part ? formatNumber(part.price) : '',
    cost: part && part.cost !== null ? formatNumber(part.cost) : '',
    qty: '',
    reorderLevel: part ? formatNumber(part.reorderLevel) : '',
    isListed: part?.isListed ?? role === 'retailer',
  });

  async function savePart({ sku, qty, ...details }: z.output<typeof formSchema>): Promise<void> {
    if (!initialPart) {
      return outbox.submitCommand('createPart', {
        ...details,
        businessId,
        qty,
        sku: sku ?? generateSku(),
      });
    }
    const partId = initialPart.id;
    if (sku !== initialPart.sku) {
      await outbox.submitCommand('changePartSku', { partId, sku: sku ?? generateSku() });
    }
    return outbox.submitCommand('updatePart', {
      ...pickChangedFields(details, initialPart),
      partId,
    });
  }

  return { form, savePart };
}
