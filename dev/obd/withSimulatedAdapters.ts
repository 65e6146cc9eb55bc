import type { BluetoothCentral } from '../../src/platform/bluetooth';
import { FakeBluetooth } from '../fakes/FakeBluetooth';

/** Lists the simulated adapters beside real ones. A device without a radio lists only them. */
export function withSimulatedAdapters(radio: BluetoothCentral): BluetoothCentral {
  const simulator = new FakeBluetooth();

  return {
    async getState() {
      const state = await radio.getState();
      return state === 'unsupported' ? 'ready' : state;
    },
    async discoverDevices(onDevice, signal) {
      await simulator.discoverDevices(onDevice);
      if ((await radio.getState()) === 'ready') {
        await radio.discoverDevices(onDevice, signal);
      }
    },
    connectDevice(deviceId, signal) {
      return (simulator.devices.has(deviceId) ? simulator : radio).connectDevice(deviceId, signal);
    },
  };
}
