import type { Position } from '../../domain/records/fieldSchemas';
import type { PermissionName } from '../../src/platform/permissions';
import type { Credentials } from '../../src/services/auth/credentials';

export type DeviceFault = 'offline' | 'biometrics' | PermissionName;

/** What the side panel and the browser tests can do to the previewed phone. */
export interface PreviewControls {
  signIn(credentials: Credentials): Promise<void>;
  setFault(fault: DeviceFault, isActive: boolean): void;
  setPosition(position: Position): void;
  /** Starts or stops a simulated ride to the driver's next stop. */
  setRiding(isRiding: boolean): void;
  /** True when the cache is up to date and nothing is waiting to be sent. */
  isSynced(): boolean;
}

declare global {
  interface Window {
    previewControls?: PreviewControls;
  }
}

const FAULTS_KEY = 'deviceFaults';

export function loadDeviceFaults(): DeviceFault[] {
  return JSON.parse(sessionStorage.getItem(FAULTS_KEY) ?? '[]');
}

export function saveDeviceFault(fault: DeviceFault, isActive: boolean): void {
  const otherFaults = loadDeviceFaults().filter(candidate => candidate !== fault);
  sessionStorage.setItem(
    FAULTS_KEY,
    JSON.stringify(isActive ? [...otherFaults, fault] : otherFaults),
  );
}
