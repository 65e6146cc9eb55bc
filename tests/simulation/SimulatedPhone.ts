import { createFakeDevice } from '../../dev/fakes/createFakeDevice';
import { createMemoryStorageFactory } from '../../dev/fakes/MemoryStorage';
import { CommandError } from '../../domain/commands/CommandError';
import { COLLECTION_NAMES } from '../../domain/registry/collections';
import { findDependentEntries } from '../../src/services/outbox/findHeldEntries';
import { OutboxSender } from '../../src/services/outbox/OutboxSender';
import { SubscriptionGroup } from '../../src/services/sync/SubscriptionGroup';
import { CURSOR_OVERLAP_MS, syncCollection } from '../../src/services/sync/syncCollection';
import { createLocalAccount } from '../support/createLocalAccount';
import { SIMULATED_COLLECTIONS } from './ServerMirror';

class ProcessKilledError extends Error {}

/** The real Account, Outbox and cache, driven step by step. The process can die before any storage write. */
export class SimulatedPhone {
  /** The ids of the commands whose submission the user saw succeed. */
  acceptedIds = [];
  /** The ids of the rejected commands that the user then discarded. */
  discardedIds = [];
  remainingWriteCount = Infinity;

  constructor(profile, network, server) {
    Object.assign(this, { profile, network, server });
    const openMemoryStorage = createMemoryStorageFactory();
    this.device = createFakeDevice(name => this.addKillPoints(openMemoryStorage(name)));
  }

  addKillPoints(storage) {
    const guardWrite = method => async argument => {
      this.remainingWriteCount -= 1;
      if (this.remainingWriteCount < 0) {
        throw new ProcessKilledError();
      }
      return storage[method](argument);
    };
    return Object.assign(Object.create(storage), {
      setMany: guardWrite('setMany'),
      removeMany: guardWrite('removeMany'),
    });
  }

  async restart() {
    this.remainingWriteCount = Infinity;
    this.account = await createLocalAccount(this.profile, this.device);
    const { outbox, database } = this.account;
    const transport = {
      sendCommands: requests => this.network.sendCommands(this.profile.id, requests),
    };
    outbox.isSenderRunning = true;
    this.sender = new OutboxSender({
      outbox,
      cache: database.cache,
      transport,
      isOnline: this.device.isOnline,
    });
  }

  /** Restarts the phone when the step is killed. */
  async runStep(step) {
    try {
      await step();
    } catch (error) {
      if (!(error instanceof ProcessKilledError)) {
        throw error;
      }
      await this.restart();
    }
  }

  getEntries() {
    return this.account.outbox.queue.getEntries();
  }

  async submitCommand(name, input) {
    try {
      await this.account.outbox.submitCommand(name, input);
      this.acceptedIds.push(this.getEntries().at(-1).id);
    } catch (error) {
      if (!(error instanceof CommandError)) {
        throw error;
      }
    }
  }

  /** Resets the attempt counts first, as a reconnect does. */
  async sendBatch() {
    const failedEntries = this.getEntries().filter(entry => entry.attemptCount > 0);
    await this.account.outbox.queue.saveEntries(
      failedEntries.map(entry => ({ ...entry, attemptCount: 0 })),
    );
    return this.sender.sendNextBatch();
  }

  async downloadChanges() {
    const { database, outbox, sync } = this.account;
    // The mirror has no commit latency, so the cursor is set ahead by most of its overlap.
    const serverTime = Date.now() + CURSOR_OVERLAP_MS - 1000;
    await this.server.refresh();
    for (const collection of SIMULATED_COLLECTIONS) {
      await new Promise((resolve, reject) => {
        syncCollection({
          collection,
          scopes: this.profile.grantedScopes,
          serverTime,
          feed: this.server,
          cache: database.cache,
          state: sync.state,
          subscriptions: new SubscriptionGroup(),
          onPageStored: () => undefined,
          onError: reject,
        }).then(resolve, reject);
      });
    }
    await outbox.refreshStalePredictions(COLLECTION_NAMES);
  }

  async resolveRejection(shouldRetry) {
    const entry = this.getEntries().find(candidate => candidate.rejection);
    if (entry && shouldRetry) {
      await this.account.outbox.retryEntry(entry.id);
    } else if (entry) {
      const removedEntries = [entry, ...findDependentEntries(this.getEntries(), entry)];
      this.discardedIds.push(...removedEntries.map(({ id }) => id));
      // A kill could leave the entries queued, and the user could then retry them.
      this.remainingWriteCount = Infinity;
      await this.account.outbox.discardEntry(entry.id);
    }
  }
}
