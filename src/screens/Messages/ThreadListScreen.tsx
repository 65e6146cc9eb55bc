import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryBoundary } from '../../components/feedback/QueryBoundary';
import { VirtualList } from '../../components/layout/VirtualList';
import { Screen } from '../../components/screen/Screen';
import { useAccount } from '../../hooks/useAccount';
import { SignInPrompt } from '../Common/SignInPrompt';
import { KeyTakeoverBanner } from './components/KeyTakeoverBanner';
import { ThreadRow } from './components/ThreadRow';
import { useThreadSummaries } from './hooks/useThreadSummaries';

export function ThreadListScreen() {
  const { t } = useTranslation();
  const { isGuest, sync } = useAccount();
  const query = useThreadSummaries();

  if (isGuest) {
    return (
      <Screen title={t('common.tabs.Messages')}>
        <SignInPrompt message={t('messages.signInMessage')} />
      </Screen>
    );
  }
  return (
    <Screen title={t('common.tabs.Messages')} isScrollable={false}>
      <KeyTakeoverBanner />
      <QueryBoundary query={query}>
        {summaries => (
          <VirtualList
            items={summaries}
            layout="rows"
            renderItem={summary => <ThreadRow summary={summary} />}
            onRefresh={() => sync.restartTransfers()}
            emptyState={
              <EmptyState
                icon="chatbubbles"
                title={t('messages.emptyTitle')}
                message={t('messages.emptyMessage')}
              />
            }
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
