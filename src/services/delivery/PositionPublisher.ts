import type { Position } from '../../../domain/records/fieldSchemas';
import { isNetworkError, isPermissionDenied } from '../../utils/errorCodes';
import { Mutex } from '../../utils/Mutex';
import { Account } from '../account/Account';
import { deletePresence, savePresence, saveTripPosition } from './positionWrites';

const TRIP_INTERVAL_MS = 10_000;
const PRESENCE_INTERVAL_MS = 45_000;
const PRESENCE_KEY = 'presence';

/** Sends throttled positions. One that cannot be sent now is dropped. */
export class PositionPublisher {
  private readonly mutex = new Mutex();
  private readonly sendTimesByKey = new Map<string, number>();
  private isPublishing = false;
  private hasPresence = false;

  constructor(private readonly account: Account) {}

  /** Rejects when the server does not confirm the write. */
  createPresence(vehicleId: string, position: Position): Promise<void> {
    return this.mutex.runExclusive(async () => {
      // Set first, because a write that times out may have committed.
      this.hasPresence = true;
      await savePresence(this.account.connection, vehicleId, position);
      this.sendTimesByKey.set(PRESENCE_KEY, this.account.device.getCurrentTime());
    });
  }

  /** After a failure the next call retries. Meanwhile the server's presence timeout applies. */
  withdrawPresence(): Promise<void> {
    return this.mutex
      .runExclusive(async () => {
        if (this.hasPresence && this.account.device.isOnline.getValue()) {
          await deletePresence(this.account.connection);
          this.hasPresence = false;
        }
      })
      .catch(this.reportUnexpectedError);
  }

  /** vehicleId is null for a driver who is offline and finishing tripIds. */
  async publishPosition(
    position: Position,
    vehicleId: string | null,
    tripIds: string[],
  ): Promise<void> {
    const { connection, device } = this.account;
    if (this.isPublishing || !device.isOnline.getValue()) {
      return;
    }
    this.isPublishing = true;
    await this.mutex.runExclusive(() =>
      Promise.all([
        vehicleId &&
          this.sendThrottled(PRESENCE_KEY, PRESENCE_INTERVAL_MS, () =>
            savePresence(connection, vehicleId, position),
          ),
        ...tripIds.map(tripId =>
          this.sendThrottled(tripId, TRIP_INTERVAL_MS, () =>
            saveTripPosition(connection, tripId, position),
          ),
        ),
      ]),
    );
    this.isPublishing = false;
  }

  private async sendThrottled(
    key: string,
    intervalMs: number,
    sendWrite: () => Promise<void>,
  ): Promise<void> {
    const currentTime = this.account.device.getCurrentTime();
    // The absolute value covers a clock that was set back.
    if (Math.abs(currentTime - (this.sendTimesByKey.get(key) ?? 0)) >= intervalMs) {
      this.sendTimesByKey.set(key, currentTime);
      await sendWrite().catch(this.reportUnexpectedError);
    }
  }

  /** A write is denied when its trip ended on the server first. */
  private reportUnexpectedError = (error: unknown): void => {
    if (!isNetworkError(error) && !isPermissionDenied(error)) {
      this.account.device.reportError(error);
    }
  };
}
