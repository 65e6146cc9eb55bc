import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Job } from '../../../../domain/jobs/job';
import { Banner } from '../../../components/feedback/Banner';
import { useFormatters } from '../../../hooks/useFormatters';
import { useLocalQuery } from '../../../hooks/useRecords';
import type { RouteProps } from '../../../navigation/routes';

/** Links a rework job to the completed one, in both directions. */
export function ReworkLinks({ job }: { job: Job }) {
  const { t } = useTranslation();
  const navigation = useNavigation<RouteProps<'JobDetail'>['navigation']>();
  const { formatReference } = useFormatters();
  const { data: linkedJobs = [] } = useLocalQuery(
    ['reworkLinks', job.id],
    ['jobs'],
    async database => {
      const originalJob = job.reworkOfJobId
        ? await database.findRecord('jobs', job.reworkOfJobId)
        : null;
      const reworkJobs = await database.queryRecords('jobs', { where: { reworkOfJobId: job.id } });
      return originalJob ? [originalJob, ...reworkJobs] : reworkJobs;
    },
  );

  return linkedJobs.map(linkedJob => (
    <Banner
      key={linkedJob.id}
      tone="violet"
      icon="repeat"
      message={t(linkedJob.id === job.reworkOfJobId ? 'jobs.reworkOf' : 'jobs.reworkedAs', {
        reference: formatReference('JOB', linkedJob),
      })}
      action={{
        label: t('sync.openJob'),
        onPress: () => navigation.push('JobDetail', { jobId: linkedJob.id }),
      }}
    />
  ));
}
