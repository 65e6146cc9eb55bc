import { useTranslation } from 'react-i18next';
import type { Settlement } from '../../../../domain/earnings/settlement';
import { Stat } from '../../../components/content/Stat';
import { Card } from '../../../components/layout/Card';
import { Divider } from '../../../components/layout/Divider';
import { Row } from '../../../components/layout/Row';
import { useFormatters } from '../../../hooks/useFormatters';

export function SettlementTotalsCard({ settlements }: { settlements: Settlement[] }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const sumAmounts = (status: Settlement['status']) =>
    settlements
      .filter(settlement => settlement.status === status)
      .reduce((sum, { amount }) => sum + amount, 0);
  const tripCount = settlements.reduce((sum, { tripIds }) => sum + tripIds.length, 0);

  return (
    <Card>
      <Stat
        size="display"
        label={t('earnings.awaitingPayment')}
        value={formatMoney(sumAmounts('requested'))}
      />
      <Divider />
      <Row justify="space-between">
        <Stat
          label={t('earnings.paidSoFar')}
          color="success"
          value={formatMoney(sumAmounts('paid'))}
        />
        <Stat label={t('earnings.trips')} align="right" value={String(tripCount)} />
      </Row>
    </Card>
  );
}
