import type { BluetoothCentral } from '../../src/platform/bluetooth';

export class FakeBluetooth implements BluetoothCentral {}
