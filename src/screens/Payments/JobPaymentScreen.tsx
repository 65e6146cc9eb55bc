import { useTranslation } from 'react-i18next';
import { QueryScreen } from '../../components/screen/QueryScreen';
import { useAccount } from '../../hooks/useAccount';
import { useFormatters } from '../../hooks/useFormatters';
import { useJobDetails, type JobDetails } from '../../hooks/useJobDetails';
import { useJobViewer } from '../../hooks/useJobViewer';
import type { RouteProps } from '../../navigation/routes';
import { joinDetails } from '../../utils/joinDetails';
import { PaymentForm } from './components/PaymentForm';

function JobPayment({ details: { job, quote, invoice, payments } }: { details: JobDetails }) {
  const { formatReference } = useFormatters();
  const { outbox } = useAccount();
  const isPayee = useJobViewer(job) === 'owner';

  return (
    <PaymentForm
      subtitle={joinDetails(
        invoice && formatReference('INV', invoice),
        isPayee ? job.customerName : job.businessName,
      )}
      payee={{ phone: job.businessPhone, mobileMoneyCode: null }}
      total={(invoice ?? quote)?.total ?? 0}
      payments={payments}
      isSettled={invoice?.status === 'paid'}
      isPayee={isPayee}
      onSubmit={payment => outbox.submitCommand('recordJobPayment', { ...payment, jobId: job.id })}
    />
  );
}

export function JobPaymentScreen({ route }: RouteProps<'JobPayment'>) {
  const { t } = useTranslation();
  const query = useJobDetails(route.params.jobId);
  return (
    <QueryScreen title={t('payments.pay')} query={query}>
      {details => <JobPayment details={details} />}
    </QueryScreen>
  );
}
