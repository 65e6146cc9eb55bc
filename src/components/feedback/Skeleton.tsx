import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radius, spacing } from '../../constants/theme';
import { Card } from '../layout/Card';
import { Column } from '../layout/Column';
import { ListCard } from '../layout/ListCard';
import { Row } from '../layout/Row';
import { createStyles } from '../theme/createStyles';

interface SkeletonProps {
  /** "cards" resembles job cards; "rows" resembles a ListCard. */
  shape?: 'cards' | 'rows';
  count?: number;
}

export function Skeleton({ shape = 'cards', count = 3 }: SkeletonProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const indexes = Array.from({ length: count }, (_, index) => index);
  const textLines = (
    <Column gap="sm">
      <View style={[styles.block, styles.longLine]} />
      <View style={[styles.block, styles.shortLine]} />
    </Column>
  );

  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.container}>
      {shape === 'cards' ? (
        indexes.map(index => (
          <Card key={index}>
            <Row justify="space-between">
              <View style={[styles.block, styles.badge]} />
              <View style={[styles.block, styles.badge]} />
            </Row>
            {textLines}
          </Card>
        ))
      ) : (
        <ListCard>
          {indexes.map(index => (
            <View key={index} style={styles.row}>
              <View style={[styles.block, styles.circle]} />
              <Column flex={1}>{textLines}</Column>
            </View>
          ))}
        </ListCard>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  block: { borderRadius: radius.round, backgroundColor: colors.border },
  badge: { width: 76, height: 22 },
  circle: { width: 44, height: 44 },
  longLine: { width: '70%', height: 14 },
  shortLine: { width: '45%', height: 14 },
}));
