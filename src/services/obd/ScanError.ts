export type ScanFailureReason =
  | 'bluetooth_denied'
  | 'bluetooth_off'
  | 'bluetooth_unsupported'
  | 'no_adapter'
  | 'connection_failed'
  | 'not_elm327'
  | 'ignition_off'
  | 'connection_lost'
  | 'read_failed'
  | 'clear_rejected';

export class ScanError extends Error {
  constructor(readonly reason: ScanFailureReason) {
    super(`OBD scan failed with reason ${reason}`);
    this.name = 'ScanError';
  }
}
