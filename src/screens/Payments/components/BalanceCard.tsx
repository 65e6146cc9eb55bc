import { useTranslation } from 'react-i18next';
import type { Balance } from '../../../../domain/payments/calculateBalance';
import { AppText } from '../../../components/content/AppText';
import { ProgressBar } from '../../../components/content/ProgressBar';
import { Stat } from '../../../components/content/Stat';
import { Card } from '../../../components/layout/Card';
import { Row } from '../../../components/layout/Row';
import { useFormatters } from '../../../hooks/useFormatters';
import { joinDetails } from '../../../utils/joinDetails';
import { BalancePill } from './BalancePill';

interface BalanceCardProps {
  total: number;
  balance: Balance;
  isSettled: boolean;
}

export function BalanceCard({ total, balance, isSettled }: BalanceCardProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const progressText = t('payments.paidOfTotal', { paidAmount: balance.paidAmount, total });

  return (
    <Card>
      <Row justify="space-between" canWrap>
        <Stat
          size="display"
          label={t('payments.leftToPay')}
          value={formatMoney(balance.dueAmount)}
        />
        <BalancePill balance={balance} isSettled={isSettled} />
      </Row>
      <ProgressBar
        fraction={total === 0 ? 1 : balance.paidAmount / total}
        accessibilityLabel={progressText}
      />
      <AppText variant="caption" color="muted">
        {joinDetails(
          progressText,
          balance.pendingAmount > 0 &&
            t('payments.awaitingConfirmation', { amount: balance.pendingAmount }),
        )}
      </AppText>
    </Card>
  );
}
