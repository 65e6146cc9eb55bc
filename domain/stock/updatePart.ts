import { assertBusinessOwner } from '../commands/authorization';
import { defineCommand } from '../commands/defineCommand';
import { amountSchema, idSchema } from '../records/fieldSchemas';
import { updateRecord } from '../records/recordWrites';
import { partDetailsSchema } from './part';
import { setPartCost } from './stockWrites';

/** Holds only the edited fields, so that concurrent edits of other fields survive. */
const inputSchema = partDetailsSchema
  .extend({ cost: amountSchema.nullable() })
  .partial()
  .extend({ partId: idSchema });

export const updatePart = defineCommand(inputSchema, async (input, context) => {
  const { partId, cost, ...changes } = input;
  const part = await context.getRecord('parts', partId);

  assertBusinessOwner(context.actor, part.businessId);

  return [
    updateRecord('parts', part, changes),
    ...(cost === undefined ? [] : await setPartCost(context, part, cost)),
  ];
});
