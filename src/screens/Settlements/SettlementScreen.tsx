import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Settlement } from '../../../domain/earnings/settlement';
import { QueryScreen } from '../../components/screen/QueryScreen';
import { Screen } from '../../components/screen/Screen';
import { useIdentity } from '../../hooks/useIdentity';
import { useRecord } from '../../hooks/useRecords';
import type { RouteProps } from '../../navigation/routes';
import { SettlementPaymentForm } from './components/SettlementPaymentForm';
import { SettlementSummaryCard } from './components/SettlementSummaryCard';
import { SettlementTrips } from './components/SettlementTrips';

function SettlementDetails({ settlement }: { settlement: Settlement }) {
  const { t } = useTranslation();
  const { business } = useIdentity();
  // Fixed at mount, so that the form stays until its own submission leaves the screen.
  const [isPayable] = useState(
    settlement.status === 'requested' && business?.id === settlement.retailerId,
  );

  return isPayable ? (
    <SettlementPaymentForm settlement={settlement} />
  ) : (
    <Screen title={t('earnings.settlement')}>
      <SettlementSummaryCard settlement={settlement} />
      <SettlementTrips settlement={settlement} />
    </Screen>
  );
}

export function SettlementScreen({ route }: RouteProps<'Settlement'>) {
  const { t } = useTranslation();
  const query = useRecord('settlements', route.params.settlementId);

  return (
    <QueryScreen title={t('earnings.settlement')} query={query}>
      {settlement => <SettlementDetails settlement={settlement} />}
    </QueryScreen>
  );
}
