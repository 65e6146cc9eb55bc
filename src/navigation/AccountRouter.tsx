import { useMemo } from 'react';
import { findRoleBusiness } from '../../domain/business/findRoleBusiness';
import { useAccount } from '../hooks/useAccount';
import { IdentityContext } from '../hooks/useIdentity';
import { usePreferences } from '../hooks/usePreferences';
import { useLocalQuery } from '../hooks/useRecords';
import { DriverTrackerProvider } from '../providers/DriverTrackerProvider';
import { ProfileSetupScreen } from '../screens/Auth/ProfileSetupScreen';
import { LaunchView } from '../screens/Common/LaunchView';
import { PrivacyScreen } from '../screens/Settings/PrivacyScreen';
import { accountRoutes, authRoutes } from './accountRoutes';
import { deliveryRoutes } from './deliveryRoutes';
import { diagnosticsRoutes } from './diagnosticsRoutes';
import { garageRoutes } from './garageRoutes';
import { messagingRoutes } from './messagingRoutes';
import { RoleTabs } from './RoleTabs';
import { RootStack, Stack } from './RootStack';
import { stockRoutes } from './stockRoutes';
import { vehicleRoutes } from './vehicleRoutes';

/** Shows profile set-up until the account has a profile, and the role's tabs after that. */
export function AccountRouter() {
  const account = useAccount();
  const { activeRole } = usePreferences().preferences;
  const query = useLocalQuery(['identity'], ['profiles', 'businesses'], async database => ({
    profile: await database.findRecord('profiles', account.id),
    businesses: await database.queryRecords('businesses'),
  }));

  const { profile = null, businesses = [] } = query.data ?? {};
  const role =
    profile?.roles.find(candidate => candidate === activeRole) ?? profile?.roles[0] ?? 'customer';
  const business = profile && findRoleBusiness(profile, role, businesses);
  const identity = useMemo(() => ({ profile, role, business }), [profile, role, business]);

  if (!query.data) {
    return <LaunchView error={query.error} onRetry={query.refetch} />;
  }
  if (!profile && !account.isGuest) {
    return (
      <RootStack>
        <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
      </RootStack>
    );
  }
  return (
    <IdentityContext value={identity}>
      <DriverTrackerProvider>
        <RootStack>
          <Stack.Screen name="Tabs" component={RoleTabs} />
          {account.isGuest && authRoutes}
          {accountRoutes}
          {garageRoutes}
          {vehicleRoutes}
          {stockRoutes}
          {deliveryRoutes}
          {messagingRoutes}
          {diagnosticsRoutes}
        </RootStack>
      </DriverTrackerProvider>
    </IdentityContext>
  );
}
