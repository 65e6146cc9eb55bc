import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Job } from '../../../../domain/jobs/job';
import { AppText } from '../../../components/content/AppText';
import { Card } from '../../../components/layout/Card';
import { Column } from '../../../components/layout/Column';
import { SectionTitle } from '../../../components/layout/SectionTitle';
import { useFormatters } from '../../../hooks/useFormatters';
import { joinDetails } from '../../../utils/joinDetails';
import { PhotoStrip } from '../../Common/photos/PhotoStrip';

/** Progress updates, newest first. Earlier ones are shown on request. */
export function JobUpdatesSection({ job }: { job: Job }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const [isExpanded, setIsExpanded] = useState(false);
  const updates = job.timeline.filter(event => event.type === 'progress').reverse();
  const expandAction = {
    label: t('jobs.showAll', { total: updates.length }),
    onPress: () => setIsExpanded(true),
  };

  if (updates.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle
        title={t('jobs.updates')}
        action={updates.length > 1 && !isExpanded ? expandAction : undefined}
      />
      {(isExpanded ? updates : updates.slice(0, 1)).map((update, index) => (
        <Card key={updates.length - index}>
          <Column gap="xs">
            <AppText selectable>{update.note}</AppText>
            <AppText variant="caption" color="muted">
              {joinDetails(update.actorName, formatDateTime(update.at))}
            </AppText>
          </Column>
          {update.photoIds.length > 0 && <PhotoStrip photoIds={update.photoIds} />}
        </Card>
      ))}
    </>
  );
}
