import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { pricingSchema } from '../../../domain/billing/pricing';
import { isApprovedOpenStatus } from '../../../domain/jobs/jobStatus';
import { QueryScreen } from '../../components/screen/QueryScreen';
import { useAccount } from '../../hooks/useAccount';
import { useJobDetails } from '../../hooks/useJobDetails';
import { useNewId } from '../../hooks/useNewId';
import type { RouteProps } from '../../navigation/routes';
import type { JobRecords } from '../../services/jobs/loadJobRecords';
import { PricingEditor } from './components/PricingEditor';
import type { BillValues } from './hooks/useBillForm';

function QuoteEditor({ records }: { records: JobRecords }) {
  const { outbox } = useAccount();
  const [newQuoteId, newDraftId] = [useNewId(), useNewId()];
  // Fixed on opening: an approval that arrives meanwhile must reject the revision, not turn it into extra work.
  const [{ job, quote, quoteDraft }] = useState(records);
  const isSupplement = isApprovedOpenStatus(job.status);
  const revisedQuote = quote?.status === 'accepted' ? null : quote;

  function submitQuote({ promisedAt, ...values }: BillValues) {
    const input = {
      ...pricingSchema.parse(values),
      jobId: job.id,
      quoteId: revisedQuote?.id ?? newQuoteId,
    };
    return isSupplement
      ? outbox.submitCommand('sendSupplementaryQuote', input)
      : outbox.submitCommand(
          'sendQuote',
          promisedAt === job.promisedAt ? input : { ...input, promisedAt },
        );
  }

  function saveDraft({ promisedAt, ...values }: BillValues) {
    const input = { ...pricingSchema.parse(values), jobId: job.id, quoteId: newDraftId };
    return outbox.submitCommand('saveQuoteDraft', { ...input, promisedAt });
  }

  return (
    <PricingEditor
      kind={isSupplement ? 'supplement' : 'quote'}
      records={records}
      initialValues={{
        taxRatePct: quote?.taxRatePct,
        taxMode: quote?.taxMode,
        promisedAt: job.promisedAt,
        ...(revisedQuote ? pricingSchema.parse(revisedQuote) : quoteDraft),
      }}
      onSubmit={submitQuote}
      onSaveDraft={job.status === 'requested' ? saveDraft : undefined}
    />
  );
}

export function QuoteEditorScreen({ route }: RouteProps<'QuoteEditor'>) {
  const { t } = useTranslation();
  const query = useJobDetails(route.params.jobId);
  return (
    <QueryScreen title={t('billing.quote')} query={query}>
      {records => <QuoteEditor records={records} />}
    </QueryScreen>
  );
}
