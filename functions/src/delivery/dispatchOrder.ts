import { CommandError } from '../../../domain/commands/CommandError';
import {
  createOfferedTrip,
  createTripOffer,
  expireOfferedTrip,
} from '../../../domain/delivery/offerWrites';
import { loadRetailerOrder } from '../../../domain/orders/orderAccess';
import { callables } from '../../../domain/registry/callables';
import { defineCallable } from '../commands/defineCallable';
import { findNearbyDrivers } from './findNearbyDrivers';

export const dispatchOrder = defineCallable(callables.dispatchOrder, async (input, context) => {
  const { orderId, tripId, driverId } = input;
  const order = await loadRetailerOrder(orderId, context);
  const earlierTrips = await context.findRecords('trips', { orderId });
  if (earlierTrips.some(trip => trip.id === tripId)) {
    return null;
  }

  const offeredTrip = earlierTrips.find(trip => trip.status === 'offered');
  if (offeredTrip && offeredTrip.expiresAt > Date.now()) {
    throw new CommandError('order_already_offered');
  }
  const nearbyDrivers = await findNearbyDrivers(context, order);
  const drivers = nearbyDrivers.filter(driver => driverId === null || driver.id === driverId);
  if (drivers.length === 0) {
    throw new CommandError(driverId ? 'driver_unavailable' : 'no_drivers_online');
  }

  const tripWrite = createOfferedTrip(order, input, {
    offeredAt: Date.now(),
    offerCount: drivers.length,
  });
  context.stageWrites([
    ...(offeredTrip ? await expireOfferedTrip(context, { orderId }) : []),
    tripWrite,
    ...drivers.map(driver => createTripOffer(order, tripWrite.record, driver)),
  ]);
  return null;
});
