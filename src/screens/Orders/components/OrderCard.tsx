import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { getLastOrderEventTime, isOrderUnpaid, type Order } from '../../../../domain/orders/order';
import { AppText } from '../../../components/content/AppText';
import { Card } from '../../../components/layout/Card';
import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import { useFormatters } from '../../../hooks/useFormatters';
import { joinDetails } from '../../../utils/joinDetails';
import { PendingSyncLabel } from '../../Common/PendingSyncLabel';
import { useOrderViewer } from '../hooks/useOrderViewer';
import { OrderStatusPill } from './OrderStatusPill';

export const OrderCard = memo(function OrderCardContent({ order }: { order: Order }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatElapsedTime, formatMoney, formatReference } = useFormatters();
  const { otherParty } = useOrderViewer(order);
  const isUnpaid = order.status === 'delivered' && isOrderUnpaid(order);

  return (
    <Card onPress={() => navigation.navigate('Order', { orderId: order.id })}>
      <Column gap="xs">
        <Row justify="space-between">
          <AppText variant="subheading" numberOfLines={2}>
            {otherParty.name}
          </AppText>
          <OrderStatusPill order={order} />
        </Row>
        <AppText color="muted" numberOfLines={1}>
          {order.lines.map(line => line.name).join(' · ')}
        </AppText>
        <Row gap="sm" justify="space-between" canWrap>
          <AppText variant="caption" color="muted">
            {joinDetails(
              order.number !== null && formatReference('ORD', order),
              formatElapsedTime(getLastOrderEventTime(order)),
            )}
          </AppText>
          <AppText variant="subheading">{formatMoney(order.total)}</AppText>
        </Row>
        {isUnpaid && (
          <AppText variant="label" color="warning">
            {t('orders.leftToPay', { amount: order.total - order.paidAmount })}
          </AppText>
        )}
        <PendingSyncLabel recordId={order.id} />
      </Column>
    </Card>
  );
});
