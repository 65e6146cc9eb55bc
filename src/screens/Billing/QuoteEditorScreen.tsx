import { useTranslation } from 'react-i18next';
import { QueryScreen } from '../../components/screen/QueryScreen';
import { useAccount } from '../../hooks/useAccount';
import { useJobDetails } from '../../hooks/useJobDetails';
import { useNewId } from '../../hooks/useNewId';
import type { RouteProps } from '../../navigation/routes';
import { PricingEditor } from './components/PricingEditor';

export function QuoteEditorScreen({ route }: RouteProps<'QuoteEditor'>) {
  const { jobId } = route.params;
  const { t } = useTranslation();
  const { outbox } = useAccount();
  const query = useJobDetails(jobId);
  const quoteId = useNewId();

  return (
    <QueryScreen title={t('billing.quote')} query={query}>
      {({ job, quote }) => (
        <PricingEditor
          title={t('billing.quote')}
          job={job}
          initialPricing={quote}
          submitLabel={t('billing.sendToCustomer')}
          successMessage={t('billing.quoteSaved')}
          onSubmit={pricing => outbox.submitCommand('sendQuote', { ...pricing, jobId, quoteId })}
        />
      )}
    </QueryScreen>
  );
}
