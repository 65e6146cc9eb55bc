import { z } from 'zod';
import { assertBusinessOwner } from '../commands/authorization';
import { CommandError } from '../commands/CommandError';
import { defineCommand } from '../commands/defineCommand';
import { paymentReferenceSchema } from '../payments/payment';
import { idSchema } from '../records/fieldSchemas';
import { updateRecord } from '../records/recordWrites';

const inputSchema = z.object({ settlementId: idSchema, reference: paymentReferenceSchema });

export const paySettlement = defineCommand(inputSchema, async (input, context) => {
  const settlement = await context.getRecord('settlements', input.settlementId);

  assertBusinessOwner(context.actor, settlement.retailerId);
  if (settlement.status === 'paid') {
    throw new CommandError('settlement_already_paid');
  }

  return [
    updateRecord('settlements', settlement, {
      status: 'paid',
      paidAt: context.occurredAt,
      reference: input.reference,
    }),
  ];
});
