import { StyleSheet, View } from 'react-native';
import type { HistoryEntry } from '../../../../domain/history/buildVehicleHistory';
import { isOpenJobStatus } from '../../../../domain/jobs/jobStatus';
import { AppText } from '../../../components/content/AppText';
import { IconCircle } from '../../../components/content/IconCircle';
import { Touchable } from '../../../components/controls/Touchable';
import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import { spacing } from '../../../constants/theme';
import { useFormatters } from '../../../hooks/useFormatters';
import { joinDetails } from '../../../utils/joinDetails';
import { PendingSyncLabel } from '../../Common/PendingSyncLabel';
import { JobStatusPill } from '../../Jobs/components/JobStatusPill';
import type { HistoryDescription } from '../describeHistoryEntry';

interface HistoryRowProps {
  entry: HistoryEntry;
  description: HistoryDescription;
  onPress(): void;
}

export function HistoryRow({ entry, description, onPress }: HistoryRowProps) {
  const { formatDate, formatDistance, formatNumber } = useFormatters();

  return (
    <Touchable onPress={onPress} style={styles.row}>
      <IconCircle icon={description.icon} tone={description.tone} />
      <Column flex={1}>
        <Row align="flex-start" gap="sm">
          <Column flex={1}>
            <AppText variant="bodyStrong" numberOfLines={2}>
              {description.title}
            </AppText>
          </Column>
          {entry.cost !== null && (
            <AppText variant="subheading">{formatNumber(entry.cost)}</AppText>
          )}
        </Row>
        <AppText variant="caption" color="muted">
          {joinDetails(
            formatDate(entry.date),
            entry.odometerKm !== null && formatDistance(entry.odometerKm),
          )}
        </AppText>
        {description.providerName !== '' && (
          <AppText variant="caption">{description.providerName}</AppText>
        )}
        {entry.kind === 'job' && isOpenJobStatus(entry.job.status) ? (
          <View style={styles.status}>
            <JobStatusPill status={entry.job.status} />
          </View>
        ) : (
          <AppText variant="caption" color="muted" numberOfLines={2}>
            {description.detail}
          </AppText>
        )}
        <PendingSyncLabel recordId={entry.id} />
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  status: { alignItems: 'flex-start', marginTop: spacing.xs },
});
