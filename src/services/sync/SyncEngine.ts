import type { DeviceServices } from '../../platform/PlatformServices';
import type { ReadonlyObservable } from '../../utils/Observable';
import { RecordCache } from '../cache/RecordCache';
import { FileStore } from '../files/FileStore';
import { FileUploader } from '../files/FileUploader';
import type { UploadEntry } from '../files/uploadEntry';
import { Outbox } from '../outbox/Outbox';
import type { OutboxEntry } from '../outbox/outboxEntry';
import { OutboxSender } from '../outbox/OutboxSender';
import { DeltaSync, type DownloadStatus } from './DeltaSync';
import { PersistentQueue } from './PersistentQueue';
import { QueueWorker } from './QueueWorker';
import { SubscriptionGroup } from './SubscriptionGroup';
import { SyncState } from './SyncState';
import type { ChangeFeed, FileTransport, MutationTransport } from './transports';

export interface Transports {
  mutations: MutationTransport;
  changes: ChangeFeed;
  files: FileTransport;
}

interface SyncEngineOptions {
  accountId: string;
  device: DeviceServices;
  transports: Transports;
  cache: RecordCache;
  state: SyncState;
  outbox: Outbox;
  files: FileStore;
}

function resetAttemptCounts<Entry extends OutboxEntry | UploadEntry>(
  queue: PersistentQueue<Entry>,
): Promise<void> {
  return queue.mutex.runExclusive(() => {
    const failedEntries = queue.getEntries().filter(entry => entry.attemptCount > 0);
    return queue.saveEntries(failedEntries.map(entry => ({ ...entry, attemptCount: 0 })));
  });
}

/** Runs the listeners, the Outbox sender and the uploader while the device is online. */
export class SyncEngine {
  readonly state: SyncState;
  readonly downloadStatus: ReadonlyObservable<DownloadStatus>;
  private readonly deltaSync: DeltaSync;
  private readonly outboxWorker: QueueWorker;
  private readonly uploadWorker: QueueWorker;
  private readonly subscriptions = new SubscriptionGroup();
  private isStarted = false;

  constructor(private readonly options: SyncEngineOptions) {
    const { accountId, device, transports, cache, state, outbox, files } = options;
    const sender = new OutboxSender({
      outbox,
      cache,
      transport: transports.mutations,
      isOnline: device.isOnline,
    });
    const uploader = new FileUploader({ files, cache, transport: transports.files, device });

    this.state = state;
    this.deltaSync = new DeltaSync({
      feed: transports.changes,
      cache,
      state,
      device,
      onScopeRevoked: () => files.removeCachedFiles(),
    });
    this.downloadStatus = this.deltaSync.status;
    this.outboxWorker = new QueueWorker(async () => {
      // The server denies every write until the profile exists, so a guest's records wait for it.
      const [profile] = await cache.loadRecords('profiles', [accountId]);
      return profile ? sender.sendNextBatch() : 'idle';
    }, device.reportError);
    this.uploadWorker = new QueueWorker(() => uploader.uploadNextFile(), device.reportError);
    cache.corruptions.subscribe(collection =>
      this.deltaSync.resetCollection(collection).catch(device.reportError),
    );
  }

  start(): void {
    const { device, cache, outbox, files } = this.options;
    const unsubscribeFunctions = [
      device.isOnline.subscribe(() => this.restartTransfers()),
      outbox.queue.entries.subscribe(() => this.outboxWorker.requestRun()),
      files.uploads.entries.subscribe(() => this.uploadWorker.requestRun()),
      cache.changes.subscribe(collections => {
        this.outboxWorker.requestRun();
        this.uploadWorker.requestRun();
        outbox.refreshStalePredictions(collections).catch(device.reportError);
      }),
    ];
    unsubscribeFunctions.forEach(unsubscribe => this.subscriptions.addSubscription(unsubscribe));
    this.isStarted = true;
    this.restartTransfers();
  }

  stop(): void {
    this.isStarted = false;
    this.subscriptions.close();
    this.stopTransfers();
  }

  /** Resubscribes, ends any backoff, and gives every queued entry its attempts again. */
  restartTransfers(): void {
    const { device, outbox, files } = this.options;
    if (!this.isStarted || !device.isOnline.getValue()) {
      this.stopTransfers();
      return;
    }
    this.deltaSync.start();
    // A worker that finds only exhausted entries runs again when these writes change its queue.
    Promise.all([resetAttemptCounts(outbox.queue), resetAttemptCounts(files.uploads)]).catch(
      device.reportError,
    );
    outbox.isSenderRunning = true;
    this.outboxWorker.start();
    this.uploadWorker.start();
  }

  /** Restarts the transfers, and resolves when the download has finished, failed or stopped. */
  refreshRecords(): Promise<void> {
    return new Promise(resolve => {
      const unsubscribe = this.downloadStatus.subscribe(({ phase }) => {
        if (phase !== 'connecting' && phase !== 'downloading') {
          unsubscribe();
          resolve();
        }
      });
      this.restartTransfers();
    });
  }

  /** The device's time, corrected by its offset from the server at the last connection. */
  estimateServerTime(): number {
    return this.options.device.getCurrentTime() + this.state.values.getValue().clockOffsetMs;
  }

  private stopTransfers(): void {
    if (this.downloadStatus.getValue().phase === 'upToDate') {
      this.state
        .updateValues({ lastSyncedAt: this.estimateServerTime() })
        .catch(this.options.device.reportError);
    }
    this.deltaSync.stop();
    this.options.outbox.isSenderRunning = false;
    this.outboxWorker.stop();
    this.uploadWorker.stop();
  }
}
