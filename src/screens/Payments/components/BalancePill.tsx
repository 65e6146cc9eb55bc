import { useTranslation } from 'react-i18next';
import type { Balance } from '../../../../domain/payments/calculateBalance';
import { Pill } from '../../../components/content/Pill';

interface BalancePillProps {
  balance: Balance;
  /** True once the server has marked the invoice or order as paid. */
  isSettled: boolean;
}

export function BalancePill({ balance, isSettled }: BalancePillProps) {
  const { t } = useTranslation();
  if (isSettled) {
    return <Pill tone="success" icon="checkmark-circle" label={t('payments.paid')} />;
  }
  if (balance.dueAmount === 0) {
    return <Pill tone="info" icon="time-outline" label={t('payments.receivedInFull')} />;
  }
  return (
    <Pill
      tone="warning"
      label={t(balance.paidAmount > 0 ? 'payments.partPaid' : 'payments.unpaid')}
    />
  );
}
