import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getLastEventTime, type Job } from '../../../domain/jobs/job';
import { getReportPeriod } from '../../../domain/reports/reportPeriod';
import { calculatePerformance } from '../../../domain/staff/calculatePerformance';
import type { StaffMember } from '../../../domain/staff/staffMember';
import { AppText } from '../../components/content/AppText';
import { Button } from '../../components/controls/Button';
import { IconButton } from '../../components/controls/IconButton';
import { QueryBoundary } from '../../components/feedback/QueryBoundary';
import { Skeleton } from '../../components/feedback/Skeleton';
import { Card } from '../../components/layout/Card';
import { ListCard } from '../../components/layout/ListCard';
import { SectionTitle } from '../../components/layout/SectionTitle';
import { useConfirmation } from '../../components/overlays/ConfirmProvider';
import { QueryScreen } from '../../components/screen/QueryScreen';
import { Screen } from '../../components/screen/Screen';
import { useAccount } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useRecord, useRecords } from '../../hooks/useRecords';
import type { RouteProps } from '../../navigation/routes';
import { sortDescending } from '../../utils/sortDescending';
import { PendingSyncLabel } from '../Common/PendingSyncLabel';
import { JobCard } from '../Jobs/components/JobCard';
import { PeriodStepper } from '../Reports/components/PeriodStepper';
import { PerformanceTiles } from './components/PerformanceTiles';
import { StaffAccessRow } from './components/StaffAccessRow';
import { StaffMemberSheet } from './components/StaffMemberSheet';
import { usePeriodJobs } from './hooks/usePeriodJobs';

function MemberWork({ member, openJobs }: { member: StaffMember; openJobs: Job[] }) {
  const { t } = useTranslation();
  const [monthOffset, setMonthOffset] = useState(0);
  const period = getReportPeriod('month', useCurrentTime(), monthOffset);
  const jobsQuery = usePeriodJobs(member.businessId, period);

  return (
    <>
      <SectionTitle title={t('staff.performance')} />
      <Card>
        <PeriodStepper
          periodUnit="month"
          offset={monthOffset}
          maxOffset={0}
          onChange={setMonthOffset}
        />
        <QueryBoundary query={jobsQuery} skeleton={<Skeleton shape="rows" count={1} />}>
          {jobs => <PerformanceTiles performance={calculatePerformance(jobs, member.id, period)} />}
        </QueryBoundary>
        <AppText variant="caption" color="muted">
          {t('staff.performanceHint')}
        </AppText>
      </Card>
      {openJobs.length > 0 && <SectionTitle title={t('staff.assignedJobs')} />}
      {sortDescending(openJobs, getLastEventTime).map(job => (
        <JobCard key={job.id} job={job} partyName={job.customerName} />
      ))}
    </>
  );
}

function StaffMemberDetail({ member }: { member: StaffMember }) {
  const { id: staffId, businessId, name } = member;
  const { t } = useTranslation();
  const { outbox } = useAccount();
  const requestConfirmation = useConfirmation();
  const { runAction, errorMessage } = useAction();
  const jobsQuery = useRecords('jobs', { view: 'open', where: { mechanicId: staffId } });
  const [isEditing, setIsEditing] = useState(false);

  async function confirmDeactivation() {
    const isConfirmed = await requestConfirmation({
      title: t('staff.deactivateTitle', { name }),
      message: t('staff.deactivateMessage'),
      confirmLabel: t('changes.deactivateStaffMember'),
    });
    if (isConfirmed) {
      await runAction(() => outbox.submitCommand('deactivateStaffMember', { staffId }));
    }
  }
  const reactivateMember = () =>
    runAction(() => outbox.submitCommand('reactivateStaffMember', { staffId }));

  return (
    <Screen
      title={name}
      subtitle={member.title}
      errorMessage={errorMessage}
      actions={
        <IconButton
          icon="create-outline"
          accessibilityLabel={t('common.edit')}
          onPress={() => setIsEditing(true)}
        />
      }
    >
      <ListCard>
        <StaffAccessRow member={member} />
      </ListCard>
      <PendingSyncLabel recordId={staffId} />
      <QueryBoundary query={jobsQuery}>
        {jobs => <MemberWork member={member} openJobs={jobs} />}
      </QueryBoundary>
      {member.active ? (
        <Button
          variant="link"
          label={t('changes.deactivateStaffMember')}
          onPress={confirmDeactivation}
        />
      ) : (
        <Button
          variant="secondary"
          label={t('changes.reactivateStaffMember')}
          onPress={reactivateMember}
        />
      )}
      {isEditing && (
        <StaffMemberSheet
          businessId={businessId}
          member={member}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Screen>
  );
}

export function StaffMemberScreen({ route }: RouteProps<'StaffMember'>) {
  const { t } = useTranslation();
  const query = useRecord('staffMembers', route.params.staffId);
  return (
    <QueryScreen title={t('staff.title')} query={query}>
      {member => <StaffMemberDetail member={member} />}
    </QueryScreen>
  );
}
