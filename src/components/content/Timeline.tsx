import { View } from 'react-native';
import { spacing } from '../../constants/theme';
import { createStyles } from '../theme/createStyles';
import { AppText } from './AppText';

/** events are in chronological order; the last one is highlighted. */
export function Timeline({ events }: { events: { title: string; detail: string }[] }) {
  const styles = useStyles();
  return (
    <View role="list">
      {events.map((event, index) => {
        const isLatest = index === events.length - 1;
        return (
          <View key={index} accessible role="listitem" style={styles.event}>
            <View style={styles.rail}>
              <View style={[styles.marker, isLatest && styles.latestMarker]} />
              {!isLatest && <View style={styles.connector} />}
            </View>
            <View style={[styles.text, !isLatest && styles.spacedText]}>
              <AppText variant="bodyStrong">{event.title}</AppText>
              <AppText variant="caption" color="muted">
                {event.detail}
              </AppText>
            </View>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  event: { flexDirection: 'row', gap: spacing.md },
  rail: { alignItems: 'center', gap: spacing.xs, paddingTop: spacing.xs },
  marker: { width: 12, height: 12, borderRadius: 6, borderWidth: 2, borderColor: colors.brand },
  latestMarker: { backgroundColor: colors.brand },
  connector: { flex: 1, width: 2, backgroundColor: colors.border },
  text: { flex: 1 },
  spacedText: { paddingBottom: spacing.md },
}));
