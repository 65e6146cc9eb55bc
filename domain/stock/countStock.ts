import { z } from 'zod';
import { assertBusinessOwner } from '../commands/authorization';
import { defineCommand, type CommandContext } from '../commands/defineCommand';
import { idSchema } from '../records/fieldSchemas';
import { stockQtySchema, type Part } from './part';
import { moveStock } from './stockWrites';

export const stockCountSchema = z.object({
  countedQty: stockQtySchema,
  /** The qty that the phone showed when the user counted. */
  expectedQty: stockQtySchema,
});

/** A count can reach the server late. Movements that happened after it are applied on top of it. */
export async function calculateCountDelta(
  context: CommandContext,
  part: Part,
  { countedQty, expectedQty }: z.infer<typeof stockCountSchema>,
): Promise<number> {
  if (part.qty === expectedQty) {
    return countedQty - part.qty;
  }

  const movements = await context.findRecords('stockMovements', { partId: part.id });
  const laterMovements = movements.filter(movement => movement.at > context.occurredAt);
  if (laterMovements.some(movement => movement.reason === 'counted')) {
    return 0;
  }
  const currentQty = laterMovements.reduce((qty, movement) => qty + movement.delta, countedQty);
  return Math.max(0, currentQty) - part.qty;
}

const inputSchema = stockCountSchema.extend({ partId: idSchema });

export const countStock = defineCommand(inputSchema, async (input, context) => {
  const part = await context.getRecord('parts', input.partId);

  assertBusinessOwner(context.actor, part.businessId);

  const delta = await calculateCountDelta(context, part, input);
  return moveStock(context, part, { id: context.commandId, delta, reason: 'counted' });
});
