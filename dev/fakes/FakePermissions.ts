import type { PermissionGateway, PermissionName } from '../../src/platform/permissions';

export class FakePermissions implements PermissionGateway {
  readonly deniedNames = new Set<PermissionName>();
  openSettingsCount = 0;

  requestPermission(name: PermissionName) {
    return this.hasPermission(name);
  }

  async hasPermission(name: PermissionName) {
    return !this.deniedNames.has(name);
  }

  async openSettings() {
    this.openSettingsCount += 1;
  }
}
