import { ANONYMIZED_TEXT, anonymizeEvents } from '../../../domain/account/anonymization';
import type { Order, OrderParty } from '../../../domain/orders/order';
import { transitionOrder } from '../../../domain/orders/orderWrites';
import { deleteRecord, updateRecord, type RecordWrite } from '../../../domain/records/recordWrites';
import { stockCollections } from '../../../domain/registry/stock';
import type { ServerContext } from '../commands/ServerContext';
import { anonymizeNotifications } from './anonymizeNotifications';
import { deleteMatches, matchOwnedBusiness, matchUser } from './deletionFilters';
import type { DeletionPolicies, DeletionStep } from './DeletionStep';
import { anonymizeTripStops, closeOrderTrip } from './deliveryDeletionPolicies';

const ANONYMOUS_PARTY: OrderParty = {
  name: ANONYMIZED_TEXT,
  phone: '',
  landmark: null,
  position: null,
};

/** An order that has left the shop stays open, for the remaining party to complete or take back. */
function closeOrder(order: Order, context: ServerContext): RecordWrite[] {
  if (order.status === 'draft') {
    return [deleteRecord('orders', order)];
  }
  if (order.status === 'sent' || order.status === 'accepted') {
    return [transitionOrder(context, order, 'cancelled')];
  }
  return order.status === 'packed' && !order.driverTripId
    ? [transitionOrder(context, order, 'rejected')]
    : [];
}

function createPartySteps(
  party: 'buyer' | 'retailer',
  getFilters: DeletionStep['getFilters'],
): DeletionStep<'orders'>[] {
  const partyFields =
    party === 'buyer'
      ? { buyer: ANONYMOUS_PARTY, note: '' }
      : { retailer: ANONYMOUS_PARTY, retailerMobileMoneyCode: null };
  return [
    {
      getFilters,
      closesOpenWork: true,
      handleRecord: (order, context) => closeOrderTrip(order, party, context),
    },
    { getFilters, closesOpenWork: true, handleRecord: closeOrder },
    {
      getFilters,
      handleRecord: async (order, context) => [
        updateRecord('orders', order, {
          ...partyFields,
          timeline: anonymizeEvents(order.timeline, context.actor.id),
        }),
        ...(await anonymizeTripStops(order, party, context)),
        ...(await anonymizeNotifications(context, order.id, `${party}Name`)),
      ],
    },
  ];
}

export const STOCK_DELETION_POLICIES: DeletionPolicies<keyof typeof stockCollections> = {
  orders: [
    ...createPartySteps('buyer', matchUser('customerId')),
    ...createPartySteps('buyer', matchOwnedBusiness('garageId')),
    ...createPartySteps('retailer', matchOwnedBusiness('retailerId')),
  ],
  listings: [deleteMatches('listings', matchOwnedBusiness('retailerId'))],
  parts: [deleteMatches('parts', matchOwnedBusiness())],
  partCosts: [deleteMatches('partCosts', matchOwnedBusiness())],
  counterSales: [deleteMatches('counterSales', matchOwnedBusiness())],
  stockMovements: [
    deleteMatches('stockMovements', matchOwnedBusiness()),
    {
      getFilters: matchUser('actorId'),
      handleRecord: movement => [
        updateRecord('stockMovements', movement, { actorName: ANONYMIZED_TEXT }),
      ],
    },
  ],
};
