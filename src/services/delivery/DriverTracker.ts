import { isTripTracked } from '../../../domain/delivery/trip';
import type { Position } from '../../../domain/records/fieldSchemas';
import { MS_PER_MINUTE } from '../../../domain/time/kigaliTime';
import type { PositionWatchOptions } from '../../platform/location';
import { Mutex } from '../../utils/Mutex';
import { Observable } from '../../utils/Observable';
import { Account } from '../account/Account';
import { SubscriptionGroup } from '../sync/SubscriptionGroup';
import { PositionPublisher } from './PositionPublisher';

/** A stationary or indoor phone can report no fixes, so one is requested at this interval. */
const HEARTBEAT_INTERVAL_MS = MS_PER_MINUTE;

/** Runs the location service while the driver is online or holds a trip. */
export class DriverTracker {
  /** null while the driver is offline, as after every launch. */
  readonly onlineVehicleId = new Observable<string | null>(null);
  readonly position = new Observable<Position | null>(null);

  private readonly publisher: PositionPublisher;
  private readonly mutex = new Mutex();
  private subscriptions: SubscriptionGroup | null = null;
  private watch: SubscriptionGroup | null = null;
  private trackedTripIds: string[] = [];

  constructor(
    private readonly account: Account,
    private readonly getNotice: () => PositionWatchOptions['notice'],
  ) {
    this.publisher = new PositionPublisher(account);
  }

  start(): void {
    const { database, device } = this.account;
    this.subscriptions = new SubscriptionGroup();
    this.subscriptions.addSubscription(device.isOnline.subscribe(this.refreshWatch));
    // The permission can change while the app is in the background.
    this.subscriptions.addSubscription(device.isForeground.subscribe(this.refreshWatch));
    this.subscriptions.addSubscription(
      database.changes.subscribe(collections => {
        if (collections.includes('trips') || collections.includes('vehicles')) {
          this.refreshWatch();
        }
      }),
    );
    this.refreshWatch();
  }

  stop(): void {
    this.subscriptions?.close();
    this.subscriptions = null;
    this.onlineVehicleId.setValue(null);
    this.stopWatch();
    this.publisher.withdrawPresence();
  }

  async goOnline(vehicleId: string, position: Position): Promise<void> {
    await this.mutex.runExclusive(async () => {
      await this.publisher.createPresence(vehicleId, position);
      this.position.setValue(position);
      this.onlineVehicleId.setValue(vehicleId);
    });
    await this.refreshWatch();
  }

  goOffline(): Promise<void> {
    this.onlineVehicleId.setValue(null);
    return this.refreshWatch();
  }

  refreshWatch = (): Promise<void> =>
    this.mutex.runExclusive(() => this.reconcileWatch()).catch(this.account.device.reportError);

  private async reconcileWatch(): Promise<void> {
    const { id, database, device } = this.account;
    const trips = await database.queryRecords('trips', { view: 'active', where: { driverId: id } });
    const hasPermission = await device.permissions.hasPermission('location');
    const vehicleId = this.onlineVehicleId.getValue();
    const isOnline =
      hasPermission &&
      vehicleId !== null &&
      (await database.findRecord('vehicles', vehicleId)) !== null;

    this.trackedTripIds = trips.filter(isTripTracked).map(trip => trip.id);
    if (!isOnline) {
      this.onlineVehicleId.setValue(null);
      this.publisher.withdrawPresence();
    }
    if (this.subscriptions && hasPermission && (isOnline || trips.length > 0)) {
      this.startWatch();
      this.requestFix();
    } else {
      this.stopWatch();
    }
  }

  private startWatch(): void {
    const { location, isForeground, reportError } = this.account.device;
    if (this.watch || !isForeground.getValue()) {
      return;
    }
    const timer = setInterval(this.requestFix, HEARTBEAT_INTERVAL_MS);
    this.watch = new SubscriptionGroup();
    this.watch.addSubscription(() => clearInterval(timer));
    this.watch.addSubscription(
      location.watchPosition({
        notice: this.getNotice(),
        onPosition: this.handlePosition,
        onError: reportError,
      }),
    );
  }

  private stopWatch(): void {
    this.watch?.close();
    this.watch = null;
    this.position.setValue(null);
  }

  private requestFix = (): void => {
    if (this.watch) {
      this.account.device.location
        .getCurrentPosition()
        .then(this.handlePosition, () => this.position.setValue(null));
    }
  };

  private handlePosition = (position: Position): void => {
    if (this.watch) {
      this.position.setValue(position);
      this.publisher.publishPosition(
        position,
        this.onlineVehicleId.getValue(),
        this.trackedTripIds,
      );
    }
  };
}
