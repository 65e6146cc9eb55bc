import type { ReadonlyObservable } from '../utils/Observable';

export interface BluetoothPeripheral {
  id: string;
  name: string;
}

export interface ByteStream {
  isOpen: ReadonlyObservable<boolean>;
  writeBytes(bytes: Uint8Array): Promise<void>;
  /** Returns the unsubscribe function. */
  subscribe(listener: (bytes: Uint8Array) => void): () => void;
  close(): void;
}

export type BluetoothState = 'ready' | 'off' | 'denied' | 'unsupported';

export interface BluetoothCentral {
  /** Resolves once the radio's state is known. */
  getState(): Promise<BluetoothState>;
  /** Reports named devices, possibly repeatedly, until the search period ends or signal aborts. */
  discoverDevices(
    onDevice: (device: BluetoothPeripheral) => void,
    signal: AbortSignal,
  ): Promise<void>;
  /** Resolves to null for a device without a serial service. Aborting signal disconnects. */
  connectDevice(deviceId: string, signal: AbortSignal): Promise<ByteStream | null>;
}
