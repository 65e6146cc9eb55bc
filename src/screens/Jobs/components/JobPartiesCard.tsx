import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Job } from '../../../../domain/jobs/job';
import { isOpenJobStatus } from '../../../../domain/jobs/jobStatus';
import { PlateBadge } from '../../../components/content/PlateBadge';
import { SwitchRow } from '../../../components/controls/SwitchRow';
import { ListCard } from '../../../components/layout/ListCard';
import { ListRow } from '../../../components/layout/ListRow';
import { VEHICLE_ICONS } from '../../../constants/icons';
import { useAccount } from '../../../hooks/useAccount';
import type { RunAction } from '../../../hooks/useAction';
import { useFormatters } from '../../../hooks/useFormatters';
import { useJobViewer } from '../../../hooks/useJobViewer';
import { joinDetails } from '../../../utils/joinDetails';
import { ContactRow } from '../../Customers/components/ContactRow';
import { InspectionRow } from '../../Inspections/components/InspectionRow';
import { AssignMechanicSheet } from './AssignMechanicSheet';

export function JobPartiesCard({ job, runAction }: { job: Job; runAction: RunAction }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const { outbox } = useAccount();
  const [isAssigning, setIsAssigning] = useState(false);
  const viewer = useJobViewer(job);
  const canAssign = viewer === 'owner' && isOpenJobStatus(job.status);
  const canWaitForParts =
    viewer !== 'customer' && isOpenJobStatus(job.status) && job.status !== 'ready';
  const mechanicText = job.mechanicName
    ? t('jobs.mechanicName', { name: job.mechanicName })
    : t('jobs.noMechanic');

  return (
    <>
      <ListCard>
        <ListRow
          icon={VEHICLE_ICONS[job.vehicleType]}
          title={job.vehicleName}
          subtitle={
            canAssign
              ? joinDetails(job.odometerKm !== null && formatDistance(job.odometerKm))
              : mechanicText
          }
          trailing={<PlateBadge plate={job.plate} />}
        />
        {viewer === 'customer' ? (
          <ContactRow name={job.businessName} phone={job.businessPhone} />
        ) : (
          <ContactRow name={job.customerName} phone={job.customerPhone} />
        )}
        {(job.inspectionSummary || (viewer !== 'customer' && job.status !== 'cancelled')) && (
          <InspectionRow job={job} />
        )}
        {canAssign && (
          <ListRow
            icon="construct-outline"
            title={job.mechanicName ?? t('changes.assignMechanic')}
            subtitle={job.mechanicName && t('account.roles.mechanic')}
            onPress={() => setIsAssigning(true)}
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
