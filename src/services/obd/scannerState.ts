import type { ScanResult } from '../../../domain/obd/scan';
import type { BluetoothPeripheral } from '../../platform/bluetooth';
import type { ScanFailureReason } from './ScanError';

export const SCAN_STEPS = ['adapter', 'vehicle', 'codes', 'details'] as const;
export type ScanStep = (typeof SCAN_STEPS)[number] | 'clearing';

export type ScannerState =
  | { phase: 'idle' }
  | { phase: 'selecting'; devices: BluetoothPeripheral[]; isSearching: boolean }
  | { phase: 'running'; step: ScanStep }
  | { phase: 'completed'; adapter: BluetoothPeripheral; isConnected: boolean; result: ScanResult }
  | { phase: 'failed'; reason: ScanFailureReason };
