import { upsertRecord } from '../../../domain/records/recordWrites';
import type { ServerContext } from '../commands/ServerContext';

/** Returns the business's next number in a sequence. The increment commits with the command. */
export async function incrementCounter(
  context: ServerContext,
  businessId: string,
  sequenceName: string,
): Promise<number> {
  const id = `${businessId}_${sequenceName}`;
  const counter = await context.findRecord('counters', id);
  const lastValue = (counter?.lastValue ?? 0) + 1;

  context.stageWrites([
    upsertRecord('counters', counter, { id, businessId, lastValue, readScopes: [] }),
  ]);
  return lastValue;
}
