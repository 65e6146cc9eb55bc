import { useTranslation } from 'react-i18next';
import type { Job } from '../../../../domain/jobs/job';
import { canInvoiceJob } from '../../../../domain/jobs/jobStatus';
import { AmountRow } from '../../../components/content/AmountRow';
import { AppText } from '../../../components/content/AppText';
import { Card } from '../../../components/layout/Card';
import { Column } from '../../../components/layout/Column';
import { Divider } from '../../../components/layout/Divider';
import { SectionTitle } from '../../../components/layout/SectionTitle';
import type { RunAction } from '../../../hooks/useAction';
import { useFormatters } from '../../../hooks/useFormatters';
import { JobPhotos } from './JobPhotos';

export function JobTicketSection({ job, runAction }: { job: Job; runAction: RunAction }) {
  const { t } = useTranslation();
  const { formatDate, formatDateTime, formatDay, formatDistance, formatReference } =
    useFormatters();
  const rows = [
    { label: t('jobs.number'), value: formatReference('JOB', job) },
    { label: t('jobs.openedAt'), value: formatDateTime(job.createdAt) },
    { label: t('jobs.odometer'), value: job.odometerKm !== null && formatDistance(job.odometerKm) },
    {
      label: t('jobs.promisedDate'),
      value: job.promisedAt !== null && formatDateTime(job.promisedAt),
    },
    {
      label: t('jobs.warrantyEnd'),
      value: job.warrantyEndsOn !== null && formatDate(job.warrantyEndsOn),
    },
  ];

  return (
    <>
      <SectionTitle title={t('jobs.ticket')} />
      <Card>
        <Column>
          <AppText selectable variant="bodyStrong">
            {job.description}
          </AppText>
          {job.preferredDate && (
            <AppText variant="caption" color="muted">
              {t('jobs.preferredDate', { date: formatDay(job.preferredDate) })}
            </AppText>
          )}
        </Column>
        <Divider />
        <Column gap="sm">
          {rows.map(
            ({ label, value }) =>
              value !== false && <AmountRow key={label} label={label} value={value} />,
          )}
        </Column>
        <JobPhotos job={job} field="photoIds" runAction={runAction} />
        {canInvoiceJob(job.status) && (
          <JobPhotos job={job} field="handoverPhotoIds" runAction={runAction} />
        )}
      </Card>
    </>
  );
}
