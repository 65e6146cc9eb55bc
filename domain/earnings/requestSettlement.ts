import { z } from 'zod';
import { defineCommand } from '../commands/defineCommand';
import { createRecord, updateRecord } from '../records/recordWrites';
import { getOwnerScope, getUserScope } from '../records/scopes';
import { calculateRetailerBalances } from './retailerBalances';

/** Creates one settlement per retailer. A repeated request finds no unsettled trip, and writes nothing. */
export const requestSettlement = defineCommand(z.object({}), async (_input, context) => {
  const { actor, commandId, occurredAt } = context;
  const unsettledTrips = await context.findRecords(
    'trips',
    {
      driverId: actor.id,
      status: 'delivered',
      settlementId: null,
    },
    'unsettled',
  );

  return calculateRetailerBalances(unsettledTrips).flatMap(({ trips, ...balance }) => {
    const settlementId = `${commandId}_${balance.retailerId}`;
    return [
      createRecord('settlements', {
        ...balance,
        id: settlementId,
        readScopes: [getUserScope(actor.id), getOwnerScope(balance.retailerId)],
        status: 'requested',
        driverId: actor.id,
        driverName: actor.name,
        driverPhone: actor.phone,
        tripIds: trips.map(trip => trip.id),
        requestedAt: occurredAt,
        paidAt: null,
        reference: null,
      }),
      ...trips.map(trip => updateRecord('trips', trip, { settlementId })),
    ];
  });
});
