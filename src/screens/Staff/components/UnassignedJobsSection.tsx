import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Job } from '../../../../domain/jobs/job';
import { ListCard } from '../../../components/layout/ListCard';
import { ListRow } from '../../../components/layout/ListRow';
import { SectionTitle } from '../../../components/layout/SectionTitle';
import { useRecords } from '../../../hooks/useRecords';
import { joinDetails } from '../../../utils/joinDetails';
import { sortDescending } from '../../../utils/sortDescending';
import { AssignMechanicSheet } from '../../Jobs/components/AssignMechanicSheet';

const MAX_JOB_COUNT = 5;

/** The oldest unfinished jobs without a mechanic. Pressing one assigns it. */
export function UnassignedJobsSection({ businessId }: { businessId: string }) {
  const { t } = useTranslation();
  const { data: jobs = [] } = useRecords('jobs', {
    view: 'open',
    where: { businessId, mechanicId: null },
  });
  const [selectedJob, setSelectedJob] = useState<Job | null>(null);
  const unfinishedJobs = sortDescending(
    jobs.filter(job => job.status !== 'ready'),
    job => -job.createdAt,
  );

  return (
    <>
      {unfinishedJobs.length > 0 && (
        <>
          <SectionTitle title={t('staff.jobsToAssign', { jobCount: unfinishedJobs.length })} />
          <ListCard>
            {unfinishedJobs.slice(0, MAX_JOB_COUNT).map(job => (
              <ListRow
                key={job.id}
                icon="person-add-outline"
                title={job.description}
                subtitle={joinDetails(job.plate, t(`jobs.statuses.${job.status}`))}
                onPress={() => setSelectedJob(job)}
              />
            ))}
          </ListCard>
        </>
      )}
      {selectedJob && (
        <AssignMechanicSheet job={selectedJob} onClose={() => setSelectedJob(null)} />
      )}
    </>
  );
}
