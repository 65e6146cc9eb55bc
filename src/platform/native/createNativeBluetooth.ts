import { fromUint8Array, toUint8Array } from 'js-base64';
import {
  BleManager,
  ScanMode,
  State,
  type Characteristic,
  type Device,
} from 'react-native-ble-plx';
import { Emitter } from '../../utils/Emitter';
import { Mutex } from '../../utils/Mutex';
import { Observable } from '../../utils/Observable';
import { withTimeout } from '../../utils/withTimeout';
import type {
  BluetoothCentral,
  BluetoothPeripheral,
  BluetoothState,
  ByteStream,
} from '../bluetooth';
import { findSerialChannel, type SerialChannel } from './findSerialChannel';

const STATE_TIMEOUT_MS = 5000;
const DISCOVERY_DURATION_MS = 10_000;
const CONNECTION_TIMEOUT_MS = 10_000;
const DISCONNECTION_TIMEOUT_MS = 3000;

/** Returns null for the transient states, Unknown and Resetting. */
function convertState(state: State): BluetoothState | null {
  switch (state) {
    case State.PoweredOn:
      return 'ready';
    case State.PoweredOff:
      return 'off';
    case State.Unauthorized:
      return 'denied';
    case State.Unsupported:
      return 'unsupported';
    default:
      return null;
  }
}

function waitForState(manager: BleManager): Promise<BluetoothState> {
  return new Promise(resolve => {
    const timer = setTimeout(() => resolveState('off'), STATE_TIMEOUT_MS);
    const subscription = manager.onStateChange(state => resolveState(convertState(state)), true);

    function resolveState(state: BluetoothState | null) {
      if (state) {
        clearTimeout(timer);
        subscription.remove();
        resolve(state);
      }
    }
  });
}

function scanForDevices(
  manager: BleManager,
  onDevice: (device: BluetoothPeripheral) => void,
  signal: AbortSignal,
): Promise<void> {
  return new Promise(resolve => {
    const timer = setTimeout(stopScan, DISCOVERY_DURATION_MS);
    signal.addEventListener('abort', stopScan);

    function stopScan() {
      clearTimeout(timer);
      signal.removeEventListener('abort', stopScan);
      manager.stopDeviceScan().then(resolve, () => resolve());
    }

    // Many adapters do not advertise their serial service, so there is no UUID filter.
    manager
      .startDeviceScan(null, { scanMode: ScanMode.LowLatency }, (error, device) => {
        const name = device?.localName ?? device?.name;
        if (error) {
          stopScan();
        } else if (device && name) {
          onDevice({ id: device.id, name });
        }
      })
      .catch(stopScan);
  });
}

async function discoverChannel(device: Device) {
  await device.discoverAllServicesAndCharacteristics();
  const services = await device.services();
  const characteristics = await Promise.all(services.map(service => service.characteristics()));
  return findSerialChannel(characteristics.flat());
}

function openStream(
  device: Device,
  { notifier, writer }: SerialChannel<Characteristic>,
  disconnectDevice: () => void,
): ByteStream {
  const isOpen = new Observable(true);
  const emitter = new Emitter<Uint8Array>();
  const subscriptions = [
    device.onDisconnected(closeStream),
    notifier.monitor((error, characteristic) => {
      if (error) {
        closeStream();
      } else if (characteristic?.value) {
        emitter.emit(toUint8Array(characteristic.value));
      }
    }),
  ];

  function closeStream() {
    if (isOpen.getValue()) {
      isOpen.setValue(false);
      subscriptions.forEach(subscription => subscription.remove());
      disconnectDevice();
    }
  }

  return {
    isOpen,
    subscribe: emitter.subscribe,
    close: closeStream,
    async writeBytes(bytes) {
      const value = fromUint8Array(bytes);
      await (writer.isWritableWithResponse
        ? writer.writeWithResponse(value)
        : writer.writeWithoutResponse(value));
    },
  };
}

async function connectToSerialService(
  manager: BleManager,
  disconnectionMutex: Mutex,
  deviceId: string,
  signal: AbortSignal,
): Promise<ByteStream | null> {
  function disconnectDevice() {
    signal.removeEventListener('abort', disconnectDevice);
    // The call rejects when the device is already disconnected.
    disconnectionMutex
      .runExclusive(() =>
        withTimeout(manager.cancelDeviceConnection(deviceId), DISCONNECTION_TIMEOUT_MS),
      )
      .catch(() => undefined);
  }

  // A rescan reconnects at once, and an unfinished disconnection would cancel the new connection.
  if (await disconnectionMutex.runExclusive(async () => signal.aborted)) {
    return null;
  }
  signal.addEventListener('abort', disconnectDevice);
  try {
    const device = await withTimeout(manager.connectToDevice(deviceId), CONNECTION_TIMEOUT_MS);
    const channel = await withTimeout(discoverChannel(device), CONNECTION_TIMEOUT_MS);
    if (!channel || signal.aborted) {
      disconnectDevice();
      return null;
    }
    const stream = openStream(device, channel, disconnectDevice);
    signal.removeEventListener('abort', disconnectDevice);
    signal.addEventListener('abort', stream.close);
    return stream;
  } catch (error) {
    disconnectDevice();
    throw error;
  }
}

export function createNativeBluetooth(): BluetoothCentral {
  const disconnectionMutex = new Mutex();
  let manager: BleManager | undefined;
  // Constructing the manager shows the iOS permission prompt, so it waits for the first scan.
  const getManager = () => (manager ??= new BleManager());

  return {
    getState: () => waitForState(getManager()),
    discoverDevices: (onDevice, signal) => scanForDevices(getManager(), onDevice, signal),
    connectDevice: (deviceId, signal) =>
      connectToSerialService(getManager(), disconnectionMutex, deviceId, signal),
  };
}
