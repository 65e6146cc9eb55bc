import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { calculateTotals } from '../../../../domain/billing/calculateTotals';
import {
  lineItemSchema,
  STANDARD_TAX_RATE_PCT,
  taxRateSchema,
  type LineItem,
  type Pricing,
} from '../../../../domain/billing/pricing';
import type { Job } from '../../../../domain/jobs/job';
import { LIMITS } from '../../../../domain/limits';
import { Button } from '../../../components/controls/Button';
import { FormTextField } from '../../../components/forms/FormTextField';
import { useToast } from '../../../components/overlays/ToastProvider';
import { Screen } from '../../../components/screen/Screen';
import { useAction } from '../../../hooks/useAction';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIdentity } from '../../../hooks/useIdentity';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import { useZodForm } from '../../../hooks/useZodForm';
import { percentageField } from '../../../utils/formFields';
import { joinDetails } from '../../../utils/joinDetails';
import { LineItemSheet } from './LineItemSheet';
import { LineItemsSection } from './LineItemsSection';
import { TotalsSummary } from './TotalsSummary';

const LINE_KINDS = lineItemSchema.shape.kind.options;

const formSchema = z.object({
  lines: z.array(z.custom<LineItem>()).max(LIMITS.lineCount),
  taxRatePct: percentageField.pipe(taxRateSchema),
});

interface PricingEditorProps {
  title: string;
  job: Job;
  initialPricing: Pricing | null;
  submitLabel: string;
  successMessage: string;
  onSubmit(pricing: z.output<typeof formSchema>): Promise<void>;
}

/** The editor of a quote or an invoice: labour and part lines, a tax rate and live totals. */
export function PricingEditor({
  title,
  job,
  initialPricing,
  submitLabel,
  successMessage,
  onSubmit,
}: PricingEditorProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatQuantity } = useFormatters();
  const { business } = useIdentity();
  const showToast = useToast();
  const { runAction, clearError, errorMessage } = useAction();
  const [editedLine, setEditedLine] = useState<{ kind: LineItem['kind']; line?: LineItem } | null>(
    null,
  );
  const form = useZodForm(formSchema, {
    lines: initialPricing?.lines ?? [],
    taxRatePct: formatQuantity(
      initialPricing?.taxRatePct ?? business?.defaultTaxRatePct ?? STANDARD_TAX_RATE_PCT,
    ),
  });
  const allowExit = useUnsavedChangesGuard(form.formState.isDirty);

  const [lines, taxRateText] = useWatch({ control: form.control, name: ['lines', 'taxRatePct'] });
  const taxRatePct = formSchema.shape.taxRatePct.safeParse(taxRateText).data ?? 0;

  function setLines(nextLines: LineItem[]) {
    form.setValue('lines', nextLines, { shouldDirty: true, shouldValidate: true });
    setEditedLine(null);
    clearError();
  }

  function saveLine(savedLine: LineItem) {
    const isNew = !lines.some(line => line.id === savedLine.id);
    setLines(
      isNew
        ? [...lines, savedLine]
        : lines.map(line => (line.id === savedLine.id ? savedLine : line)),
    );
  }

  const submitForm = form.handleSubmit(pricing =>
    runAction(async () => {
      await onSubmit(pricing);
      showToast(successMessage);
      allowExit();
      navigation.goBack();
    }),
  );

  return (
    <Screen
      title={title}
      subtitle={joinDetails(job.plate, job.vehicleName)}
      errorMessage={
        form.formState.errors.lines
          ? t('billing.tooManyLines', { maximum: LIMITS.lineCount })
          : errorMessage
      }
      footer={
        <>
          <TotalsSummary totals={calculateTotals({ lines, taxRatePct })} taxRatePct={taxRatePct} />
          <Button icon="send" label={submitLabel} onPress={submitForm} />
        </>
      }
    >
      {LINE_KINDS.map(kind => (
        <LineItemsSection
          key={kind}
          kind={kind}
          lines={lines.filter(line => line.kind === kind)}
          onAdd={() => setEditedLine({ kind })}
          onEdit={line => setEditedLine({ kind, line })}
          onChange={saveLine}
        />
      ))}
      <FormTextField
        form={form}
        name="taxRatePct"
        kind="decimal"
        unit="%"
        label={t('billing.taxRate')}
      />
      {editedLine && (
        <LineItemSheet
          {...editedLine}
          onSave={saveLine}
          onRemove={removedLine => setLines(lines.filter(line => line.id !== removedLine.id))}
          onClose={() => setEditedLine(null)}
        />
      )}
    </Screen>
  );
}
