import { useTranslation } from 'react-i18next';
import { findExpectedTotal } from '../../../domain/billing/approvedPricing';
import { getJobPayee } from '../../../domain/jobs/getJobPayee';
import { QueryScreen } from '../../components/screen/QueryScreen';
import { useAccount } from '../../hooks/useAccount';
import { useFormatters } from '../../hooks/useFormatters';
import { useIdentity } from '../../hooks/useIdentity';
import { useJobDetails } from '../../hooks/useJobDetails';
import { useJobViewer } from '../../hooks/useJobViewer';
import type { RouteProps } from '../../navigation/routes';
import type { JobRecords } from '../../services/jobs/loadJobRecords';
import { joinDetails } from '../../utils/joinDetails';
import { PaymentForm } from './components/PaymentForm';

function JobPayment({ records: { job, quotes, invoice, payments } }: { records: JobRecords }) {
  const { formatReference } = useFormatters();
  const { outbox } = useAccount();
  const { business } = useIdentity();
  const isPayee = useJobViewer(job) === 'owner';
  // The garage's own record includes profile changes that are still in the Outbox.
  const payee = business?.id === job.businessId ? business : getJobPayee(job);

  return (
    <PaymentForm
      subtitle={joinDetails(
        invoice && formatReference('INV', invoice),
        isPayee ? job.customerName : job.businessName,
      )}
      payee={payee}
      payerPhone={job.customerPhone}
      total={findExpectedTotal(invoice, quotes)}
      payments={payments}
      isSettled={invoice?.status === 'paid'}
      isPayee={isPayee}
      isDeposit={!invoice}
      onSubmit={payment => outbox.submitCommand('recordJobPayment', { ...payment, jobId: job.id })}
    />
  );
}

export function JobPaymentScreen({ route }: RouteProps<'JobPayment'>) {
  const { t } = useTranslation();
  const query = useJobDetails(route.params.jobId);
  return (
    <QueryScreen title={t('payments.pay')} query={query}>
      {records => <JobPayment records={records} />}
    </QueryScreen>
  );
}
