import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Job } from '../../../../domain/jobs/job';
import { Button } from '../../../components/controls/Button';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { QueryBoundary } from '../../../components/feedback/QueryBoundary';
import { Skeleton } from '../../../components/feedback/Skeleton';
import { Column } from '../../../components/layout/Column';
import { Sheet } from '../../../components/overlays/Sheet';
import { useAccount } from '../../../hooks/useAccount';
import { useAction } from '../../../hooks/useAction';
import { WorkloadRow } from '../../Staff/components/WorkloadRow';
import { useStaffWorkloads } from '../../Staff/hooks/useStaffWorkloads';

export function AssignMechanicSheet({ job, onClose }: { job: Job; onClose(): void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { outbox } = useAccount();
  const { runAction, errorMessage } = useAction();
  const query = useStaffWorkloads(job.businessId);

  const assignStaffMember = (staffId: string | null) =>
    runAction(async () => {
      await outbox.submitCommand('assignMechanic', { jobId: job.id, staffId });
      onClose();
    });

  function openStaff() {
    onClose();
    navigation.navigate('Staff');
  }

  return (
    <Sheet
      title={t('changes.assignMechanic')}
      errorMessage={errorMessage}
      onClose={onClose}
      footer={
        job.mechanicId && (
          <Button
            variant="secondary"
            label={t('staff.unassign')}
            onPress={() => assignStaffMember(null)}
          />
        )
      }
    >
      <QueryBoundary query={query} skeleton={<Skeleton shape="rows" />}>
        {workloads =>
          workloads.length === 0 ? (
            <EmptyState
              icon="people"
              title={t('staff.emptyTitle')}
              message={t('staff.emptyMessage')}
              action={{ label: t('staff.add'), onPress: openStaff }}
            />
          ) : (
            <Column>
              {workloads.map(workload => (
                <WorkloadRow
                  key={workload.member.id}
                  workload={workload}
                  isAssigned={workload.member.id === job.mechanicId}
                  onPress={() => assignStaffMember(workload.member.id)}
                />
              ))}
            </Column>
          )
        }
      </QueryBoundary>
    </Sheet>
  );
}
