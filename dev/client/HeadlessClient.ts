import { deleteApp } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';
import { PRIVACY_NOTICE_VERSION } from '../../domain/account/profile';
import type { Role } from '../../domain/account/roles';
import { CommandError } from '../../domain/commands/CommandError';
import { matchesFilter, type RecordFilter } from '../../domain/records/RecordReader';
import type {
  CollectionName,
  PersonalCollectionName,
  RecordOf,
} from '../../domain/registry/collections';
import type { CommandInput, CommandName } from '../../domain/registry/commands';
import { Account } from '../../src/services/account/Account';
import type { Credentials } from '../../src/services/auth/credentials';
import { SessionManager } from '../../src/services/auth/SessionManager';
import type { FirebaseClient } from '../../src/services/firebase/createFirebaseClient';
import { findHeldEntries } from '../../src/services/outbox/findHeldEntries';
import type { PersonalFields } from '../../src/services/outbox/Outbox';
import { createId } from '../../src/utils/createId';
import { createEmulatorClient } from '../emulators/createEmulatorClient';
import { getPorts, type Ports } from '../emulators/ports';
import { createFakeDevice, type FakeDevice } from '../fakes/createFakeDevice';
import { createMemoryStorageFactory } from '../fakes/MemoryStorage';
import { waitUntil } from './waitUntil';

export interface NewAccount extends Credentials {
  name: string;
  phone: string;
  roles: Role[];
}

/** One phone without screens: the app's real services on a fake device, against the emulators. */
export class HeadlessClient {
  readonly device: FakeDevice = createFakeDevice(createMemoryStorageFactory());
  readonly firebase: FirebaseClient;
  readonly session: SessionManager;

  constructor(ports: Ports = getPorts()) {
    this.firebase = createEmulatorClient({
      ports,
      persistence: inMemoryPersistence,
      appName: createId(),
    });
    this.session = new SessionManager(this.device, this.firebase);
  }

  get account(): Account {
    const account = this.session.getAccount();
    if (!account) {
      throw new Error('HeadlessClient has no active account');
    }
    return account;
  }

  async signUp({ email, password, name, phone, roles }: NewAccount): Promise<void> {
    const account = await this.session.signUp({ email, password });
    // The emulator can miss a write that races a listener's first snapshot.
    await waitUntil(() =>
      ['profileMissing', 'stopped'].includes(account.sync.downloadStatus.getValue().phase),
    );
    await account.callFunction('createProfile', {
      name,
      phone,
      roles,
      language: 'en',
      acceptedPrivacyVersion: PRIVACY_NOTICE_VERSION,
    });
  }

  async signIn(credentials: Credentials): Promise<void> {
    await this.session.signIn(credentials);
    await this.waitForDownload();
  }

  /** Submits a command and waits for the server. Throws a local or a server rejection. */
  async runCommand<Name extends CommandName>(name: Name, input: CommandInput<Name>): Promise<void> {
    await this.account.outbox.submitCommand(name, input);
    await this.waitForAcceptance();
  }

  /** Saves a personal record and waits for the server. Throws a local or a server rejection. */
  async saveRecord<Name extends PersonalCollectionName>(
    collection: Name,
    fields: PersonalFields<Name> & { id: string },
  ): Promise<void> {
    await this.account.outbox.saveRecord(collection, fields);
    await this.waitForAcceptance();
  }

  /** Resolves when every Outbox entry is accepted, rejected or held. */
  async waitForOutbox(): Promise<void> {
    await waitUntil(() => {
      const entries = this.account.outbox.queue.getEntries();
      const heldEntries = findHeldEntries(entries);
      return entries.every(
        entry => entry.rejection || (heldEntries.has(entry) && !entry.isOutcomeUnknown),
      );
    });
  }

  async waitForUploads(): Promise<void> {
    const { uploads } = this.account.files;
    await waitUntil(() =>
      uploads.mutex.runExclusive(async () => uploads.getEntries().every(upload => !upload.parent)),
    );
  }

  /** Resolves when the listeners cover every scope of the local profile. */
  async waitForDownload(): Promise<void> {
    await waitUntil(async () => {
      const { id, database, sync } = this.account;
      const profile = await database.findRecord('profiles', id);
      const { scopes } = sync.state.values.getValue();
      return (
        sync.downloadStatus.getValue().phase === 'upToDate' &&
        profile?.grantedScopes.every(scope => scopes.includes(scope))
      );
    });
  }

  /** Waits until the local record has the expected field values. */
  waitForRecord<Name extends CollectionName>(
    collection: Name,
    id: string,
    expectedFields: RecordFilter<Name> = {},
  ): Promise<RecordOf<Name>> {
    return waitUntil(async () => {
      const record: RecordOf<Name> | null = await this.account.database.findRecord(collection, id);
      return record && matchesFilter(record, expectedFields) ? record : null;
    });
  }

  /** Discards everything in memory and loads the account from storage, as a new process would. */
  async restart(): Promise<void> {
    await this.session.close();
    await this.session.restoreSession();
  }

  async close(): Promise<void> {
    await this.session.close();
    await deleteApp(this.firebase.app);
  }

  private async waitForAcceptance(): Promise<void> {
    await this.waitForOutbox();
    const entry = this.account.outbox.queue.getEntries().find(candidate => candidate.rejection);
    if (entry?.rejection) {
      await this.account.outbox.discardEntry(entry.id);
      throw new CommandError(entry.rejection.code, entry.rejection.parameters);
    }
  }
}
