import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { calculateLineTotal } from '../../../../domain/billing/calculateTotals';
import { isOrderUnpaid } from '../../../../domain/orders/order';
import { isSoldOrderStatus } from '../../../../domain/orders/orderStatus';
import { AmountRow } from '../../../components/content/AmountRow';
import { AppText } from '../../../components/content/AppText';
import { ListCard } from '../../../components/layout/ListCard';
import { ListRow } from '../../../components/layout/ListRow';
import { Row } from '../../../components/layout/Row';
import { SectionTitle } from '../../../components/layout/SectionTitle';
import { spacing } from '../../../constants/theme';
import { useFormatters } from '../../../hooks/useFormatters';
import { joinDetails } from '../../../utils/joinDetails';
import { BalancePill } from '../../Payments/components/BalancePill';
import { PartAvailabilityPill } from '../../Stock/components/PartAvailabilityPill';
import type { OrderDetails } from '../hooks/useOrderDetails';
import { useOrderViewer } from '../hooks/useOrderViewer';

export function OrderLinesSection({ details: { order, balance } }: { details: OrderDetails }) {
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useFormatters();
  const isStockShown = useOrderViewer(order).viewer === 'retailer' && order.status === 'sent';

  return (
    <>
      <SectionTitle title={t('orders.itemCount', { count: order.lines.length })} />
      <ListCard>
        {order.lines.map(line => (
          <ListRow
            key={line.partId}
            title={line.name}
            subtitle={joinDetails(
              line.sku,
              `${formatNumber(line.qty)} × ${formatNumber(line.unitPrice)}`,
            )}
            value={formatNumber(calculateLineTotal(line))}
          >
            {isStockShown && (
              <Row>
                <PartAvailabilityPill partId={line.partId} lines={order.lines} />
              </Row>
            )}
          </ListRow>
        ))}
        <View style={styles.totals}>
          <AmountRow isTotal label={t('orders.total')} value={formatMoney(order.total)} />
          {isSoldOrderStatus(order.status) && (
            <Row justify="space-between" canWrap>
              <BalancePill balance={balance} isSettled={!isOrderUnpaid(order)} />
              {balance.dueAmount > 0 && (
                <AppText color="muted">
                  {t('orders.leftToPay', { amount: balance.dueAmount })}
                </AppText>
              )}
            </Row>
          )}
        </View>
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({ totals: { gap: spacing.sm, paddingVertical: spacing.md } });
