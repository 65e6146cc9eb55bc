import { useTranslation } from 'react-i18next';
import type { Quote } from '../../../../domain/billing/quote';
import { ButtonPair } from '../../../components/controls/ButtonPair';
import { useConfirmation } from '../../../components/overlays/ConfirmProvider';
import { useAccount } from '../../../hooks/useAccount';
import type { RunAction } from '../../../hooks/useAction';
import { findRejectedJobEntries } from '../../../services/jobs/rejectedJobEntries';

export function QuoteAnswerButtons({ quote, runAction }: { quote: Quote; runAction: RunAction }) {
  const { t } = useTranslation();
  const { outbox } = useAccount();
  const requestConfirmation = useConfirmation();

  const submitAnswer = (name: 'approveQuote' | 'declineQuote') =>
    runAction(async () => {
      await outbox.submitCommand(name, {
        jobId: quote.jobId,
        quoteId: quote.id,
        revision: quote.revision,
      });
      // This answer supersedes any that was rejected for naming an older revision.
      for (const entry of findRejectedJobEntries(outbox.queue.getEntries(), quote.jobId)) {
        if (entry.input.quoteId === quote.id && Number(entry.input.revision) < quote.revision) {
          await outbox.discardEntry(entry.id);
        }
      }
    });

  async function confirmDecline() {
    if (
      await requestConfirmation({
        title: t('billing.declineTitle'),
        message: t('billing.declineMessage'),
        confirmLabel: t('changes.declineQuote'),
      })
    ) {
      await submitAnswer('declineQuote');
    }
  }

  return (
    <ButtonPair
      secondary={{ label: t('billing.decline'), onPress: confirmDecline }}
      primary={{
        label: t('billing.approveAmount', { amount: quote.total }),
        onPress: () => submitAnswer('approveQuote'),
      }}
    />
  );
}
