import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryBoundary } from '../../components/feedback/QueryBoundary';
import { VirtualList } from '../../components/layout/VirtualList';
import { Screen } from '../../components/screen/Screen';
import { useAccount } from '../../hooks/useAccount';
import { useIdentity } from '../../hooks/useIdentity';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useSyncRefresh } from '../../hooks/useSyncRefresh';
import {
  loadThreadSummaryPage,
  THREAD_COLLECTIONS,
} from '../../services/messaging/loadThreadSummaries';
import { SignInPrompt } from '../Common/SignInPrompt';
import { KeyTakeoverBanner } from './components/KeyTakeoverBanner';
import { ThreadRow } from './components/ThreadRow';

/** The tab from which each role starts a chat. */
const START_TABS_BY_ROLE = {
  customer: 'Find',
  owner: 'Jobs',
  mechanic: 'Jobs',
  driver: 'Home',
  retailer: 'Orders',
} as const;

export function ThreadListScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const startTab = START_TABS_BY_ROLE[useIdentity().role];
  const account = useAccount();
  const refreshRecords = useSyncRefresh();
  const query = usePagedQuery(['threadSummaries'], THREAD_COLLECTIONS, (_database, minCount) =>
    loadThreadSummaryPage(account, minCount),
  );

  if (account.isGuest) {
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
        {({ items, hasMore }) => (
          <VirtualList
            items={items}
            hasMore={hasMore}
            onEndReached={query.loadMore}
            layout="rows"
            renderItem={summary => <ThreadRow summary={summary} />}
            onRefresh={refreshRecords}
            emptyState={
              <EmptyState
                icon="chatbubbles"
                title={t('messages.emptyTitle')}
                message={t('messages.emptyMessage')}
                action={{
                  label: t(`messages.emptyActions.${startTab}`),
                  onPress: () => navigation.navigate('Tabs', { screen: startTab }),
                }}
              />
            }
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
