import { useTranslation } from 'react-i18next';
import type { Job } from '../../../../domain/jobs/job';
import { AppText } from '../../../components/content/AppText';
import { Card } from '../../../components/layout/Card';
import { Column } from '../../../components/layout/Column';
import { SectionTitle } from '../../../components/layout/SectionTitle';
import { useFormatters } from '../../../hooks/useFormatters';
import { PhotoStrip } from '../../Common/photos/PhotoStrip';

export function JobRequestSection({ job }: { job: Job }) {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  return (
    <>
      <SectionTitle title={t('jobs.request')} />
      <Card>
        <Column>
          <AppText selectable>{job.description}</AppText>
          {job.preferredDate && (
            <AppText variant="caption" color="muted">
              {t('jobs.preferredDate', { date: formatDay(job.preferredDate) })}
            </AppText>
          )}
        </Column>
        {job.photoIds.length > 0 && <PhotoStrip photoIds={job.photoIds} />}
      </Card>
    </>
  );
}
