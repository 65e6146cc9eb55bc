import { useTranslation } from 'react-i18next';
import type { JobAction } from '../../../../domain/jobs/getNextJobAction';
import type { Job } from '../../../../domain/jobs/job';
import { canTransitionJob } from '../../../../domain/jobs/jobStatus';
import { Button } from '../../../components/controls/Button';
import { useConfirmation } from '../../../components/overlays/ConfirmProvider';
import { useAccount } from '../../../hooks/useAccount';
import type { RunAction } from '../../../hooks/useAction';
import { useJobViewer } from '../../../hooks/useJobViewer';

interface JobSecondaryActionsProps {
  job: Job;
  nextAction: JobAction | null;
  runAction: RunAction;
}

export function JobSecondaryActions({ job, nextAction, runAction }: JobSecondaryActionsProps) {
  const { t } = useTranslation();
  const { outbox } = useAccount();
  const requestConfirmation = useConfirmation();
  const viewer = useJobViewer(job);

  async function confirmCommand(name: 'cancelJob' | 'completeJob') {
    const isConfirmed = await requestConfirmation({
      title: t(`jobs.confirmations.${name}.title`),
      message: t(`jobs.confirmations.${name}.message`),
      confirmLabel: t(`changes.${name}`),
    });
    if (isConfirmed) {
      await runAction(() => outbox.submitCommand(name, { jobId: job.id }));
    }
  }

  if (viewer !== 'mechanic' && canTransitionJob(job.status, 'cancelled')) {
    return (
      <Button
        variant="link"
        label={t('changes.cancelJob')}
        onPress={() => confirmCommand('cancelJob')}
      />
    );
  }
  if (viewer === 'owner' && job.status === 'ready' && nextAction !== 'completeJob') {
    return (
      <Button
        variant="link"
        label={t('jobs.completeUnpaid')}
        onPress={() => confirmCommand('completeJob')}
      />
    );
  }
  return null;
}
