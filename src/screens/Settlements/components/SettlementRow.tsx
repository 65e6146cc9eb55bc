import { useNavigation } from '@react-navigation/native';
import type { Settlement } from '../../../../domain/earnings/settlement';
import { ListRow } from '../../../components/layout/ListRow';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIdentity } from '../../../hooks/useIdentity';
import { joinDetails } from '../../../utils/joinDetails';
import { SettlementStatusPill } from './SettlementStatusPill';

export function SettlementRow({ settlement }: { settlement: Settlement }) {
  const navigation = useNavigation();
  const { formatMoney, formatDay } = useFormatters();
  const isRetailer = useIdentity().business?.id === settlement.retailerId;

  return (
    <ListRow
      title={formatMoney(settlement.amount)}
      subtitle={joinDetails(
        isRetailer ? settlement.driverName : settlement.retailerName,
        formatDay(settlement.paidAt ?? settlement.requestedAt),
      )}
      trailing={<SettlementStatusPill settlement={settlement} />}
      onPress={() => navigation.navigate('Settlement', { settlementId: settlement.id })}
    />
  );
}
