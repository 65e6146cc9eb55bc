import { z } from 'zod';
import { assertBusinessOwner } from '../commands/authorization';
import { defineCommand } from '../commands/defineCommand';
import { idSchema } from '../records/fieldSchemas';
import { moveStock } from './stockWrites';

const inputSchema = z.object({ partId: idSchema });

export const archivePart = defineCommand(inputSchema, async (input, context) => {
  const part = await context.getRecord('parts', input.partId);

  assertBusinessOwner(context.actor, part.businessId);

  return moveStock(
    context,
    part,
    { id: context.commandId, delta: 0 - part.qty, reason: 'counted' },
    { isArchived: true, isListed: false },
  );
});
