import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Payment } from '../../../../domain/payments/payment';
import { AppText } from '../../../components/content/AppText';
import { Pill } from '../../../components/content/Pill';
import { Column } from '../../../components/layout/Column';
import { ListCard } from '../../../components/layout/ListCard';
import { ListRow } from '../../../components/layout/ListRow';
import { SectionTitle } from '../../../components/layout/SectionTitle';
import { PAYMENT_METHOD_ICONS } from '../../../constants/icons';
import { PAYMENT_STATUS_TONES } from '../../../constants/statusTones';
import { useFormatters } from '../../../hooks/useFormatters';
import { joinDetails } from '../../../utils/joinDetails';
import { PaymentReversalSheet } from './PaymentReversalSheet';
import { PaymentReviewSheet } from './PaymentReviewSheet';

interface PaymentsSectionProps {
  payments: Payment[];
  /** The payee can open a pending payment, to confirm it or mark it failed, and a confirmed one, to reverse it. */
  isPayee: boolean;
}

export function PaymentsSection({ payments, isPayee }: PaymentsSectionProps) {
  const { t } = useTranslation();
  const { formatDateTime, formatNumber } = useFormatters();
  const [selectedPayment, setSelectedPayment] = useState<Payment | null>(null);

  if (payments.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle title={t('payments.title')} />
      <ListCard>
        {payments.map(payment => (
          <ListRow
            key={payment.id}
            icon={PAYMENT_METHOD_ICONS[payment.method]}
            tone={PAYMENT_STATUS_TONES[payment.status]}
            title={t(`payments.methods.${payment.method}`)}
            subtitle={joinDetails(
              formatDateTime(payment.at),
              payment.reference,
              payment.reversalReason,
            )}
            trailing={
              <Column gap="xs" align="flex-end">
                <AppText variant="subheading">{formatNumber(payment.amount)}</AppText>
                <Pill
                  tone={PAYMENT_STATUS_TONES[payment.status]}
                  label={t(`payments.statuses.${payment.status}`)}
                />
              </Column>
            }
            onPress={
              isPayee && (payment.status === 'pending' || payment.status === 'confirmed')
                ? () => setSelectedPayment(payment)
                : undefined
            }
          />
        ))}
      </ListCard>
      {selectedPayment?.status === 'confirmed' && (
        <PaymentReversalSheet payment={selectedPayment} onClose={() => setSelectedPayment(null)} />
      )}
      {selectedPayment?.status === 'pending' && (
        <PaymentReviewSheet payment={selectedPayment} onClose={() => setSelectedPayment(null)} />
      )}
    </>
  );
}
