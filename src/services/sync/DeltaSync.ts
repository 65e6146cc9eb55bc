import type { Profile } from '../../../domain/account/profile';
import { isLiveRecord, parseRecord } from '../../../domain/records/parseRecord';
import type { RecordWrite } from '../../../domain/records/recordWrites';
import {
  getSubscribedCollections,
  type CollectionName,
} from '../../../domain/registry/collections';
import type { DeviceServices } from '../../platform/PlatformServices';
import { isNetworkError, isPermissionDenied } from '../../utils/errorCodes';
import { Mutex } from '../../utils/Mutex';
import { Observable } from '../../utils/Observable';
import { RecordCache } from '../cache/RecordCache';
import { getRetryDelayMs } from './retryPolicy';
import { SubscriptionGroup } from './SubscriptionGroup';
import { syncCollection } from './syncCollection';
import { SyncState } from './SyncState';
import type { ChangeFeed } from './transports';

export interface DownloadStatus {
  phase:
    | 'connecting'
    | 'profileMissing'
    | 'accountDeleted'
    | 'downloading'
    | 'upToDate'
    | 'failed'
    | 'stopped';
  /** Records stored by paged downloads on this connection. */
  downloadedCount: number;
}

interface DeltaSyncOptions {
  feed: ChangeFeed;
  cache: RecordCache;
  state: SyncState;
  device: Pick<DeviceServices, 'getCurrentTime' | 'reportError'>;
  onScopeRevoked(): Promise<void>;
}

/** Keeps the record cache current: one listener for the profile, and one per collection in use. */
export class DeltaSync {
  readonly status = new Observable<DownloadStatus>({ phase: 'stopped', downloadedCount: 0 });
  private readonly mutex = new Mutex();
  private profileSubscription = new SubscriptionGroup();
  private collectionSubscriptions = new SubscriptionGroup();
  private accessKey: string | null = null;
  private failureCount = 0;

  constructor(private readonly options: DeltaSyncOptions) {}

  start(): void {
    this.closeSubscriptions();
    const subscription = new SubscriptionGroup();
    this.profileSubscription = subscription;
    this.status.setValue({ phase: 'connecting', downloadedCount: 0 });
    this.subscribeToProfile(subscription).catch(error => this.handleError(subscription, error));
  }

  stop(): void {
    this.closeSubscriptions();
    this.setPhase('stopped');
  }

  /** Downloads a collection again, now or at the next connection. */
  async resetCollection(collection: CollectionName): Promise<void> {
    const cursorWrite = this.options.state.saveCursor(collection, { time: 0, scopes: [] });
    if (this.status.getValue().phase !== 'stopped') {
      this.start();
    }
    await cursorWrite;
  }

  private async subscribeToProfile(subscription: SubscriptionGroup): Promise<void> {
    const { feed } = this.options;
    const onError = (error: unknown) => this.handleError(subscription, error);
    await feed.resetConnection();
    subscription.addSubscription(
      feed.subscribeToProfile(write => {
        this.mutex.runExclusive(() => this.applyProfile(subscription, write)).catch(onError);
      }, onError),
    );
  }

  private async applyProfile(
    subscription: SubscriptionGroup,
    write: RecordWrite | null,
  ): Promise<void> {
    await this.options.cache.mergeRecords(write ? [write] : []);
    const profile = write && parseRecord('profiles', write.record);
    if (subscription.isClosed) {
      return;
    }
    if (!isLiveRecord(profile)) {
      this.setPhase(profile ? 'accountDeleted' : 'profileMissing');
      return;
    }

    const accessKey = JSON.stringify([profile.roles, profile.grantedScopes]);
    if (accessKey !== this.accessKey) {
      this.accessKey = accessKey;
      this.collectionSubscriptions.close();
      const subscriptions = new SubscriptionGroup();
      this.collectionSubscriptions = subscriptions;
      this.setPhase('downloading');
      await this.purgeRevokedScopes(profile.grantedScopes);
      this.syncCollections(profile, subscriptions).catch(error =>
        this.handleError(subscriptions, error),
      );
    }
  }

  private async purgeRevokedScopes(grantedScopes: string[]): Promise<void> {
    const { cache, state, onScopeRevoked } = this.options;
    if (state.values.getValue().scopes.some(scope => !grantedScopes.includes(scope))) {
      await cache.purgeRecords(grantedScopes);
      await onScopeRevoked();
    }
    await state.saveScopes(grantedScopes);
  }

  private async syncCollections(profile: Profile, subscriptions: SubscriptionGroup): Promise<void> {
    const { feed, cache, state, device } = this.options;
    const serverTime = await feed.fetchServerTime();
    const clockOffsetMs = serverTime - device.getCurrentTime();
    if (subscriptions.isClosed) {
      return;
    }

    await Promise.all(
      getSubscribedCollections(profile.roles).map(collection =>
        syncCollection({
          collection,
          scopes: profile.grantedScopes,
          serverTime,
          feed,
          cache,
          state,
          subscriptions,
          onPageStored: recordCount => this.addDownloadedCount(recordCount),
          onError: error => this.handleError(subscriptions, error),
        }),
      ),
    );
    if (!subscriptions.isClosed) {
      this.failureCount = 0;
      const stateWrite = state.updateValues({ lastSyncedAt: serverTime, clockOffsetMs });
      this.setPhase('upToDate');
      await stateWrite;
    }
  }

  private handleError(subscriptions: SubscriptionGroup, error: unknown): void {
    if (subscriptions.isClosed) {
      return;
    }
    // A revoked scope denies the listeners that name it, sometimes before the new profile arrives.
    if (!isNetworkError(error) && !isPermissionDenied(error)) {
      this.options.device.reportError(error);
    }
    this.closeSubscriptions();
    this.setPhase('failed');
    this.failureCount += 1;

    const retryTimer = setTimeout(() => this.start(), getRetryDelayMs(this.failureCount));
    this.profileSubscription = new SubscriptionGroup();
    this.profileSubscription.addSubscription(() => clearTimeout(retryTimer));
  }

  private closeSubscriptions(): void {
    this.profileSubscription.close();
    this.collectionSubscriptions.close();
    this.accessKey = null;
  }

  private setPhase(phase: DownloadStatus['phase']): void {
    this.status.setValue({ ...this.status.getValue(), phase });
  }

  private addDownloadedCount(recordCount: number): void {
    const status = this.status.getValue();
    this.status.setValue({ ...status, downloadedCount: status.downloadedCount + recordCount });
  }
}
