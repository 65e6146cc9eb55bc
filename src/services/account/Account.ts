import type { CallableResponse } from '../../../domain/commands/protocol';
import type {
  CallableInput,
  CallableName,
  CallableOutput,
} from '../../../domain/registry/callables';
import type { DeviceServices } from '../../platform/PlatformServices';
import type { KeyValueStorage } from '../../platform/storage';
import { LocalDatabase } from '../cache/LocalDatabase';
import { RecordCache } from '../cache/RecordCache';
import { FileStore } from '../files/FileStore';
import { uploadEntrySchema } from '../files/uploadEntry';
import { ServerConnection } from '../firebase/ServerConnection';
import { Keyring } from '../messaging/Keyring';
import { Messenger } from '../messaging/Messenger';
import { withThreadAddressing } from '../messaging/withThreadAddressing';
import { Outbox } from '../outbox/Outbox';
import { getEntryWrites, outboxEntrySchema } from '../outbox/outboxEntry';
import { waitForQueuedChanges } from '../outbox/waitForQueuedChanges';
import { PersistentQueue } from '../sync/PersistentQueue';
import { SyncEngine, type Transports } from '../sync/SyncEngine';
import { SyncState } from '../sync/SyncState';

export const GUEST_ACCOUNT_ID = 'guest';

/** One account's local data and its synchronisation. Every store is separate per account. */
export class Account {
  readonly id: string;
  /** A guest's records exist only as Outbox entries, which are never sent. */
  readonly isGuest: boolean;
  readonly database: LocalDatabase;
  readonly outbox: Outbox;
  readonly files: FileStore;
  readonly sync: SyncEngine;
  readonly keyring: Keyring;
  readonly messenger: Messenger;
  /** Unsent input, such as an inspection in progress. It survives sign-out. */
  readonly drafts: KeyValueStorage;
  /** The last results of server queries. Sign-out clears it. */
  readonly queryCache: KeyValueStorage;
  private readonly recordStorage: KeyValueStorage;

  constructor(
    readonly device: DeviceServices,
    readonly connection: ServerConnection,
    transports: Transports,
  ) {
    const { accountId } = connection;
    this.id = accountId;
    this.isGuest = accountId === GUEST_ACCOUNT_ID;
    this.recordStorage = device.openStorage(`records-${accountId}`);
    this.drafts = device.openStorage(`drafts-${accountId}`);
    this.queryCache = device.openStorage(`queries-${accountId}`);

    const cache = new RecordCache(this.recordStorage);
    const queue = new PersistentQueue(device.openStorage(`outbox-${accountId}`), outboxEntrySchema);
    const uploads = new PersistentQueue(
      device.openStorage(`uploads-${accountId}`),
      uploadEntrySchema,
    );
    this.database = new LocalDatabase(cache, queue.entries);
    this.outbox = new Outbox({
      accountId,
      queue,
      database: this.database,
      getCurrentTime: device.getCurrentTime,
    });
    this.files = new FileStore({
      accountId,
      fileSystem: device.fileSystem,
      uploads,
      transport: transports.files,
    });
    this.keyring = new Keyring({
      accountId,
      keychain: device.keychain,
      sendPublicKey: publicKey => this.callFunction('publishPublicKey', { publicKey }),
    });
    const mutations = withThreadAddressing(transports.mutations, {
      connection,
      cache,
      keyring: this.keyring,
    });
    this.sync = new SyncEngine({
      accountId,
      device,
      transports: { ...transports, mutations },
      cache,
      state: new SyncState(this.recordStorage),
      outbox: this.outbox,
      files: this.files,
    });
    this.messenger = new Messenger(this);
  }

  /** Reads the queues and sync state. Records load on demand. */
  async loadLocalState(): Promise<void> {
    const { queue } = this.outbox;
    await this.sync.state.loadValues();
    await Promise.all([
      this.database.cache.open(),
      queue.loadEntries(),
      this.files.uploads.loadEntries(),
    ]);

    await this.files.attachUploads(() => queue.getEntries().flatMap(getEntryWrites));
    queue.entries.subscribe(entries => {
      this.files
        .attachUploads(() => entries.flatMap(getEntryWrites))
        .catch(this.device.reportError);
    });
  }

  /** Calls an online-only function, and stores the records that it returns. */
  async callFunction<Name extends CallableName>(
    name: Name,
    input: CallableInput<Name>,
  ): Promise<CallableOutput<Name>> {
    if (this.outbox.isSenderRunning) {
      // The server must first have any queued change to a record that input names.
      await waitForQueuedChanges(this.outbox, Object.values(input));
    }
    const response = await this.connection.callFunction<CallableResponse<CallableOutput<Name>>>(
      name,
      input,
    );
    await this.database.cache.mergeRecords(response.writes);
    return response.output;
  }

  async close(): Promise<void> {
    this.sync.stop();
    await this.database.cache.close();
    await this.sync.state.waitForWrites();
  }

  /** Removes everything, including unsent changes. */
  async clearAllData(): Promise<void> {
    await Promise.all([
      this.outbox.queue.removeAllEntries(),
      this.files.uploads.removeAllEntries(),
      this.drafts.clear(),
      this.device.keychain.removeSecret(this.id),
    ]);
    await this.clearCachedData();
  }

  /** Removes what the server can supply again. The Outbox, uploads and drafts stay. */
  async clearCachedData(): Promise<void> {
    await Promise.all([
      this.recordStorage.clear(),
      this.queryCache.clear(),
      this.files.removeCachedFiles(),
    ]);
  }
}
