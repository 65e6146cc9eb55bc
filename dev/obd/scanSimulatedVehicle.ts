import type { ScanResult } from '../../domain/obd/scan';
import { ObdScanner } from '../../src/services/obd/ObdScanner';
import { createFakeDevice } from '../fakes/createFakeDevice';
import { createMemoryStorageFactory } from '../fakes/MemoryStorage';
import type { SimulatedVehicle } from './simulatedVehicles';

/** Runs the app's scanner against one simulated adapter, on a device of its own. */
export async function scanSimulatedVehicle(vehicle: SimulatedVehicle, fragmentSize = 20) {
  const device = createFakeDevice(createMemoryStorageFactory());
  device.bluetooth.latencyMs = 0;
  device.bluetooth.fragmentSize = fragmentSize;
  device.bluetooth.addAdapter('Adapter', vehicle);
  const scanner = new ObdScanner(device);
  await scanner.selectAdapter({ id: 'Adapter', name: 'Adapter' });
  return { device, scanner, state: scanner.state.getValue() };
}

export async function readSimulatedResult(vehicle: SimulatedVehicle): Promise<ScanResult> {
  const { state } = await scanSimulatedVehicle(vehicle);
  if (state.phase !== 'completed') {
    throw new Error(`Expected phase completed, got ${state.phase}`);
  }
  return state.result;
}
