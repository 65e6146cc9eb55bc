import { z } from 'zod';
import { assertBusinessOwner, assertBusinessStaff } from '../commands/authorization';
import { defineCommand } from '../commands/defineCommand';
import { idSchema } from '../records/fieldSchemas';
import { moveStock } from './stockWrites';

const inputSchema = z
  .object({
    partId: idSchema,
    /** A return is positive from a customer, and negative to a supplier. */
    delta: z.number().int(),
    reason: z.enum(['received', 'used', 'returned']),
  })
  .refine(
    ({ delta, reason }) =>
      ({ received: delta > 0, used: delta < 0, returned: delta !== 0 })[reason],
    { path: ['delta'] },
  );

/** Relative, so adjustments from several phones add up. A mechanic may only receive parts. */
export const adjustStock = defineCommand(
  inputSchema,
  async ({ partId, delta, reason }, context) => {
    const part = await context.getRecord('parts', partId);

    if (reason === 'received') {
      assertBusinessStaff(context.actor, part.businessId);
    } else {
      assertBusinessOwner(context.actor, part.businessId);
    }

    return moveStock(context, part, { id: context.commandId, delta, reason });
  },
);
