import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { calculateTotals } from '../../../../domain/billing/calculateTotals';
import type { LineItem } from '../../../../domain/billing/pricing';
import {
  findUnquotedFailedItems,
  isUnpricedInspectionLine,
} from '../../../../domain/inspections/failedItemLines';
import { LIMITS } from '../../../../domain/limits';
import { Button } from '../../../components/controls/Button';
import { FormTextField } from '../../../components/forms/FormTextField';
import { useConfirmation } from '../../../components/overlays/ConfirmProvider';
import { useToast } from '../../../components/overlays/ToastProvider';
import { Screen } from '../../../components/screen/Screen';
import { useAction } from '../../../hooks/useAction';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import type { JobRecords } from '../../../services/jobs/loadJobRecords';
import { joinDetails } from '../../../utils/joinDetails';
import {
  useBillForm,
  type BillKind,
  type BillValues,
  type InitialBillValues,
} from '../hooks/useBillForm';
import { BillTermsFields } from './BillTermsFields';
import { FailedItemBanners } from './FailedItemBanners';
import { InvoiceDifferences } from './InvoiceDifferences';
import { LineItemsEditor } from './LineItemsEditor';
import { SavedServiceChips } from './SavedServiceChips';
import { TotalsSummary } from './TotalsSummary';

interface PricingEditorProps {
  kind: BillKind;
  records: JobRecords;
  initialValues: InitialBillValues;
  onSubmit(values: BillValues): Promise<void>;
}

const TEXT_KEYS = {
  quote: {
    title: 'billing.quote',
    submit: 'billing.sendToCustomer',
    success: 'billing.quoteSaved',
  },
  supplement: {
    title: 'jobs.shortcuts.quoteExtraWork',
    submit: 'billing.sendToCustomer',
    success: 'billing.quoteSaved',
  },
  invoice: {
    title: 'billing.invoice',
    submit: 'changes.sendInvoice',
    success: 'billing.invoiceSaved',
  },
  reissue: {
    title: 'billing.newInvoice',
    submit: 'changes.reissueInvoice',
    success: 'billing.invoiceSaved',
  },
} as const;

/** The editor of a quote or an invoice: lines, terms and live totals. */
export function PricingEditor({
  kind,
  records: { job, quotes, inspection },
  initialValues,
  onSubmit,
}: PricingEditorProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const requestConfirmation = useConfirmation();
  const { runAction, clearError, errorMessage } = useAction();
  const { form, pricing } = useBillForm(kind, initialValues);
  const allowExit = useUnsavedChangesGuard(form.formState.isDirty);
  const { lines } = pricing;
  const isQuote = kind === 'quote' || kind === 'supplement';

  function setLines(nextLines: LineItem[]) {
    form.setValue('lines', nextLines, { shouldDirty: true, shouldValidate: true });
    clearError();
  }
  const addLines = (newLines: LineItem[]) => setLines([...lines, ...newLines]);

  async function confirmUnpricedLines(): Promise<boolean> {
    const descriptions = lines.filter(isUnpricedInspectionLine).map(line => line.description);
    if (!isQuote || descriptions.length === 0) {
      return true;
    }
    return requestConfirmation({
      title: t('billing.unpricedTitle'),
      message: t('billing.unpricedMessage', { descriptions: descriptions.join(', ') }),
      confirmLabel: t('billing.sendAnyway'),
      cancelLabel: t('common.keepEditing'),
    });
  }

  const submitForm = form.handleSubmit(values =>
    runAction(async () => {
      if (await confirmUnpricedLines()) {
        await onSubmit(values);
        showToast(t(TEXT_KEYS[kind].success));
        allowExit();
        navigation.goBack();
      }
    }),
  );

  return (
    <Screen
      title={t(TEXT_KEYS[kind].title)}
      subtitle={joinDetails(job.plate, job.vehicleName)}
      errorMessage={
        form.formState.errors.lines
          ? t('billing.tooManyLines', { maximum: LIMITS.lineCount })
          : errorMessage
      }
      footer={
        <>
          <TotalsSummary
            totals={calculateTotals(pricing)}
            taxRatePct={pricing.taxRatePct}
            taxMode={pricing.taxMode}
          />
          <Button icon="send" label={t(TEXT_KEYS[kind].submit)} onPress={submitForm} />
        </>
      }
    >
      {kind === 'reissue' && (
        <FormTextField
          form={form}
          name="voidReason"
          label={t('billing.voidReason')}
          hint={t('billing.reissueHint')}
        />
      )}
      {isQuote && inspection && (
        <FailedItemBanners
          items={findUnquotedFailedItems(inspection.items, [...job.workLines, ...lines])}
          onAdd={addLines}
        />
      )}
      <SavedServiceChips businessId={job.businessId} onAdd={addLines} />
      <LineItemsEditor lines={lines} onChange={setLines} />
      <BillTermsFields form={form} kind={kind} />
      {!isQuote && <InvoiceDifferences invoice={pricing} quotes={quotes} />}
      {isQuote && lines.length > 0 && (
        <Button
          variant="link"
          icon="bookmark-outline"
          label={t('billing.saveAsService')}
          onPress={() => navigation.navigate('SavedServiceEditor', { lines })}
        />
      )}
    </Screen>
  );
}
