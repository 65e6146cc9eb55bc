import { useTranslation } from 'react-i18next';
import type { Settlement } from '../../../../domain/earnings/settlement';
import { formatPhone } from '../../../../domain/input/phoneNumber';
import { AmountRow } from '../../../components/content/AmountRow';
import { Stat } from '../../../components/content/Stat';
import { Card } from '../../../components/layout/Card';
import { Divider } from '../../../components/layout/Divider';
import { Row } from '../../../components/layout/Row';
import { useFormatters } from '../../../hooks/useFormatters';
import { PendingSyncLabel } from '../../Common/PendingSyncLabel';
import { SettlementStatusPill } from './SettlementStatusPill';

export function SettlementSummaryCard({ settlement }: { settlement: Settlement }) {
  const { t } = useTranslation();
  const { formatMoney, formatDateTime } = useFormatters();
  const { amount, driverName, driverPhone, retailerName, requestedAt, paidAt, reference } =
    settlement;

  return (
    <Card>
      <Row justify="space-between" canWrap>
        <Stat size="display" label={retailerName} value={formatMoney(amount)} />
        <SettlementStatusPill settlement={settlement} />
      </Row>
      <PendingSyncLabel recordId={settlement.id} />
      <Divider />
      <AmountRow label={driverName} value={formatPhone(driverPhone)} />
      <AmountRow label={t('earnings.statuses.requested')} value={formatDateTime(requestedAt)} />
      {paidAt !== null && (
        <AmountRow label={t('earnings.statuses.paid')} value={formatDateTime(paidAt)} />
      )}
      {reference !== null && <Stat label={t('earnings.reference')} value={reference} />}
    </Card>
  );
}
