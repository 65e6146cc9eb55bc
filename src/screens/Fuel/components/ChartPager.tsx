import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { FuelSeries } from '../../../../domain/fuel/buildFuelSeries';
import { AppText } from '../../../components/content/AppText';
import { IconButton } from '../../../components/controls/IconButton';
import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import { sizes } from '../../../constants/theme';

interface ChartPagerProps {
  series: FuelSeries;
  pageIndex: number;
  onChange(pageIndex: number): void;
}

/** Renders nothing when the whole log fits on one page. */
export function ChartPager({ series, pageIndex, onChange }: ChartPagerProps) {
  const { t } = useTranslation();
  const [firstBucket] = series.buckets;

  if (!firstBucket || (!series.hasEarlierPage && pageIndex === 0)) {
    return null;
  }
  return (
    <Row>
      <View style={styles.button}>
        {series.hasEarlierPage && (
          <IconButton
            icon="chevron-back"
            tone="neutral"
            accessibilityLabel={t('fuel.earlier')}
            onPress={() => onChange(pageIndex + 1)}
          />
        )}
      </View>
      <Column flex={1}>
        <AppText variant="label" color="muted" align="center">
          {t('fuel.chartStart', { date: firstBucket.startDate })}
        </AppText>
      </Column>
      <View style={styles.button}>
        {pageIndex > 0 && (
          <IconButton
            icon="chevron-forward"
            tone="neutral"
            accessibilityLabel={t('fuel.later')}
            onPress={() => onChange(pageIndex - 1)}
          />
        )}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({ button: { width: sizes.touchTarget } });
