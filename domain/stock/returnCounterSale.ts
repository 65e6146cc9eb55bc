import { z } from 'zod';
import { assertBusinessOwner } from '../commands/authorization';
import { CommandError } from '../commands/CommandError';
import { defineCommand } from '../commands/defineCommand';
import { idSchema } from '../records/fieldSchemas';
import { updateRecord } from '../records/recordWrites';
import { moveStockOfLines } from './stockWrites';

const inputSchema = z.object({ saleId: idSchema });

export const returnCounterSale = defineCommand(inputSchema, async (input, context) => {
  const sale = await context.getRecord('counterSales', input.saleId);

  assertBusinessOwner(context.actor, sale.businessId);
  if (sale.isReturned) {
    throw new CommandError('sale_already_returned');
  }

  return [
    updateRecord('counterSales', sale, { isReturned: true }),
    ...(await moveStockOfLines(context, sale.businessId, sale.lines, {
      id: context.commandId,
      reason: 'returned',
    })),
  ];
});
