import '../support/connectAdminSdk';
import { pickRandomItem } from '../../dev/generators/createRandom';
import { commandBatchSchema } from '../../domain/commands/protocol';
import { handleCommandRequest } from '../../functions/src/commands/handleCommandRequest';
import { TimeoutError } from '../../src/utils/withTimeout';

const OUTCOMES = [
  'delivered',
  'delivered',
  'delivered',
  'delivered',
  'dropped',
  'responseLost',
  'duplicated',
  'stalled',
];

/** Delivers command batches to the real handler, with seeded faults. */
export class FaultyNetwork {
  stalledDeliveries = [];

  constructor(getRandom, server) {
    this.server = server;
    this.getRandom = getRandom;
  }

  async sendCommands(uid, requests) {
    const deliverBatch = async () => {
      this.server.isStale = true;
      const results = [];
      for (const request of commandBatchSchema.parse({ accountId: uid, requests }).requests) {
        results.push(await handleCommandRequest(uid, request));
      }
      return results;
    };

    switch (pickRandomItem(this.getRandom, OUTCOMES)) {
      case 'delivered':
        return deliverBatch();
      case 'duplicated':
        await deliverBatch();
        return deliverBatch();
      case 'responseLost':
        await deliverBatch();
        break;
      case 'stalled':
        this.stalledDeliveries.push(deliverBatch);
        break;
    }
    throw new TimeoutError(0);
  }

  /** A stalled request arrives after its sender has timed out, so nobody receives its response. */
  async deliverStalledRequests() {
    for (const deliverBatch of this.stalledDeliveries.splice(0)) {
      await deliverBatch().catch(() => undefined);
    }
  }
}
