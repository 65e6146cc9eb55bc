// The entry point of debug builds: the native adapters, connected to the local emulators.
// tweetnacl looks for crypto.getRandomValues when it loads, so this import is first.
import 'react-native-get-random-values';
import { getReactNativePersistence } from 'firebase/auth';
import { AppRegistry } from 'react-native';
import { name as appName } from '../app.json';
import { App } from '../src/App';
import { createNativePlatform } from '../src/platform/native/createNativePlatform';
import { SessionManager } from '../src/services/auth/SessionManager';
import { createEmulatorClient } from './emulators/createEmulatorClient';
import { getPorts } from './emulators/ports';
import { FakePushGateway } from './fakes/FakePushGateway';
import { withSimulatedAdapters } from './obd/withSimulatedAdapters';

const nativePlatform = createNativePlatform();
const platform = {
  ...nativePlatform,
  bluetooth: withSimulatedAdapters(nativePlatform.bluetooth),
  push: new FakePushGateway(),
};
const firebase = createEmulatorClient({
  ports: getPorts(0),
  persistence: getReactNativePersistence(platform.openStorage('auth')),
});
const services = { platform, session: new SessionManager(platform, firebase) };

AppRegistry.registerComponent(appName, () => () => <App services={services} />);
