import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { lineItemSchema, type LineItem } from '../../../../domain/billing/pricing';
import { Button } from '../../../components/controls/Button';
import { ButtonPair } from '../../../components/controls/ButtonPair';
import { FormTextField } from '../../../components/forms/FormTextField';
import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import { Sheet } from '../../../components/overlays/Sheet';
import { useFormatters } from '../../../hooks/useFormatters';
import { useNewId } from '../../../hooks/useNewId';
import { useZodForm } from '../../../hooks/useZodForm';
import { moneyField, quantityField } from '../../../utils/formFields';

const formSchema = z.object({
  description: lineItemSchema.shape.description,
  qty: quantityField.pipe(lineItemSchema.shape.qty),
  unitPrice: moneyField.pipe(lineItemSchema.shape.unitPrice),
});

interface LineItemSheetProps {
  kind: LineItem['kind'];
  /** Omitted for a new line. */
  line?: LineItem;
  onSave(line: LineItem): void;
  onRemove(line: LineItem): void;
  onClose(): void;
}

export function LineItemSheet({ kind, line, onSave, onRemove, onClose }: LineItemSheetProps) {
  const { t } = useTranslation();
  const { formatNumber, formatQuantity } = useFormatters();
  const newLineId = useNewId();
  const form = useZodForm(formSchema, {
    description: line?.description ?? '',
    qty: formatQuantity(line?.qty ?? 1),
    unitPrice: line ? formatNumber(line.unitPrice) : '',
  });

  const submitForm = form.handleSubmit(values =>
    onSave({ id: newLineId, kind, partId: null, currency: 'RWF', ...line, ...values }),
  );
  const saveAction = { label: t('billing.saveLine'), onPress: submitForm };

  return (
    <Sheet
      title={t(`billing.kinds.${kind}`)}
      hasUnsavedChanges={form.formState.isDirty}
      onClose={onClose}
      footer={
        line ? (
          <ButtonPair
            secondary={{ label: t('common.remove'), onPress: () => onRemove(line) }}
            primary={saveAction}
          />
        ) : (
          <Button {...saveAction} />
        )
      }
    >
      <FormTextField
        form={form}
        name="description"
        nextName="qty"
        autoFocus={!line}
        label={t('billing.description')}
      />
      <Row align="flex-start">
        <Column flex={2}>
          <FormTextField
            form={form}
            name="qty"
            nextName="unitPrice"
            kind="decimal"
            selectTextOnFocus
            label={t('billing.quantity')}
          />
        </Column>
        <Column flex={3}>
          <FormTextField
            form={form}
            name="unitPrice"
            kind="integer"
            unit={t('common.currency')}
            label={t('billing.unitPrice')}
            onSubmitEditing={submitForm}
          />
        </Column>
      </Row>
    </Sheet>
  );
}
