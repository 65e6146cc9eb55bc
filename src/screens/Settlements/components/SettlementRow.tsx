import { useNavigation } from '@react-navigation/native';
import type { Settlement } from '../../../../domain/earnings/settlement';
import { AppText } from '../../../components/content/AppText';
import { Avatar } from '../../../components/content/Avatar';
import { ListRow } from '../../../components/layout/ListRow';
import { Row } from '../../../components/layout/Row';
import { useFormatters } from '../../../hooks/useFormatters';
import { useSettlementPartyName } from '../hooks/useSettlementPartyName';
import { SettlementStatusPill } from './SettlementStatusPill';

export function SettlementRow({ settlement }: { settlement: Settlement }) {
  const navigation = useNavigation();
  const { formatMoney, formatDay } = useFormatters();
  const partyName = useSettlementPartyName(settlement);

  return (
    <ListRow
      leading={<Avatar name={partyName} />}
      title={formatMoney(settlement.amount)}
      subtitle={partyName}
      onPress={() => navigation.navigate('Settlement', { settlementId: settlement.id })}
    >
      <Row gap="sm" canWrap>
        <SettlementStatusPill settlement={settlement} />
        <AppText variant="caption" color="muted">
          {formatDay(settlement.paidAt ?? settlement.requestedAt)}
        </AppText>
      </Row>
    </ListRow>
  );
}
