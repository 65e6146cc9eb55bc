import { useTranslation } from 'react-i18next';
import type { JobStatus } from '../../../../domain/jobs/jobStatus';
import { Pill } from '../../../components/content/Pill';
import { JOB_STATUS_TONES } from '../../../constants/statusTones';

export function JobStatusPill({ status }: { status: JobStatus }) {
  const { t } = useTranslation();
  return <Pill tone={JOB_STATUS_TONES[status]} label={t(`jobs.statuses.${status}`)} />;
}
