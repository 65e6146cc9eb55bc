import { useTranslation } from 'react-i18next';
import { QueryScreen } from '../../components/screen/QueryScreen';
import { useAccount } from '../../hooks/useAccount';
import { useJobDetails } from '../../hooks/useJobDetails';
import { useNewId } from '../../hooks/useNewId';
import type { RouteProps } from '../../navigation/routes';
import { PricingEditor } from './components/PricingEditor';

export function InvoiceEditorScreen({ route }: RouteProps<'InvoiceEditor'>) {
  const { jobId } = route.params;
  const { t } = useTranslation();
  const { outbox } = useAccount();
  const query = useJobDetails(jobId);
  const invoiceId = useNewId();

  return (
    <QueryScreen title={t('billing.invoice')} query={query}>
      {({ job, quote }) => (
        <PricingEditor
          title={t('billing.invoice')}
          job={job}
          initialPricing={quote}
          submitLabel={t('changes.sendInvoice')}
          successMessage={t('billing.invoiceSaved')}
          onSubmit={pricing =>
            outbox.submitCommand('sendInvoice', { ...pricing, jobId, invoiceId })
          }
        />
      )}
    </QueryScreen>
  );
}
