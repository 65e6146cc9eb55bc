import { z } from 'zod';
import type { BluetoothPeripheral } from '../../platform/bluetooth';
import type { DeviceServices } from '../../platform/PlatformServices';
import { parseJson } from '../../utils/parseJson';

const STORAGE_NAME = 'obd';
const ADAPTER_KEY = 'adapter';
const adapterSchema = z.object({ id: z.string(), name: z.string() });

export async function loadRememberedAdapter(
  device: DeviceServices,
): Promise<BluetoothPeripheral | null> {
  return parseJson(await device.openStorage(STORAGE_NAME).getItem(ADAPTER_KEY), adapterSchema);
}

export function saveRememberedAdapter(
  device: DeviceServices,
  adapter: BluetoothPeripheral,
): Promise<void> {
  return device.openStorage(STORAGE_NAME).setItem(ADAPTER_KEY, JSON.stringify(adapter));
}
