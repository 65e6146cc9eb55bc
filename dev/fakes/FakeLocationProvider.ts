import type { Position } from '../../domain/records/fieldSchemas';
import { KIGALI_CENTER } from '../../src/constants/kigaliCenter';
import type { LocationProvider, PositionWatchOptions } from '../../src/platform/location';
import type { PermissionGateway } from '../../src/platform/permissions';

export class FakeLocationProvider implements LocationProvider {
  /** null simulates a device without a fix. */
  position: Position | null = KIGALI_CENTER;

  private watch: PositionWatchOptions | null = null;

  constructor(private readonly permissions: PermissionGateway) {}

  get isWatching(): boolean {
    return this.watch !== null;
  }

  /** Moves the device, and reports the fix to the active watch. */
  setPosition(position: Position): void {
    this.position = position;
    this.watch?.onPosition(position);
  }

  watchPosition(options: PositionWatchOptions) {
    if (this.watch) {
      throw new Error('watchPosition was called while a watch is active');
    }
    this.watch = options;
    return () => {
      this.watch = null;
    };
  }

  async getCurrentPosition() {
    if (!(await this.permissions.hasPermission('location'))) {
      throw new Error('Geolocation failed with code 1');
    }
    if (!this.position) {
      throw new Error('Geolocation failed with code 3');
    }
    return this.position;
  }
}
