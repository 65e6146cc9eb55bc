import { z } from 'zod';
import { defineCommand } from '../commands/defineCommand';
import { idSchema } from '../records/fieldSchemas';
import { updateRecord } from '../records/recordWrites';

export const declineOffer = defineCommand(
  z.object({ offerId: idSchema }),
  async (input, context) => {
    const offer = await context.findRecord('offers', input.offerId);
    return offer?.status === 'open' ? [updateRecord('offers', offer, { status: 'declined' })] : [];
  },
);
