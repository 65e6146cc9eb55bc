import type { Position } from '../../domain/records/fieldSchemas';
import { KIGALI_CENTER } from '../../src/constants/kigaliCenter';
import type { LocationProvider } from '../../src/platform/location';
import type { PermissionGateway } from '../../src/platform/permissions';

export class FakeLocationProvider implements LocationProvider {
  /** null simulates a device without a fix. */
  position: Position | null = KIGALI_CENTER;

  constructor(private readonly permissions: PermissionGateway) {}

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
