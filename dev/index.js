// The entry point of debug builds: the native adapters, connected to the local emulators.
import { getReactNativePersistence } from 'firebase/auth';
import { AppRegistry } from 'react-native';
import { name as appName } from '../app.json';
import { App } from '../src/App';
import { createNativePlatform } from '../src/platform/native/createNativePlatform';
import { SessionManager } from '../src/services/auth/SessionManager';
import { createEmulatorClient } from './emulators/createEmulatorClient';
import { getPorts } from './emulators/ports';

const platform = createNativePlatform();
const firebase = createEmulatorClient({
  ports: getPorts(0),
  persistence: getReactNativePersistence(platform.openStorage('auth')),
});
const services = { platform, session: new SessionManager(platform, firebase) };

AppRegistry.registerComponent(appName, () => () => <App services={services} />);
