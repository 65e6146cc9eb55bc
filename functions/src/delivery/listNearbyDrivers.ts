import { loadRetailerOrder } from '../../../domain/orders/orderAccess';
import { callables } from '../../../domain/registry/callables';
import { defineCallable } from '../commands/defineCallable';
import { findNearbyDrivers } from './findNearbyDrivers';

export const listNearbyDrivers = defineCallable(
  callables.listNearbyDrivers,
  async (input, context) =>
    findNearbyDrivers(context, await loadRetailerOrder(input.orderId, context)),
);
