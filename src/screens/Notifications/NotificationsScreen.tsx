import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryBoundary } from '../../components/feedback/QueryBoundary';
import { VirtualList } from '../../components/layout/VirtualList';
import { DeferredContent } from '../../components/screen/DeferredContent';
import { Screen } from '../../components/screen/Screen';
import { useAccount } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useSyncRefresh } from '../../hooks/useSyncRefresh';
import { useOpenNotification } from '../../navigation/notificationRouting';
import { dismissNotifications } from '../../services/notifications/dismissNotifications';
import { NotificationRow } from './components/NotificationRow';
import { useInbox } from './hooks/useInbox';

export function NotificationsScreen() {
  const { t } = useTranslation();
  const account = useAccount();
  const refreshRecords = useSyncRefresh();
  const openNotification = useOpenNotification();
  const { runAction, errorMessage } = useAction();
  const { query, unreadIds } = useInbox();
  const hasUnread = unreadIds.length > 0;

  return (
    <Screen
      title={t('notifications.title')}
      subtitle={hasUnread ? t('notifications.unreadCount', { count: unreadIds.length }) : undefined}
      isScrollable={false}
      errorMessage={errorMessage}
      footer={
        hasUnread && (
          <Button
            variant="secondary"
            icon="checkmark-done"
            label={t('notifications.markAllRead')}
            onPress={() => runAction(() => dismissNotifications(account, unreadIds))}
          />
        )
      }
    >
      <DeferredContent>
        <QueryBoundary query={query}>
          {notifications => (
            <VirtualList
              items={notifications}
              layout="rows"
              renderItem={notification => (
                <NotificationRow
                  notification={notification}
                  onPress={() => runAction(() => openNotification(notification))}
                />
              )}
              onRefresh={refreshRecords}
              emptyState={
                <EmptyState
                  icon="notifications"
                  title={t('notifications.emptyTitle')}
                  message={t('notifications.emptyMessage')}
                />
              }
            />
          )}
        </QueryBoundary>
      </DeferredContent>
    </Screen>
  );
}
