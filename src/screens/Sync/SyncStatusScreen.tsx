import { useTranslation } from 'react-i18next';
import { CardHeading } from '../../components/content/CardHeading';
import { Banner } from '../../components/feedback/Banner';
import { Card } from '../../components/layout/Card';
import { Column } from '../../components/layout/Column';
import { SectionTitle } from '../../components/layout/SectionTitle';
import { VirtualList } from '../../components/layout/VirtualList';
import { Screen } from '../../components/screen/Screen';
import { useAccount } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useFormatters } from '../../hooks/useFormatters';
import { useObservable } from '../../hooks/useObservable';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { OnlineButton } from '../Common/OnlineButton';
import { PendingEntryRow } from './components/PendingEntryRow';
import { PendingUploadRow } from './components/PendingUploadRow';
import { RejectedChanges } from './components/RejectedChanges';
import { useSyncSummary } from './hooks/useSyncSummary';

export function SyncStatusScreen() {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { sync } = useAccount();
  const { lastSyncedAt } = useObservable(sync.state.values);
  const { pendingEntries, pendingUploads, heldEntries, pendingCount, rejectedCount } =
    useSyncStatus();
  const summary = useSyncSummary();
  const { runAction, errorMessage } = useAction();

  const header = (
    <Column gap="md">
      <Card>
        <CardHeading
          {...summary}
          size="large"
          subtitle={
            lastSyncedAt
              ? t('sync.lastSynced', { time: formatDateTime(lastSyncedAt) })
              : t('sync.neverSynced')
          }
        />
      </Card>
      {rejectedCount > 0 && <RejectedChanges runAction={runAction} />}
      {pendingCount > 0 && <SectionTitle title={t('sync.waitingForNetwork')} />}
      {pendingCount + rejectedCount === 0 && (
        <Banner tone="neutral" icon="information-circle-outline" message={t('sync.explanation')} />
      )}
    </Column>
  );

  return (
    <Screen
      title={t('sync.title')}
      isScrollable={false}
      errorMessage={errorMessage}
      footer={
        <OnlineButton
          label={t(pendingCount > 0 ? 'sync.retryNow' : 'sync.syncNow')}
          onPress={() => sync.restartTransfers()}
        />
      }
    >
      <VirtualList
        layout="rows"
        header={header}
        items={[...pendingEntries, ...pendingUploads]}
        renderItem={item =>
          'type' in item ? (
            <PendingEntryRow entry={item} isHeld={heldEntries.has(item)} />
          ) : (
            <PendingUploadRow upload={item} />
          )
        }
      />
    </Screen>
  );
}
