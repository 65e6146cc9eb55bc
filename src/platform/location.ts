import type { Position } from '../../domain/records/fieldSchemas';

export interface LocationProvider {
  /** Requires the location permission. Rejects when the device has no fix before its timeout. */
  getCurrentPosition(): Promise<Position>;
}
