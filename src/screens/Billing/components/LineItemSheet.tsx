import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { LINE_KINDS, lineItemSchema, type LineItem } from '../../../../domain/billing/pricing';
import { idSchema } from '../../../../domain/records/fieldSchemas';
import { Button } from '../../../components/controls/Button';
import { ButtonPair } from '../../../components/controls/ButtonPair';
import { SegmentedControl } from '../../../components/controls/SegmentedControl';
import { Banner } from '../../../components/feedback/Banner';
import { FormTextField } from '../../../components/forms/FormTextField';
import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import { Sheet } from '../../../components/overlays/Sheet';
import { useFormatters } from '../../../hooks/useFormatters';
import { useZodForm } from '../../../hooks/useZodForm';
import { moneyField, quantityField } from '../../../utils/formFields';
import { PartSuggestions } from '../../Stock/components/PartSuggestions';

const formSchema = z.object({
  kind: lineItemSchema.shape.kind,
  description: lineItemSchema.shape.description,
  partId: idSchema.nullable(),
  qty: quantityField.pipe(lineItemSchema.shape.qty),
  unitPrice: moneyField.pipe(lineItemSchema.shape.unitPrice),
});

/** A new line has no unitPrice yet. */
export type DraftLineItem = Pick<LineItem, 'id' | 'kind'> & Partial<LineItem>;

interface LineItemSheetProps {
  line: DraftLineItem;
  onSave(line: LineItem): void;
  onRemove(): void;
  onClose(): void;
}

export function LineItemSheet({ line, onSave, onRemove, onClose }: LineItemSheetProps) {
  const { t } = useTranslation();
  const { formatNumber, formatQuantity } = useFormatters();
  const isNew = line.unitPrice === undefined;
  const isDescribed = line.description !== undefined;
  const form = useZodForm(formSchema, {
    kind: line.kind,
    description: line.description ?? '',
    partId: line.partId ?? null,
    qty: formatQuantity(line.qty ?? 1),
    unitPrice: line.unitPrice === undefined ? '' : formatNumber(line.unitPrice),
  });

  const [kind, description, partId] = useWatch({
    control: form.control,
    name: ['kind', 'description', 'partId'],
  });

  function selectPart(part: Pick<LineItem, 'partId' | 'description' | 'unitPrice'>) {
    form.setValue('partId', part.partId, { shouldDirty: true });
    form.setValue('description', part.description);
    form.setValue('unitPrice', formatNumber(part.unitPrice));
  }

  function selectKind(nextKind: LineItem['kind']) {
    if (nextKind !== kind) {
      form.setValue('kind', nextKind, { shouldDirty: true });
      form.setValue('partId', null);
    }
  }

  const submitForm = form.handleSubmit(values => onSave({ currency: 'RWF', ...line, ...values }));
  const saveAction = { label: t('billing.saveLine'), onPress: submitForm };

  return (
    <Sheet
      title={t(`billing.kinds.${kind}`)}
      hasUnsavedChanges={form.formState.isDirty}
      onClose={onClose}
      footer={
        isNew ? (
          <Button {...saveAction} />
        ) : (
          <ButtonPair
            secondary={{ label: t('common.remove'), onPress: onRemove }}
            primary={saveAction}
          />
        )
      }
    >
      {isDescribed && (
        <SegmentedControl
          options={LINE_KINDS.map(value => ({ value, label: t(`billing.kinds.${value}`) }))}
          value={kind}
          onChange={selectKind}
        />
      )}
      <FormTextField
        form={form}
        name="description"
        nextName="qty"
        autoFocus={!isDescribed}
        label={t('billing.description')}
      />
      {kind === 'part' && !partId && (
        <PartSuggestions searchText={description} onSelect={selectPart} />
      )}
      {partId && (
        <Banner
          tone="success"
          icon="cube-outline"
          message={t('billing.fromStock')}
          action={{
            label: t('billing.unlinkStock'),
            onPress: () => form.setValue('partId', null, { shouldDirty: true }),
          }}
        />
      )}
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
            autoFocus={isNew && isDescribed}
            unit={t('common.currency')}
            label={t('billing.unitPrice')}
            onSubmitEditing={submitForm}
          />
        </Column>
      </Row>
    </Sheet>
  );
}
