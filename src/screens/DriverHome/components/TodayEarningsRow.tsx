import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { sumTripFees } from '../../../../domain/earnings/retailerBalances';
import { getReportPeriod } from '../../../../domain/reports/reportPeriod';
import { Stat } from '../../../components/content/Stat';
import { Touchable } from '../../../components/controls/Touchable';
import { Row } from '../../../components/layout/Row';
import { spacing } from '../../../constants/theme';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useFormatters } from '../../../hooks/useFormatters';
import { useDeliveredTrips } from '../../Earnings/hooks/useDeliveredTrips';

export function TodayEarningsRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney, formatNumber } = useFormatters();
  const { data: trips = [] } = useDeliveredTrips(getReportPeriod('day', useCurrentTime()));

  return (
    <Touchable
      style={styles.row}
      onPress={() => navigation.navigate('Tabs', { screen: 'Earnings' })}
    >
      <Row justify="space-between" canWrap>
        <Stat
          size="title"
          label={t('earnings.earnedToday')}
          value={formatMoney(sumTripFees(trips))}
        />
        <Stat
          size="title"
          align="right"
          label={t('earnings.trips')}
          value={formatNumber(trips.length)}
        />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.md } });
