import { z } from 'zod';
import { assertBusinessOwner } from '../commands/authorization';
import { defineCommand } from '../commands/defineCommand';
import { idSchema } from '../records/fieldSchemas';
import { deleteRecord } from '../records/recordWrites';

export const deleteSavedService = defineCommand(
  z.object({ serviceId: idSchema }),
  async (input, context) => {
    const service = await context.getRecord('savedServices', input.serviceId);

    assertBusinessOwner(context.actor, service.businessId);

    return [deleteRecord('savedServices', service)];
  },
);
