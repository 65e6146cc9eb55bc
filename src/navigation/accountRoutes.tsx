import { SignUpScreen } from '../screens/Auth/SignUpScreen';
import { WelcomeScreen } from '../screens/Auth/WelcomeScreen';
import { SyncStatusScreen } from '../screens/Sync/SyncStatusScreen';
import { Stack } from './RootStack';

export type AccountRouteParams = {
  Welcome: undefined;
  SignUp: undefined;
  ProfileSetup: undefined;
  SyncStatus: undefined;
};

export const authRoutes = (
  <>
    <Stack.Screen name="Welcome" component={WelcomeScreen} />
    <Stack.Screen name="SignUp" component={SignUpScreen} />
  </>
);

export const accountRoutes = <Stack.Screen name="SyncStatus" component={SyncStatusScreen} />;
