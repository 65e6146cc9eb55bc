import type { BluetoothCentral } from '../bluetooth';

export function createNativeBluetooth(): BluetoothCentral {
  return {};
}
