import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { stockQtySchema, type Part } from '../../../../domain/stock/part';
import { Button } from '../../../components/controls/Button';
import { ChipRow } from '../../../components/controls/ChipRow';
import { FormTextField } from '../../../components/forms/FormTextField';
import { Sheet } from '../../../components/overlays/Sheet';
import { useToast } from '../../../components/overlays/ToastProvider';
import { useAccount } from '../../../hooks/useAccount';
import { useAction } from '../../../hooks/useAction';
import { useIdentity } from '../../../hooks/useIdentity';
import { useZodForm } from '../../../hooks/useZodForm';
import { integerField } from '../../../utils/formFields';

const RELATIVE_ADJUSTMENTS = {
  received: { reason: 'received', sign: 1 },
  used: { reason: 'used', sign: -1 },
  customerReturn: { reason: 'returned', sign: 1 },
  supplierReturn: { reason: 'returned', sign: -1 },
} as const;

const ADJUSTMENT_KINDS = [
  'received',
  'counted',
  'used',
  'customerReturn',
  'supplierReturn',
] as const;
export type AdjustmentKind = (typeof ADJUSTMENT_KINDS)[number];

function createFormSchema(kind: AdjustmentKind) {
  return z.object({ qty: integerField.pipe(stockQtySchema.min(kind === 'counted' ? 0 : 1)) });
}

interface StockAdjustmentSheetProps {
  part: Part;
  initialKind: AdjustmentKind;
  initialQty?: number;
  onClose(): void;
}

export function StockAdjustmentSheet({
  part,
  initialKind,
  initialQty,
  onClose,
}: StockAdjustmentSheetProps) {
  const { t } = useTranslation();
  const { outbox } = useAccount();
  const { role } = useIdentity();
  const showToast = useToast();
  const { runAction, errorMessage } = useAction();
  const [kind, setKind] = useState(initialKind);
  const form = useZodForm(createFormSchema(kind), { qty: String(initialQty ?? '') });

  function submitAdjustment(qty: number): Promise<void> {
    if (kind === 'counted') {
      return outbox.submitCommand('countStock', {
        partId: part.id,
        countedQty: qty,
        expectedQty: part.qty,
      });
    }
    const { reason, sign } = RELATIVE_ADJUSTMENTS[kind];
    return outbox.submitCommand('adjustStock', { partId: part.id, reason, delta: sign * qty });
  }

  const submitForm = form.handleSubmit(({ qty }) =>
    runAction(async () => {
      await submitAdjustment(qty);
      showToast(t('stock.updatedToast'));
      onClose();
    }),
  );

  return (
    <Sheet
      title={part.name}
      errorMessage={errorMessage}
      hasUnsavedChanges={form.formState.isDirty}
      onClose={onClose}
      footer={<Button label={t('stock.updateStock')} onPress={submitForm} />}
    >
      {role !== 'mechanic' && (
        <ChipRow<AdjustmentKind>
          options={ADJUSTMENT_KINDS.map(value => ({
            value,
            label: t(`stock.adjustments.${value}`),
          }))}
          value={kind}
          onChange={setKind}
        />
      )}
      <FormTextField
        form={form}
        name="qty"
        kind="integer"
        autoFocus
        selectTextOnFocus
        label={t(`stock.adjustmentLabels.${kind}`)}
        hint={t('stock.qtyInStock', { qty: part.qty })}
      />
    </Sheet>
  );
}
