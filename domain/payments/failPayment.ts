import { z } from 'zod';
import { defineCommand } from '../commands/defineCommand';
import { idSchema } from '../records/fieldSchemas';
import { updateRecord } from '../records/recordWrites';
import { loadPendingPayment } from './loadPendingPayment';

const inputSchema = z.object({ paymentId: idSchema });

export const failPayment = defineCommand(inputSchema, async (input, context) => {
  const payment = await loadPendingPayment(input.paymentId, context);

  return [updateRecord('payments', payment, { status: 'failed' })];
});
