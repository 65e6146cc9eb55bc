import { useTranslation } from 'react-i18next';
import type { Job } from '../../../domain/jobs/job';
import { getKigaliDate } from '../../../domain/time/kigaliTime';
import { Banner } from '../../components/feedback/Banner';
import { QueryScreen } from '../../components/screen/QueryScreen';
import { useAccount } from '../../hooks/useAccount';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useFormatters } from '../../hooks/useFormatters';
import { useNewId } from '../../hooks/useNewId';
import { useRecord } from '../../hooks/useRecords';
import type { RouteProps } from '../../navigation/routes';
import { IntakeEditor } from './components/IntakeEditor';

function WarrantyBanner({ job: { warrantyEndsOn, mechanicName } }: { job: Job }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = getKigaliDate(useCurrentTime());
  const isCovered = warrantyEndsOn !== null && warrantyEndsOn >= today;

  return (
    <Banner
      tone={isCovered ? 'success' : 'neutral'}
      icon="shield-checkmark-outline"
      title={
        isCovered
          ? t('jobs.warrantyUntil', { date: formatDate(warrantyEndsOn) })
          : t('jobs.notUnderWarranty')
      }
      message={t('jobs.reworkHint', { name: mechanicName })}
    />
  );
}

export function ReworkScreen({ route, navigation }: RouteProps<'Rework'>) {
  const { jobId } = route.params;
  const { t } = useTranslation();
  const { outbox } = useAccount();
  const query = useRecord('jobs', jobId);
  const newJobId = useNewId();

  return (
    <QueryScreen title={t('jobs.rework')} query={query}>
      {job => (
        <IntakeEditor
          title={t('jobs.rework')}
          job={job}
          initialValues={{ description: job.description, odometerKm: null, promisedAt: null }}
          submitLabel={t('changes.createReworkJob')}
          onSubmit={values =>
            outbox.submitCommand('createReworkJob', { ...values, jobId, newJobId })
          }
          onExit={() => navigation.replace('JobDetail', { jobId: newJobId })}
        >
          <WarrantyBanner job={job} />
        </IntakeEditor>
      )}
    </QueryScreen>
  );
}
