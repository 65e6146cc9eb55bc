import { accountEffects } from '../account/effects';
import type { ServerContext } from '../commands/ServerContext';
import { RecordTransaction } from '../database/RecordTransaction';
import { deliveryEffects } from '../delivery/effects';
import { garageEffects } from '../garage/effects';
import { messagingEffects } from '../messaging/effects';
import { stockEffects } from '../stock/effects';
import { vehicleEffects } from '../vehicles/effects';
import type { Effect } from './defineEffect';

const EFFECTS: Effect[] = [
  ...accountEffects,
  ...garageEffects,
  ...vehicleEffects,
  ...stockEffects,
  ...deliveryEffects,
  ...messagingEffects,
];

/** Runs each effect once per staged record, including the records that effects stage. */
export async function applyEffects(
  transaction: RecordTransaction,
  context: ServerContext,
): Promise<void> {
  for (const { collection, record } of transaction.iterateWrites()) {
    const committedRecord = transaction.getCommittedRecord(collection, record.id);
    const before = committedRecord?.isDeleted === false ? committedRecord : null;

    for (const effect of EFFECTS.filter(candidate => candidate.collection === collection)) {
      // An earlier effect can have changed the record.
      const after = await context.findRecord(collection, record.id);
      if (after) {
        transaction.stageWrites(await effect.handleChange({ before, after }, context));
      }
    }
  }
}
