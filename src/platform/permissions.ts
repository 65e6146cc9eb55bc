export type PermissionName = 'bluetooth' | 'camera' | 'location' | 'notifications';

export interface PermissionGateway {
  /** Prompts when the user has not decided yet. Resolves to whether the permission is granted. */
  requestPermission(name: PermissionName): Promise<boolean>;
  hasPermission(name: PermissionName): Promise<boolean>;
  openSettings(): Promise<void>;
}
