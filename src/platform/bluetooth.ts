export interface BluetoothCentral {}
