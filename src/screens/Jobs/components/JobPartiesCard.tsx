import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Job } from '../../../../domain/jobs/job';
import { isOpenJobStatus } from '../../../../domain/jobs/jobStatus';
import { SwitchRow } from '../../../components/controls/SwitchRow';
import { ListCard } from '../../../components/layout/ListCard';
import { ListRow } from '../../../components/layout/ListRow';
import { useAccount } from '../../../hooks/useAccount';
import type { RunAction } from '../../../hooks/useAction';
import { useJobViewer } from '../../../hooks/useJobViewer';
import { ContactRow } from '../../Customers/components/ContactRow';
import { AssignMechanicSheet } from './AssignMechanicSheet';

export function JobPartiesCard({ job, runAction }: { job: Job; runAction: RunAction }) {
  const { t } = useTranslation();
  const { outbox } = useAccount();
  const [isAssigning, setIsAssigning] = useState(false);
  const viewer = useJobViewer(job);
  const canAssign = viewer === 'owner' && isOpenJobStatus(job.status);
  const canWaitForParts =
    viewer !== 'customer' && isOpenJobStatus(job.status) && job.status !== 'ready';

  return (
    <>
      <ListCard>
        {viewer === 'customer' ? (
          <ContactRow name={job.businessName} phone={job.businessPhone} />
        ) : (
          <ContactRow name={job.customerName} phone={job.customerPhone} />
        )}
        {(canAssign || job.mechanicName) && (
          <ListRow
            icon="construct-outline"
            title={job.mechanicName ?? t('changes.assignMechanic')}
            subtitle={job.mechanicName && t('account.roles.mechanic')}
            onPress={canAssign ? () => setIsAssigning(true) : undefined}
          />
        )}
        {canWaitForParts && (
          <SwitchRow
            icon="cube-outline"
            title={t('jobs.waitingForParts')}
            isOn={job.isWaitingForParts}
            onChange={isWaitingForParts =>
              runAction(() =>
                outbox.submitCommand('setWaitingForParts', { jobId: job.id, isWaitingForParts }),
              )
            }
          />
        )}
      </ListCard>
      {isAssigning && <AssignMechanicSheet job={job} onClose={() => setIsAssigning(false)} />}
    </>
  );
}
