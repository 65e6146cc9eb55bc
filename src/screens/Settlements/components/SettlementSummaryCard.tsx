import { useTranslation } from 'react-i18next';
import type { Settlement } from '../../../../domain/earnings/settlement';
import { formatPhone } from '../../../../domain/input/phoneNumber';
import { AppText } from '../../../components/content/AppText';
import { Avatar } from '../../../components/content/Avatar';
import { Stat } from '../../../components/content/Stat';
import { Timeline } from '../../../components/content/Timeline';
import { Card } from '../../../components/layout/Card';
import { Column } from '../../../components/layout/Column';
import { Divider } from '../../../components/layout/Divider';
import { Row } from '../../../components/layout/Row';
import { useFormatters } from '../../../hooks/useFormatters';
import { PendingSyncLabel } from '../../Common/PendingSyncLabel';
import { useSettlementPartyName } from '../hooks/useSettlementPartyName';
import { SettlementStatusPill } from './SettlementStatusPill';

export function SettlementSummaryCard({ settlement }: { settlement: Settlement }) {
  const { amount, driverPhone, requestedAt, paidAt, reference } = settlement;
  const { t } = useTranslation();
  const { formatMoney, formatDateTime } = useFormatters();
  const partyName = useSettlementPartyName(settlement);
  const events = [
    { title: t('earnings.settlementRequested'), detail: formatDateTime(requestedAt) },
    ...(paidAt === null
      ? []
      : [{ title: t('earnings.settlementPaid'), detail: formatDateTime(paidAt) }]),
  ];

  return (
    <Card>
      <Row>
        <Avatar name={partyName} />
        <Column flex={1}>
          <AppText variant="subheading">{partyName}</AppText>
          <AppText variant="caption" color="muted">
            {t('earnings.payee', { phone: formatPhone(driverPhone) })}
          </AppText>
        </Column>
      </Row>
      <Row gap="xs" justify="space-between" canWrap>
        <AppText variant="display">{formatMoney(amount)}</AppText>
        <SettlementStatusPill settlement={settlement} />
      </Row>
      <PendingSyncLabel recordId={settlement.id} />
      <Divider />
      <Timeline events={events} />
      {reference !== null && <Stat label={t('earnings.reference')} value={reference} />}
    </Card>
  );
}
