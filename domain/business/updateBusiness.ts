import { assertBusinessOwner } from '../commands/authorization';
import { defineCommand } from '../commands/defineCommand';
import { idSchema } from '../records/fieldSchemas';
import { updateRecord } from '../records/recordWrites';
import { newBusinessSchema } from './business';

const inputSchema = newBusinessSchema.omit({ kind: true }).extend({ businessId: idSchema });

export const updateBusiness = defineCommand(
  inputSchema,
  async ({ businessId, ...fields }, context) => {
    const business = await context.getRecord('businesses', businessId);

    assertBusinessOwner(context.actor, business.id);

    return [updateRecord('businesses', business, fields)];
  },
);
