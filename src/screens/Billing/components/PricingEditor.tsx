import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { calculateTotals } from '../../../../domain/billing/calculateTotals';
import type { LineItem } from '../../../../domain/billing/pricing';
import { findUnquotedFailedItems } from '../../../../domain/inspections/failedItemLines';
import { LIMITS } from '../../../../domain/limits';
import { AmountRow } from '../../../components/content/AmountRow';
import { Button } from '../../../components/controls/Button';
import { ButtonPair } from '../../../components/controls/ButtonPair';
import { FormTextField } from '../../../components/forms/FormTextField';
import { SectionTitle } from '../../../components/layout/SectionTitle';
import { Screen } from '../../../components/screen/Screen';
import { useFormatters } from '../../../hooks/useFormatters';
import { useFormSubmission } from '../../../hooks/useFormSubmission';
import type { JobRecords } from '../../../services/jobs/loadJobRecords';
import { joinDetails } from '../../../utils/joinDetails';
import {
  useBillForm,
  type BillKind,
  type BillValues,
  type InitialBillValues,
} from '../hooks/useBillForm';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible';
import { BillTermsFields } from './BillTermsFields';
import { InvoiceDifferences } from './InvoiceDifferences';
import { LineItemsEditor } from './LineItemsEditor';
import { SavedServiceChips } from './SavedServiceChips';
import { TotalsSummary } from './TotalsSummary';

interface PricingEditorProps {
  kind: BillKind;
  records: JobRecords;
  initialValues: InitialBillValues;
  onSubmit(values: BillValues): Promise<void>;
  /** Omitted for a change to a bill that has been sent. */
  onSaveDraft?(values: BillValues): Promise<void>;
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
  onSaveDraft,
}: PricingEditorProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useFormatters();
  const { form, pricing } = useBillForm(kind, initialValues);
  const { submitForm, createSubmitHandler, errorMessage } = useFormSubmission(form, {
    saveValues: onSubmit,
    successMessage: t(TEXT_KEYS[kind].success),
  });
  const isKeyboardVisible = useIsKeyboardVisible();
  const { lines } = pricing;
  const totals = calculateTotals(pricing);
  const isQuote = kind === 'quote' || kind === 'supplement';
  const failedItems =
    isQuote && inspection
      ? findUnquotedFailedItems(inspection.items, [...job.workLines, ...lines])
      : [];

  function setLines(nextLines: LineItem[]) {
    form.setValue('lines', nextLines, { shouldDirty: true, shouldValidate: true });
  }
  const addLines = (newLines: LineItem[]) => setLines([...lines, ...newLines]);
  const sendAction = { label: t(TEXT_KEYS[kind].submit), onPress: submitForm };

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
          {isKeyboardVisible ? (
            <AmountRow isTotal label={t('billing.total')} value={formatMoney(totals.total)} />
          ) : (
            <TotalsSummary
              totals={totals}
              taxRatePct={pricing.taxRatePct}
              taxMode={pricing.taxMode}
            />
          )}
          {onSaveDraft ? (
            <ButtonPair
              secondary={{
                label: t('billing.drafts.save'),
                onPress: createSubmitHandler(onSaveDraft, t('billing.drafts.saved')),
              }}
              primary={sendAction}
            />
          ) : (
            <Button icon="send" {...sendAction} />
          )}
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
      <SavedServiceChips businessId={job.businessId} onAdd={addLines} />
      <LineItemsEditor lines={lines} failedItems={failedItems} onChange={setLines} />
      <SectionTitle title={t('billing.terms')} />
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
