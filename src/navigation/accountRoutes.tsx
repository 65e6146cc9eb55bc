import { SignUpScreen } from '../screens/Auth/SignUpScreen';
import { WelcomeScreen } from '../screens/Auth/WelcomeScreen';
import { AccountDeletionScreen } from '../screens/Settings/AccountDeletionScreen';
import { PrivacyScreen } from '../screens/Settings/PrivacyScreen';
import { ProfileScreen } from '../screens/Settings/ProfileScreen';
import { SyncStatusScreen } from '../screens/Sync/SyncStatusScreen';
import { Stack } from './RootStack';

export type AccountRouteParams = {
  Welcome: undefined;
  SignUp: undefined;
  ProfileSetup: undefined;
  SyncStatus: undefined;
  Profile: undefined;
  Privacy: undefined;
  AccountDeletion: undefined;
};

export const authRoutes = (
  <>
    <Stack.Screen name="Welcome" component={WelcomeScreen} />
    <Stack.Screen name="SignUp" component={SignUpScreen} />
  </>
);

export const accountRoutes = (
  <>
    <Stack.Screen name="SyncStatus" component={SyncStatusScreen} />
    <Stack.Screen name="Profile" component={ProfileScreen} />
    <Stack.Screen name="Privacy" component={PrivacyScreen} />
    <Stack.Screen name="AccountDeletion" component={AccountDeletionScreen} />
  </>
);
