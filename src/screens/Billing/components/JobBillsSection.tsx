import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { sumApprovedTotals } from '../../../../domain/billing/approvedPricing';
import type { Quote } from '../../../../domain/billing/quote';
import { AmountRow } from '../../../components/content/AmountRow';
import { Button, type LabelledAction } from '../../../components/controls/Button';
import { Card } from '../../../components/layout/Card';
import { ListCard } from '../../../components/layout/ListCard';
import { useConfirmation } from '../../../components/overlays/ConfirmProvider';
import { useAccount } from '../../../hooks/useAccount';
import type { RunAction } from '../../../hooks/useAction';
import { useFormatters } from '../../../hooks/useFormatters';
import { useJobViewer } from '../../../hooks/useJobViewer';
import type { JobRecords } from '../../../services/jobs/loadJobRecords';
import { BillDraftCard } from './BillDraftCard';
import { EbmReceiptRow } from './EbmReceiptRow';
import { InvoiceDifferences } from './InvoiceDifferences';
import { InvoiceSection } from './InvoiceSection';
import { QuoteSection } from './QuoteSection';
import { VoidInvoiceList } from './VoidInvoiceList';

/** The invoice and the quotes, newest first. Once there is an invoice, the quotes are shown on request. */
export function JobBillsSection({
  records,
  runAction,
}: {
  records: JobRecords;
  runAction: RunAction;
}) {
  const { job, quotes, invoice, invoices, payments, quoteDraft, invoiceDraft } = records;
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { outbox } = useAccount();
  const requestConfirmation = useConfirmation();
  const isOwner = useJobViewer(job) === 'owner';
  const [isExpanded, setIsExpanded] = useState(false);
  const activeQuotes = quotes.filter(quote => quote.status !== 'void').reverse();

  async function confirmWithdrawal(quoteId: string) {
    const isConfirmed = await requestConfirmation({
      title: t('billing.withdrawTitle'),
      message: t('billing.withdrawMessage'),
      confirmLabel: t('changes.withdrawQuote'),
    });
    if (isConfirmed) {
      await runAction(() => outbox.submitCommand('withdrawQuote', { jobId: job.id, quoteId }));
    }
  }

  function getQuoteAction(quote: Quote): LabelledAction | undefined {
    const canWithdraw = isOwner && quote.supplementNumber > 0 && quote.status === 'sent';
    return canWithdraw
      ? { label: t('billing.withdraw'), onPress: () => confirmWithdrawal(quote.id) }
      : undefined;
  }

  return (
    <>
      {isOwner && quoteDraft && job.status === 'requested' && (
        <BillDraftCard kind="quote" draft={quoteDraft} />
      )}
      {isOwner && invoiceDraft && <BillDraftCard kind="invoice" draft={invoiceDraft} />}
      {invoice && (
        <>
          <InvoiceSection invoice={invoice} payments={payments} />
          {isOwner && (
            <ListCard>
              <EbmReceiptRow invoice={invoice} />
            </ListCard>
          )}
          <InvoiceDifferences invoice={invoice} quotes={quotes} />
          <VoidInvoiceList invoices={invoices} />
        </>
      )}
      {invoice && !isExpanded ? (
        <Button
          variant="link"
          icon="chevron-down"
          label={t('billing.showQuotes')}
          onPress={() => setIsExpanded(true)}
        />
      ) : (
        activeQuotes.map(quote => (
          <QuoteSection key={quote.id} quote={quote} action={getQuoteAction(quote)} />
        ))
      )}
      {!invoice && activeQuotes.length > 1 && (
        <Card>
          <AmountRow
            label={t('billing.approvedSoFar')}
            value={formatMoney(sumApprovedTotals(quotes))}
          />
        </Card>
      )}
    </>
  );
}
