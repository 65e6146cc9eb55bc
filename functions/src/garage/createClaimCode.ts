import { assertBusinessOwner } from '../../../domain/commands/authorization';
import { CommandError } from '../../../domain/commands/CommandError';
import { callables } from '../../../domain/registry/callables';
import { defineCallable } from '../commands/defineCallable';
import { issueAccessCode } from './accessCodes';

/** Owner only, because the code gives access to quotes, invoices and payments. */
export const createClaimCode = defineCallable(callables.createClaimCode, async (input, context) => {
  const vehicle = await context.getRecord('garageVehicles', input.garageVehicleId);

  assertBusinessOwner(context.actor, vehicle.businessId);
  if (vehicle.accountId) {
    throw new CommandError('account_already_linked');
  }

  return issueAccessCode(context, 'vehicle_claim', vehicle.id);
});
