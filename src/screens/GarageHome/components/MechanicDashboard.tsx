import { useTranslation } from 'react-i18next';
import type { Business } from '../../../../domain/business/business';
import type { Job } from '../../../../domain/jobs/job';
import type { JobStatus } from '../../../../domain/jobs/jobStatus';
import type { StaffWorkload } from '../../../../domain/staff/getStaffWorkloads';
import { Pill } from '../../../components/content/Pill';
import { Stat } from '../../../components/content/Stat';
import { QueryBoundary } from '../../../components/feedback/QueryBoundary';
import { Card } from '../../../components/layout/Card';
import { ListCard } from '../../../components/layout/ListCard';
import { ListRow } from '../../../components/layout/ListRow';
import { Row } from '../../../components/layout/Row';
import { SectionTitle } from '../../../components/layout/SectionTitle';
import { useAccount } from '../../../hooks/useAccount';
import { useFormatters } from '../../../hooks/useFormatters';
import { useRecords } from '../../../hooks/useRecords';
import { joinDetails } from '../../../utils/joinDetails';
import { sortDescending } from '../../../utils/sortDescending';
import { JobCard } from '../../Jobs/components/JobCard';
import { filterJobsByMechanic, filterJobsByStatus, NO_MECHANIC } from '../../Jobs/filterJobs';
import { formatShiftHours } from '../../Staff/formatShiftHours';
import { useStaffWorkloads } from '../../Staff/hooks/useStaffWorkloads';
import { LowStockBanner } from '../../Stock/components/LowStockBanner';
import { GarageShortcuts } from './GarageShortcuts';
import { JobStatusTiles } from './JobStatusTiles';

const TILE_STATUSES: JobStatus[] = ['approved', 'in_progress', 'ready'];
/** Most urgent first. */
const STATUS_ORDER: JobStatus[] = ['in_progress', 'approved', 'requested', 'quoted', 'ready'];

interface MechanicWorkProps {
  business: Business;
  workload: StaffWorkload;
  openJobs: Job[];
}

function MechanicWork({
  business,
  workload: { member, todayShifts, isOnShift },
  openJobs,
}: MechanicWorkProps) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const sortedJobs = sortDescending(openJobs, job => -STATUS_ORDER.indexOf(job.status));
  const assignedJobs = filterJobsByMechanic(sortedJobs, member.id);
  const unassignedJobs = filterJobsByStatus(
    filterJobsByMechanic(sortedJobs, NO_MECHANIC),
    'approved',
  );
  const renderJob = (job: Job) => <JobCard key={job.id} job={job} partyName={job.customerName} />;

  return (
    <>
      <Card>
        <Row justify="space-between" canWrap>
          <Stat
            size="title"
            label={joinDetails(t('common.today'), business.name)}
            value={formatShiftHours(formatters, todayShifts) || t('staff.dayOff')}
          />
          {isOnShift && <Pill tone="success" label={t('staff.onShift')} />}
        </Row>
        <JobStatusTiles jobs={assignedJobs} statuses={TILE_STATUSES} mechanicFilter={member.id} />
      </Card>
      <GarageShortcuts />
      <LowStockBanner businessId={business.id} />
      <SectionTitle title={t('staff.yourJobs')} />
      {assignedJobs.map(renderJob)}
      {assignedJobs.length === 0 && (
        <ListCard>
          <ListRow
            icon="checkmark-done"
            tone="success"
            title={t('jobs.nothingWaiting')}
            subtitle={t('staff.noAssignedJobs')}
          />
        </ListCard>
      )}
      {unassignedJobs.length > 0 && <SectionTitle title={t('staff.freeToStart')} />}
      {unassignedJobs.map(renderJob)}
    </>
  );
}

export function MechanicDashboard({ business }: { business: Business }) {
  const account = useAccount();
  const jobsQuery = useRecords('jobs', { view: 'open', where: { businessId: business.id } });
  const workloadsQuery = useStaffWorkloads(business.id);
  const ownWorkload = workloadsQuery.data?.find(({ member }) => member.profileId === account.id);

  return (
    <QueryBoundary query={{ ...workloadsQuery, data: ownWorkload }}>
      {workload => (
        <QueryBoundary query={jobsQuery}>
          {openJobs => <MechanicWork business={business} workload={workload} openJobs={openJobs} />}
        </QueryBoundary>
      )}
    </QueryBoundary>
  );
}
