import type { ThreadSubject } from '../../domain/messaging/threadSubject';
import { UnreadMessagesBadge } from '../screens/Messages/components/UnreadMessagesBadge';
import { ThreadListScreen } from '../screens/Messages/ThreadListScreen';
import { ThreadScreen } from '../screens/Messages/ThreadScreen';
import { NotificationSettingsScreen } from '../screens/Notifications/NotificationSettingsScreen';
import { NotificationsScreen } from '../screens/Notifications/NotificationsScreen';
import { Stack } from './RootStack';
import type { TabDefinition } from './tabs';

export type MessagingRouteParams = {
  Thread: { subject: ThreadSubject };
  Notifications: undefined;
  NotificationSettings: undefined;
};

export const messagingRoutes = (
  <>
    {/* One screen per thread, so that a pressed notification cannot move a draft to another. */}
    <Stack.Screen
      name="Thread"
      component={ThreadScreen}
      getId={({ params }) => JSON.stringify(params.subject)}
    />
    <Stack.Screen name="Notifications" component={NotificationsScreen} />
    <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
  </>
);

export type MessagingTabParams = { Messages: undefined };

export const messagingTabs: TabDefinition[] = [
  {
    name: 'Messages',
    component: ThreadListScreen,
    icon: 'chatbubbles',
    Badge: UnreadMessagesBadge,
  },
];
