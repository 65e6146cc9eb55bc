import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { OPEN_ORDER_STATUSES } from '../../../../domain/orders/orderStatus';
import { StatTile } from '../../../components/content/StatTile';
import { Card } from '../../../components/layout/Card';
import { ScrollRow } from '../../../components/layout/ScrollRow';
import { useFormatters } from '../../../hooks/useFormatters';
import { IncomeFigures } from '../../Business/components/IncomeFigures';
import { ORDER_STATUS_TONES } from '../../Orders/orderStatusTones';
import type { RetailerOverview } from '../hooks/useRetailerOverview';

export function RetailerSummaryCard({
  businessId,
  overview,
}: {
  businessId: string;
  overview: RetailerOverview;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatNumber } = useFormatters();
  const openReport = () => navigation.navigate('SalesReport', { businessId });

  return (
    <Card>
      <IncomeFigures
        incomeLabel={t('orders.soldThisWeek')}
        incomeAmount={overview.soldThisWeekAmount}
        unpaidAmount={overview.unpaidAmount}
        onPressIncome={openReport}
        onPressUnpaid={openReport}
      />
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
