import { useTranslation } from 'react-i18next';
import {
  calculateRetailerBalances,
  sumTripFees,
} from '../../../../domain/earnings/retailerBalances';
import { AmountRow } from '../../../components/content/AmountRow';
import { AppText } from '../../../components/content/AppText';
import { Stat } from '../../../components/content/Stat';
import { Button } from '../../../components/controls/Button';
import { Card } from '../../../components/layout/Card';
import { Column } from '../../../components/layout/Column';
import { useToast } from '../../../components/overlays/ToastProvider';
import { useAccount } from '../../../hooks/useAccount';
import type { RunAction } from '../../../hooks/useAction';
import { useFormatters } from '../../../hooks/useFormatters';
import { useRecords } from '../../../hooks/useRecords';
import { joinDetails } from '../../../utils/joinDetails';

export function UnsettledBalanceCard({ runAction }: { runAction: RunAction }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { id: driverId, outbox } = useAccount();
  const showToast = useToast();
  const { data: trips = [] } = useRecords('trips', { view: 'unsettled', where: { driverId } });
  const balances = calculateRetailerBalances(trips);

  async function submitRequest() {
    await outbox.submitCommand('requestSettlement', {});
    showToast(t('earnings.settlementRequested'));
  }

  return (
    trips.length > 0 && (
      <Card>
        <Column>
          <Stat
            size="title"
            label={t('earnings.unsettled')}
            value={formatMoney(sumTripFees(trips))}
          />
          <AppText variant="caption" color="muted">
            {joinDetails(
              t('earnings.tripCount', { count: trips.length }),
              balances.length === 1 && balances[0]?.retailerName,
            )}
          </AppText>
        </Column>
        {balances.length > 1 &&
          balances.map(({ retailerId, retailerName, amount }) => (
            <AmountRow key={retailerId} label={retailerName} value={formatMoney(amount)} />
          ))}
        <Button label={t('changes.requestSettlement')} onPress={() => runAction(submitRequest)} />
      </Card>
    )
  );
}
