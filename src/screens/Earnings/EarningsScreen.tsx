import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  getReportPeriod,
  REPORT_UNITS,
  type ReportUnit,
} from '../../../domain/reports/reportPeriod';
import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryBoundary } from '../../components/feedback/QueryBoundary';
import { Skeleton } from '../../components/feedback/Skeleton';
import { Column } from '../../components/layout/Column';
import { SectionTitle } from '../../components/layout/SectionTitle';
import { VirtualList } from '../../components/layout/VirtualList';
import { Screen } from '../../components/screen/Screen';
import { useAction } from '../../hooks/useAction';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useSyncRefresh } from '../../hooks/useSyncRefresh';
import { PeriodStepper } from '../Reports/components/PeriodStepper';
import { SettlementsSection } from '../Settlements/components/SettlementsSection';
import { DeliveredTripRow } from './components/DeliveredTripRow';
import { EarningsChartCard } from './components/EarningsChartCard';
import { UnsettledBalanceCard } from './components/UnsettledBalanceCard';
import { useDeliveredTrips } from './hooks/useDeliveredTrips';

function NoDeliveriesState() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="wallet"
      title={t('earnings.emptyTitle')}
      message={t('earnings.emptyMessage')}
      action={{
        label: t('earnings.seeOffers'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Home' }),
      }}
    />
  );
}

export function EarningsScreen() {
  const { t } = useTranslation();
  const refreshRecords = useSyncRefresh();
  const { runAction, errorMessage } = useAction();
  const [unit, setUnit] = useState<ReportUnit>('week');
  const [offset, setOffset] = useState(0);
  const period = getReportPeriod(unit, useCurrentTime(), offset);
  const query = useDeliveredTrips(period);
  const trips = query.data ?? [];

  const header = (
    <Column gap="md">
      <SegmentedControl
        options={REPORT_UNITS.map(value => ({ value, label: t(`reports.units.${value}`) }))}
        value={unit}
        onChange={value => {
          setUnit(value);
          setOffset(0);
        }}
      />
      <PeriodStepper periodUnit={unit} offset={offset} maxOffset={0} onChange={setOffset} />
      <QueryBoundary query={query} skeleton={<Skeleton count={1} />}>
        {() => <EarningsChartCard trips={trips} unit={unit} period={period} />}
      </QueryBoundary>
      <UnsettledBalanceCard runAction={runAction} />
      <SettlementsSection title={t('earnings.settlements')} />
      {trips.length > 0 && <SectionTitle title={t('earnings.trips')} />}
    </Column>
  );

  return (
    <Screen title={t('common.tabs.Earnings')} isScrollable={false} errorMessage={errorMessage}>
      <VirtualList
        layout="rows"
        header={header}
        items={trips}
        onRefresh={refreshRecords}
        renderItem={trip => <DeliveredTripRow trip={trip} />}
        emptyState={query.data && <NoDeliveriesState />}
      />
    </Screen>
  );
}
