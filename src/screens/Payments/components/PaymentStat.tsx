import { useTranslation } from 'react-i18next';
import type { Payment } from '../../../../domain/payments/payment';
import { Stat } from '../../../components/content/Stat';
import { useFormatters } from '../../../hooks/useFormatters';
import { joinDetails } from '../../../utils/joinDetails';
import { preventWrapping } from '../../../utils/preventWrapping';

export function PaymentStat({ payment }: { payment: Payment }) {
  const { t } = useTranslation();
  const { formatDateTime, formatMoney } = useFormatters();
  return (
    <Stat
      size="display"
      label={joinDetails(
        t(`payments.methods.${payment.method}`),
        payment.payerName,
        preventWrapping(formatDateTime(payment.at)),
      )}
      value={formatMoney(payment.amount)}
    />
  );
}
