import type { TabDefinition } from './tabs';

export type MessagingRouteParams = { Notifications: undefined };

export const messagingRoutes = <></>;

export type MessagingTabParams = { Messages: undefined };

export const messagingTabs: TabDefinition[] = [];
