import { assertBusinessOwner } from '../commands/authorization';
import { defineCommand } from '../commands/defineCommand';
import { idSchema } from '../records/fieldSchemas';
import { createRecord } from '../records/recordWrites';
import { getOwnerScope } from '../records/scopes';
import { getKigaliDate } from '../time/kigaliTime';
import { calculateSaleTotal, counterSaleSchema } from './counterSale';
import { moveStockOfLines } from './stockWrites';

const inputSchema = counterSaleSchema
  .pick({ businessId: true, lines: true, method: true })
  .extend({ saleId: idSchema });

export const recordCounterSale = defineCommand(
  inputSchema,
  async ({ saleId, ...sale }, context) => {
    assertBusinessOwner(context.actor, sale.businessId);

    return [
      createRecord('counterSales', {
        ...sale,
        id: saleId,
        readScopes: [getOwnerScope(sale.businessId)],
        total: calculateSaleTotal(sale.lines),
        isReturned: false,
        at: context.occurredAt,
        date: getKigaliDate(context.occurredAt),
      }),
      ...(await moveStockOfLines(context, sale.businessId, sale.lines, {
        id: context.commandId,
        reason: 'sold',
      })),
    ];
  },
);
