import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { OPEN_ORDER_STATUSES } from '../../../../domain/orders/orderStatus';
import { Stat } from '../../../components/content/Stat';
import { StatTile } from '../../../components/content/StatTile';
import { Card } from '../../../components/layout/Card';
import { Row } from '../../../components/layout/Row';
import { ScrollRow } from '../../../components/layout/ScrollRow';
import { useFormatters } from '../../../hooks/useFormatters';
import { ORDER_STATUS_TONES } from '../../Orders/orderStatusTones';
import type { RetailerOverview } from '../hooks/useRetailerOverview';

export function RetailerSummaryCard({ overview }: { overview: RetailerOverview }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney, formatNumber } = useFormatters();

  return (
    <Card>
      <Row justify="space-between" align="flex-end" canWrap>
        <Stat
          size="title"
          label={t('orders.soldThisWeek')}
          value={formatMoney(overview.soldThisWeekAmount)}
        />
        {overview.unpaidAmount > 0 && (
          <Stat label={t('payments.unpaid')} value={formatMoney(overview.unpaidAmount)} />
        )}
      </Row>
      <ScrollRow parentPadding="lg">
        {OPEN_ORDER_STATUSES.map(status => (
          <StatTile
            key={status}
            tone={ORDER_STATUS_TONES[status]}
            label={t(`orders.filters.${status}`)}
            value={formatNumber(
              overview.openOrders.filter(order => order.status === status).length,
            )}
            onPress={() =>
              navigation.navigate('Tabs', { screen: 'Orders', params: { filter: status } })
            }
          />
        ))}
      </ScrollRow>
    </Card>
  );
}
