import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getLastOrderEventTime, type Order } from '../../../../domain/orders/order';
import { Button } from '../../../components/controls/Button';
import { ErrorBanner } from '../../../components/feedback/ErrorBanner';
import { Card } from '../../../components/layout/Card';
import { Column } from '../../../components/layout/Column';
import { ListCard } from '../../../components/layout/ListCard';
import { ListRow } from '../../../components/layout/ListRow';
import { Row } from '../../../components/layout/Row';
import { SectionTitle } from '../../../components/layout/SectionTitle';
import { spacing } from '../../../constants/theme';
import { useAccount } from '../../../hooks/useAccount';
import { useAction } from '../../../hooks/useAction';
import { useFormatters } from '../../../hooks/useFormatters';
import { joinDetails } from '../../../utils/joinDetails';
import { preventWrapping } from '../../../utils/preventWrapping';
import { OrderConflictBanner } from '../../Orders/components/OrderConflictBanner';
import { OrderRejectButton } from '../../Orders/components/OrderRejectButton';

const MAX_ORDER_COUNT = 3;

function NewOrderCard({ order }: { order: Order }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatElapsedTime, formatNumber } = useFormatters();
  const { runAction, errorMessage } = useAction();
  const { outbox } = useAccount();
  const openOrder = () => navigation.navigate('Order', { orderId: order.id });

  // Opening the order shows what to pack, and keeps a double tap from accepting the next card.
  async function submitAcceptance() {
    await outbox.submitCommand('acceptOrder', { orderId: order.id });
    openOrder();
  }

  return (
    <Card>
      <View style={styles.summary}>
        <ListRow
          title={order.buyer.name}
          subtitle={joinDetails(
            t('orders.itemCount', { count: order.lines.length }),
            t(`orders.fulfilments.${order.fulfilment}`),
            preventWrapping(formatElapsedTime(getLastOrderEventTime(order))),
          )}
          value={formatNumber(order.total)}
          onPress={openOrder}
        />
      </View>
      <OrderConflictBanner orderId={order.id} />
      <ErrorBanner message={errorMessage} />
      <Row>
        <OrderRejectButton order={order} />
        <Column flex={1}>
          <Button label={t('changes.acceptOrder')} onPress={() => runAction(submitAcceptance)} />
        </Column>
      </Row>
    </Card>
  );
}

export function NewOrdersSection({ openOrders }: { openOrders: Order[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const newOrders = openOrders.filter(order => order.status === 'sent').slice(0, MAX_ORDER_COUNT);

  return (
    <>
      <SectionTitle
        title={t('orders.newOrders')}
        action={{
          label: t('orders.allOrders'),
          onPress: () =>
            navigation.navigate('Tabs', { screen: 'Orders', params: { filter: 'open' } }),
        }}
      />
      {newOrders.map(order => (
        <NewOrderCard key={order.id} order={order} />
      ))}
      {newOrders.length === 0 && (
        <ListCard>
          <ListRow
            icon="checkmark-done"
            tone="success"
            title={t('orders.noNewOrders')}
            subtitle={t('orders.retailerEmptyMessage')}
          />
        </ListCard>
      )}
    </>
  );
}

const styles = StyleSheet.create({ summary: { marginVertical: -spacing.md } });
