import type { TFunction } from 'i18next';
import { planReminders } from '../../../domain/health/planReminders';
import { getKigaliDate } from '../../../domain/time/kigaliTime';
import { buildVehicleOverview } from '../../../domain/vehicles/buildVehicleOverview';
import { Mutex } from '../../utils/Mutex';
import { Account } from '../account/Account';
import { loadAllVehicleRecords, VEHICLE_RECORD_COLLECTIONS } from '../vehicles/loadVehicleRecords';
import { buildReminderNotification } from './buildReminderNotification';
import { reconcileNotifications } from './reconcileNotifications';

/** Coalesces a burst of changes, and lets the screen render a save first. */
const REFRESH_DELAY_MS = 300;

/** Keeps the device's local notifications consistent with an account's documents and services. */
export class ReminderScheduler {
  private readonly mutex = new Mutex();
  private timer: ReturnType<typeof setTimeout> | undefined;
  private hasRequestedPermission = false;
  private isStopped = false;

  constructor(
    private readonly account: Account,
    private readonly t: TFunction,
  ) {}

  /** Refreshes now and after each relevant change. Returns the function that stops the scheduler. */
  start(): () => void {
    const unsubscribeFromSync = this.account.sync.downloadStatus.subscribe(this.requestRefresh);
    const unsubscribeFromRecords = this.account.database.changes.subscribe(collections => {
      if (collections.some(collection => VEHICLE_RECORD_COLLECTIONS.includes(collection))) {
        this.requestRefresh();
      }
    });
    this.requestRefresh();

    return () => {
      this.isStopped = true;
      clearTimeout(this.timer);
      unsubscribeFromSync();
      unsubscribeFromRecords();
    };
  }

  requestRefresh = (): void => {
    clearTimeout(this.timer);
    this.timer = setTimeout(
      () => this.refreshReminders().catch(this.account.device.reportError),
      REFRESH_DELAY_MS,
    );
  };

  refreshReminders(): Promise<void> {
    const { database, device, queryCache } = this.account;

    return this.mutex.runExclusive(async () => {
      if (!this.hasCompleteRecords()) {
        return;
      }
      const vehicleRecords = await loadAllVehicleRecords(database);
      const isPermissionMissing = vehicleRecords.length > 0 && !(await this.checkPermission());
      if (isPermissionMissing || this.isStopped) {
        return;
      }
      const today = getKigaliDate(device.getCurrentTime());
      const plan = vehicleRecords
        .flatMap(records => planReminders(buildVehicleOverview(records, today), today))
        .map(reminder => buildReminderNotification(this.t, reminder, today));
      // Sign-out cancels every notification and clears queryCache, so the two stay consistent.
      await reconcileNotifications(device.notifier, queryCache, plan, today);
    });
  }

  /** During a download, a vehicle can arrive before the job or renewal that makes it up to date. */
  private hasCompleteRecords(): boolean {
    const { isGuest, sync } = this.account;
    const hasCursors = VEHICLE_RECORD_COLLECTIONS.every(collection =>
      sync.state.getCursor(collection),
    );
    return isGuest || (hasCursors && sync.downloadStatus.getValue().phase !== 'downloading');
  }

  /** Prompts at most once per launch. */
  private checkPermission(): Promise<boolean> {
    const { permissions } = this.account.device;
    if (this.hasRequestedPermission) {
      return permissions.hasPermission('notifications');
    }
    this.hasRequestedPermission = true;
    return permissions.requestPermission('notifications');
  }
}
