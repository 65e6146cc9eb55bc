import { useTranslation } from 'react-i18next';
import { getNextJobAction } from '../../../domain/jobs/getNextJobAction';
import { QueryScreen } from '../../components/screen/QueryScreen';
import { Screen } from '../../components/screen/Screen';
import { useAction } from '../../hooks/useAction';
import { useJobDetails } from '../../hooks/useJobDetails';
import { useJobViewer } from '../../hooks/useJobViewer';
import { useSyncRefresh } from '../../hooks/useSyncRefresh';
import type { RouteProps } from '../../navigation/routes';
import { useNotificationDismissal } from '../../navigation/useNotificationDismissal';
import type { JobRecords } from '../../services/jobs/loadJobRecords';
import { MessageButton } from '../Messages/components/MessageButton';
import { JobActionBar } from './components/JobActionBar';
import { JobConflictBanner } from './components/JobConflictBanner';
import { JobSections } from './components/JobSections';
import { JobStatusCard } from './components/JobStatusCard';

function JobDetail({ details }: { details: JobRecords }) {
  const { job, payments } = details;
  const refreshRecords = useSyncRefresh();
  const { runAction, errorMessage } = useAction();
  const viewer = useJobViewer(job);
  useNotificationDismissal([job, ...payments]);
  const nextAction = getNextJobAction(viewer, job, details);

  return (
    <Screen
      title={job.description}
      subtitle={viewer === 'customer' ? job.businessName : job.customerName}
      actions={<MessageButton subject={{ jobId: job.id }} />}
      errorMessage={errorMessage}
      onRefresh={refreshRecords}
      footer={
        nextAction && <JobActionBar action={nextAction} details={details} runAction={runAction} />
      }
    >
      <JobConflictBanner details={details} runAction={runAction} />
      <JobStatusCard details={details} />
      <JobSections details={details} runAction={runAction} />
    </Screen>
  );
}

export function JobDetailScreen({ route }: RouteProps<'JobDetail'>) {
  const { t } = useTranslation();
  const query = useJobDetails(route.params.jobId);
  return (
    <QueryScreen title={t('jobs.job')} query={query}>
      {details => <JobDetail key={details.job.id} details={details} />}
    </QueryScreen>
  );
}
