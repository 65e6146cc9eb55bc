import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { JobAction } from '../../../../domain/jobs/getNextJobAction';
import { canTransitionJob, isApprovedOpenStatus } from '../../../../domain/jobs/jobStatus';
import { Button } from '../../../components/controls/Button';
import { ListCard } from '../../../components/layout/ListCard';
import { ListRow } from '../../../components/layout/ListRow';
import { useConfirmation } from '../../../components/overlays/ConfirmProvider';
import { useAccount } from '../../../hooks/useAccount';
import type { RunAction } from '../../../hooks/useAction';
import type { JobDetails } from '../../../hooks/useJobDetails';
import { useJobViewer } from '../../../hooks/useJobViewer';
import { ClaimCodeRow } from '../../Customers/components/ClaimCodeRow';

interface JobSecondaryActionsProps {
  details: JobDetails;
  nextAction: JobAction | null;
  runAction: RunAction;
}

export function JobSecondaryActions({
  details: { job, invoice },
  nextAction,
  runAction,
}: JobSecondaryActionsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { outbox } = useAccount();
  const requestConfirmation = useConfirmation();
  const viewer = useJobViewer(job);
  const { id: jobId, garageVehicleId } = job;
  const canCancel = viewer !== 'mechanic' && canTransitionJob(job.status, 'cancelled');

  async function confirmCancellation() {
    const isConfirmed = await requestConfirmation({
      title: t('jobs.confirmations.cancelJob.title'),
      message: t('jobs.confirmations.cancelJob.message'),
      confirmLabel: t('changes.cancelJob'),
    });
    if (isConfirmed) {
      await runAction(() => outbox.submitCommand('cancelJob', { jobId }));
    }
  }

  return (
    <>
      {viewer === 'owner' && garageVehicleId && (
        <ListCard>
          <ListRow
            icon="person-outline"
            title={t('customers.record')}
            subtitle={t('customers.recordHint')}
            onPress={() => navigation.navigate('CustomerDetail', { garageVehicleId })}
          />
          {!job.customerId && (
            <ClaimCodeRow garageVehicleId={garageVehicleId} businessName={job.businessName} />
          )}
        </ListCard>
      )}
      {viewer === 'customer' && isApprovedOpenStatus(job.status) && !invoice && (
        <Button
          variant="secondary"
          icon="cash-outline"
          label={t('payments.payDeposit')}
          onPress={() => navigation.navigate('JobPayment', { jobId })}
        />
      )}
      {canCancel && (
        <Button variant="link" label={t('changes.cancelJob')} onPress={confirmCancellation} />
      )}
      {viewer === 'owner' && job.status === 'ready' && nextAction !== 'completeJob' && (
        <Button
          variant="link"
          label={t('jobs.completeUnpaid')}
          onPress={() => navigation.navigate('JobCompletion', { jobId })}
        />
      )}
    </>
  );
}
