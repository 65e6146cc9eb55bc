import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Quote } from '../../../../domain/billing/quote';
import { getLastEventTime, type Job } from '../../../../domain/jobs/job';
import { isApprovedOpenStatus, JOB_STEPS, type JobStatus } from '../../../../domain/jobs/jobStatus';
import { AppText } from '../../../components/content/AppText';
import { StepProgress } from '../../../components/content/StepProgress';
import { Timeline } from '../../../components/content/Timeline';
import { Button } from '../../../components/controls/Button';
import { Card } from '../../../components/layout/Card';
import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import { spacing } from '../../../constants/theme';
import { useFormatters } from '../../../hooks/useFormatters';
import type { JobDetails } from '../../../hooks/useJobDetails';
import { useJobViewer } from '../../../hooks/useJobViewer';
import { joinDetails } from '../../../utils/joinDetails';
import { PendingSyncLabel } from '../../Common/PendingSyncLabel';
import { JobFlags } from './JobFlags';
import { JobStatusPill } from './JobStatusPill';

function getHeadlineState(job: Job, quote: Quote | null) {
  if (job.status === 'quoted' && quote?.status === 'declined') {
    return 'declined';
  }
  return isApprovedOpenStatus(job.status) && quote?.status === 'sent' ? 'extra_quoted' : job.status;
}

/** In these statuses the next step is the owner's, which the card explains to a mechanic. */
function isOwnerStep(status: JobStatus) {
  return status === 'requested' || status === 'quoted' || status === 'ready';
}

export function JobStatusCard({ details: { job, quote } }: { details: JobDetails }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const [isTimelineVisible, setIsTimelineVisible] = useState(false);
  const viewer = useJobViewer(job);
  const headlines = viewer === 'customer' ? 'customerHeadlines' : 'garageHeadlines';
  const stepNumber = JOB_STEPS.findIndex(step => step === job.status) + 1;

  return (
    <Card>
      <Column gap="xs">
        <AppText variant="heading" aria-live="polite">
          {t(`jobs.${headlines}.${getHeadlineState(job, quote)}`)}
        </AppText>
        <Row gap="sm" justify="space-between" canWrap>
          <AppText variant="caption" color="muted">
            {formatDateTime(getLastEventTime(job))}
          </AppText>
          <JobStatusPill status={job.status} />
        </Row>
        <PendingSyncLabel recordId={job.id} />
      </Column>
      {viewer === 'mechanic' && isOwnerStep(job.status) && (
        <AppText color="muted">{t(`jobs.mechanicHints.${job.status}`)}</AppText>
      )}
      <JobFlags job={job} />
      <StepProgress completedCount={stepNumber} stepCount={JOB_STEPS.length} />
      <View style={styles.footer}>
        <AppText variant="caption" color="muted">
          {stepNumber > 0 && t('common.stepOfTotal', { step: stepNumber, total: JOB_STEPS.length })}
        </AppText>
        <Button
          variant="link"
          icon={isTimelineVisible ? 'chevron-up' : 'chevron-down'}
          label={t('jobs.timeline')}
          onPress={() => setIsTimelineVisible(!isTimelineVisible)}
        />
      </View>
      {isTimelineVisible && (
        <Timeline
          events={job.timeline.map(event => ({
            title: t(`jobs.events.${event.type}`),
            detail: joinDetails(event.actorName, formatDateTime(event.at)),
          }))}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginVertical: -spacing.md,
  },
});
