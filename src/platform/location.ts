import type { Position } from '../../domain/records/fieldSchemas';

export interface PositionWatchOptions {
  /** The text of the ongoing notification that Android requires. */
  notice: { title: string; body: string };
  onPosition(position: Position): void;
  /** The background service did not start. A missing fix is not an error. */
  onError(error: unknown): void;
}

export interface LocationProvider {
  /** Requires the location permission. Rejects when the device has no fix before its timeout. */
  getCurrentPosition(): Promise<Position>;
  /**
   * Reports fixes, with the screen off too, until the returned function is called. Requires the
   * location permission, and must start in the foreground. At most one watch may be active.
   */
  watchPosition(options: PositionWatchOptions): () => void;
}
