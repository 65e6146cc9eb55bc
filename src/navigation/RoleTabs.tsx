import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { Role } from '../../domain/account/roles';
import { useIdentity } from '../hooks/useIdentity';
import { useMessaging } from '../hooks/useMessaging';
import { usePushNotifications } from '../hooks/usePushNotifications';
import { useReminders } from '../hooks/useReminders';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { driverTabs } from './deliveryRoutes';
import { garageHomeTab, jobsTab, mechanicTabs } from './garageRoutes';
import { messagingTabs } from './messagingRoutes';
import { useNotificationRouting } from './notificationRouting';
import type { TabParams } from './routes';
import { garageStockTabs, retailerTabs } from './stockRoutes';
import { TabBar } from './TabBar';
import type { TabDefinition } from './tabs';
import { customerHomeTab, findTab, vehiclesTab } from './vehicleRoutes';

const Tabs = createBottomTabNavigator<TabParams>();

const COMMON_TABS: TabDefinition[] = [
  ...messagingTabs,
  { name: 'Settings', component: SettingsScreen, icon: 'settings' },
];

const TABS_BY_ROLE: Record<Role, TabDefinition[]> = {
  customer: [customerHomeTab, vehiclesTab, findTab, ...COMMON_TABS],
  owner: [garageHomeTab, jobsTab, ...garageStockTabs, ...COMMON_TABS],
  mechanic: [...mechanicTabs, ...COMMON_TABS],
  driver: [...driverTabs, ...COMMON_TABS],
  retailer: [...retailerTabs, ...COMMON_TABS],
};

export function RoleTabs() {
  const { role } = useIdentity();
  useReminders();
  useMessaging();
  usePushNotifications();
  useNotificationRouting();
  const tabs = TABS_BY_ROLE[role];
  const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} tabs={tabs} />;

  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      {tabs.map(tab => (
        <Tabs.Screen
          key={tab.name}
          navigationKey={role}
          name={tab.name}
          component={tab.component}
        />
      ))}
    </Tabs.Navigator>
  );
}
