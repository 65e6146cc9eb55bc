import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getLastOrderEventTime } from '../../../../domain/orders/order';
import type { BuyerBalance } from '../../../../domain/orders/salesReport';
import { Column } from '../../../components/layout/Column';
import { ListCard } from '../../../components/layout/ListCard';
import { ListRow } from '../../../components/layout/ListRow';
import { SectionTitle } from '../../../components/layout/SectionTitle';
import { Sheet } from '../../../components/overlays/Sheet';
import { useFormatters } from '../../../hooks/useFormatters';
import { useLocalQuery } from '../../../hooks/useRecords';
import { loadBuyerBalances } from '../../../services/orders/loadSales';
import { joinDetails } from '../../../utils/joinDetails';

/** What buyers owe now, whatever period the report shows. */
export function BuyerBalancesSection({ retailerId }: { retailerId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatMoney, formatNumber, formatReference } = useFormatters();
  const [selectedBalance, setSelectedBalance] = useState<BuyerBalance | null>(null);
  const { data: balances } = useLocalQuery(
    ['buyerBalances', retailerId],
    ['orders', 'payments'],
    database => loadBuyerBalances(database, retailerId),
  );

  if (!balances) {
    return null;
  }
  return (
    <>
      <SectionTitle title={t('orders.report.balances')} />
      <ListCard>
        {balances.map(balance => (
          <ListRow
            key={balance.buyerScope}
            title={balance.buyer.name}
            subtitle={t('orders.report.unpaidOrders', { count: balance.orders.length })}
            value={formatNumber(balance.dueAmount)}
            onPress={() => setSelectedBalance(balance)}
          />
        ))}
        {balances.length === 0 && (
          <ListRow icon="checkmark-done" tone="success" title={t('orders.report.nothingOwed')} />
        )}
      </ListCard>
      {selectedBalance && (
        <Sheet title={selectedBalance.buyer.name} onClose={() => setSelectedBalance(null)}>
          <Column>
            {selectedBalance.orders.map(order => (
              <ListRow
                key={order.id}
                icon="receipt-outline"
                title={formatReference('ORD', order)}
                subtitle={joinDetails(
                  formatDate(getLastOrderEventTime(order)),
                  formatMoney(order.total),
                )}
                onPress={() => {
                  setSelectedBalance(null);
                  navigation.navigate('Order', { orderId: order.id });
                }}
              />
            ))}
          </Column>
        </Sheet>
      )}
    </>
  );
}
