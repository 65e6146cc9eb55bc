// tweetnacl looks for crypto.getRandomValues when it loads, so this import is first.
import 'react-native-get-random-values';
import { getReactNativePersistence } from 'firebase/auth';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { buildSettings } from './src/platform/native/buildSettings';
import { createNativePlatform } from './src/platform/native/createNativePlatform';
import { SessionManager } from './src/services/auth/SessionManager';
import { createFirebaseClient } from './src/services/firebase/createFirebaseClient';

const platform = createNativePlatform();
const firebase = createFirebaseClient({
  firebaseOptions: buildSettings.firebaseOptions,
  region: buildSettings.region,
  persistence: getReactNativePersistence(platform.openStorage('auth')),
});
const services = { platform, session: new SessionManager(platform, firebase) };

AppRegistry.registerComponent(appName, () => () => <App services={services} />);
