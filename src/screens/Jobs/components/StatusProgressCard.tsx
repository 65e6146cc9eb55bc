import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/content/AppText';
import { StepProgress } from '../../../components/content/StepProgress';
import { Timeline } from '../../../components/content/Timeline';
import { Button } from '../../../components/controls/Button';
import { Card } from '../../../components/layout/Card';
import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import { spacing } from '../../../constants/theme';
import { useFormatters } from '../../../hooks/useFormatters';
import { joinDetails } from '../../../utils/joinDetails';
import { PendingSyncLabel } from '../../Common/PendingSyncLabel';

interface StatusProgressCardProps {
  recordId: string;
  headline: string;
  caption: string;
  statusPill: ReactNode;
  /** From 1; 0 for a status outside the steps, such as cancelled. */
  stepNumber: number;
  stepCount: number;
  events: { title: string; actorName: string; at: number }[];
  /** Shown above the steps. */
  children?: ReactNode;
}

/** The status of a job or an order, with its timeline on request. */
export function StatusProgressCard({
  recordId,
  headline,
  caption,
  statusPill,
  stepNumber,
  stepCount,
  events,
  children,
}: StatusProgressCardProps) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const [isTimelineVisible, setIsTimelineVisible] = useState(false);

  return (
    <Card>
      <Column gap="xs">
        <AppText variant="heading" aria-live="polite">
          {headline}
        </AppText>
        <Row gap="sm" justify="space-between" canWrap>
          <AppText variant="caption" color="muted">
            {caption}
          </AppText>
          {statusPill}
        </Row>
        <PendingSyncLabel recordId={recordId} />
      </Column>
      {children}
      {stepNumber > 0 && <StepProgress completedCount={stepNumber} stepCount={stepCount} />}
      <View style={styles.footer}>
        <AppText variant="caption" color="muted">
          {stepNumber > 0 && t('common.stepOfTotal', { step: stepNumber, total: stepCount })}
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
          events={events.map(({ title, actorName, at }) => ({
            title,
            detail: joinDetails(actorName, formatDateTime(at)),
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
