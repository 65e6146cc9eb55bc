import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { amountSchema } from '../../../../domain/records/fieldSchemas';
import { saleLineSchema, type SaleLine } from '../../../../domain/stock/counterSale';
import { ButtonPair } from '../../../components/controls/ButtonPair';
import { FormTextField } from '../../../components/forms/FormTextField';
import { Sheet } from '../../../components/overlays/Sheet';
import { useFormatters } from '../../../hooks/useFormatters';
import { useZodForm } from '../../../hooks/useZodForm';
import { integerField, moneyField } from '../../../utils/formFields';

const formSchema = z.object({
  qty: integerField.pipe(saleLineSchema.shape.qty),
  unitPrice: moneyField.pipe(amountSchema),
});

interface SaleLineSheetProps {
  line: SaleLine;
  canEditPrice: boolean;
  /** qty is 0 when the user removes the line. */
  onSave(changes: Pick<SaleLine, 'qty' | 'unitPrice'>): void;
  onClose(): void;
}

export function SaleLineSheet({ line, canEditPrice, onSave, onClose }: SaleLineSheetProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const form = useZodForm(formSchema, {
    qty: formatNumber(line.qty),
    unitPrice: formatNumber(line.unitPrice),
  });

  return (
    <Sheet
      title={line.name}
      hasUnsavedChanges={form.formState.isDirty}
      onClose={onClose}
      footer={
        <ButtonPair
          secondary={{
            label: t('common.remove'),
            onPress: () => onSave({ qty: 0, unitPrice: line.unitPrice }),
          }}
          primary={{ label: t('common.save'), onPress: form.handleSubmit(onSave) }}
        />
      }
    >
      <FormTextField
        form={form}
        name="qty"
        kind="integer"
        autoFocus
        selectTextOnFocus
        label={t('stock.fields.qty')}
      />
      {canEditPrice && (
        <FormTextField
          form={form}
          name="unitPrice"
          kind="integer"
          selectTextOnFocus
          unit={t('common.currency')}
          label={t('billing.unitPrice')}
        />
      )}
    </Sheet>
  );
}
