import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { browserSessionPersistence } from 'firebase/auth';
import { createRoot } from 'react-dom/client';
import { App } from '../../src/App';
import type { PlatformServices } from '../../src/platform/PlatformServices';
import { SessionManager } from '../../src/services/auth/SessionManager';
import { createId } from '../../src/utils/createId';
import { createEmulatorClient } from '../emulators/createEmulatorClient';
import { getPorts } from '../emulators/ports';
import { createFakeDevice } from '../fakes/createFakeDevice';
import { FakeDatePicker } from '../fakes/FakeDatePicker';
import { FakeMapView } from '../fakes/FakeMapView';
import { withTestLoginKeys } from '../seed/testLoginKeys';
import { browserFilePicker } from './browserFilePicker';
import { createBrowserSharing } from './createBrowserSharing';
import { loadDeviceFaults, saveDeviceFault, type DeviceFault } from './previewControls';
import { startSimulatedRide } from './startSimulatedRide';

// sessionStorage is per tab and survives a reload, so each tab is one phone.
const deviceId = sessionStorage.getItem('deviceId') ?? createId();
sessionStorage.setItem('deviceId', deviceId);

const device = createFakeDevice(name => createAsyncStorage(`${deviceId}-${name}`));
const platform: PlatformServices = {
  ...device,
  getDeviceLocale: () => navigator.language,
  reportError: error => console.error(error),
  filePicker: browserFilePicker,
  sharing: createBrowserSharing(device.fileSystem),
  DatePicker: FakeDatePicker,
  MapView: FakeMapView,
  keychain: withTestLoginKeys(device.keychain, () => session.getAccount()),
};
const session = new SessionManager(
  platform,
  createEmulatorClient({ ports: getPorts(), persistence: browserSessionPersistence }),
);

function setFault(fault: DeviceFault, isActive: boolean): void {
  saveDeviceFault(fault, isActive);
  if (fault === 'offline') {
    device.isOnline.setValue(!isActive);
  } else if (fault === 'biometrics') {
    device.biometrics.defaultResult = isActive ? 'failed' : 'verified';
  } else if (isActive) {
    device.permissions.deniedNames.add(fault);
  } else {
    device.permissions.deniedNames.delete(fault);
  }
}

loadDeviceFaults().forEach(fault => setFault(fault, true));

let stopRide: (() => void) | null = null;

window.previewControls = {
  setFault,
  setPosition: position => device.location.setPosition(position),
  setRiding(isRiding) {
    stopRide?.();
    stopRide = isRiding ? startSimulatedRide(session, device.location) : null;
  },
  async signIn(credentials) {
    await session.signOut();
    await session.signIn(credentials);
  },
  isSynced() {
    const account = session.getAccount();
    return (
      account?.sync.downloadStatus.getValue().phase === 'upToDate' &&
      account.outbox.queue.getEntries().every(entry => entry.rejection) &&
      account.files.uploads.getEntries().every(upload => !upload.parent)
    );
  },
};

createRoot(document.getElementById('root')!).render(<App services={{ platform, session }} />);
