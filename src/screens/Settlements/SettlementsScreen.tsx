import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryBoundary } from '../../components/feedback/QueryBoundary';
import { Skeleton } from '../../components/feedback/Skeleton';
import { VirtualList } from '../../components/layout/VirtualList';
import { Screen } from '../../components/screen/Screen';
import { useSyncRefresh } from '../../hooks/useSyncRefresh';
import { SettlementRow } from './components/SettlementRow';
import { SettlementTotalsCard } from './components/SettlementTotalsCard';
import { useSettlements } from './hooks/useSettlements';

export function SettlementsScreen() {
  const { t } = useTranslation();
  const refreshRecords = useSyncRefresh();
  const query = useSettlements();

  return (
    <Screen title={t('earnings.settlements')} isScrollable={false}>
      <QueryBoundary query={query} skeleton={<Skeleton shape="rows" />}>
        {settlements => (
          <VirtualList
            layout="rows"
            items={settlements}
            header={
              settlements.length > 0 ? (
                <SettlementTotalsCard settlements={settlements} />
              ) : undefined
            }
            onRefresh={refreshRecords}
            renderItem={settlement => <SettlementRow settlement={settlement} />}
            emptyState={
              <EmptyState
                icon="wallet-outline"
                tone="neutral"
                title={t('earnings.noSettlementsTitle')}
                message={t('earnings.noSettlementsMessage')}
              />
            }
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
