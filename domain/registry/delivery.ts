import { z } from 'zod';
import { confirmDropoff } from '../delivery/confirmDropoff';
import { confirmPickup } from '../delivery/confirmPickup';
import { confirmReturn } from '../delivery/confirmReturn';
import { declineOffer } from '../delivery/declineOffer';
import { deliveryCodeSchema, deliveryCodesCollection } from '../delivery/deliveryCode';
import { dispatchInputSchema, nearbyDriverSchema } from '../delivery/dispatch';
import { releaseTrip } from '../delivery/releaseTrip';
import { reportFailedDelivery } from '../delivery/reportFailedDelivery';
import { tripsCollection } from '../delivery/trip';
import { tripIdInputSchema } from '../delivery/tripAccess';
import { offersCollection } from '../delivery/tripOffer';
import { tripPositionsCollection } from '../delivery/tripPosition';
import { paySettlement } from '../earnings/paySettlement';
import { requestSettlement } from '../earnings/requestSettlement';
import { settlementsCollection } from '../earnings/settlement';
import { orderIdInputSchema } from '../orders/orderAccess';

export const deliveryCollections = {
  trips: tripsCollection,
  offers: offersCollection,
  tripPositions: tripPositionsCollection,
  deliveryCodes: deliveryCodesCollection,
  settlements: settlementsCollection,
};

export const deliveryCommands = {
  declineOffer,
  confirmPickup,
  confirmDropoff,
  reportFailedDelivery,
  confirmReturn,
  releaseTrip,
  requestSettlement,
  paySettlement,
};

export const deliveryCallables = {
  listNearbyDrivers: { inputSchema: orderIdInputSchema, outputSchema: z.array(nearbyDriverSchema) },
  dispatchOrder: { inputSchema: dispatchInputSchema, outputSchema: z.null() },
  acceptTrip: { inputSchema: tripIdInputSchema, outputSchema: z.null() },
  confirmDeliveryCode: {
    inputSchema: tripIdInputSchema.extend({ code: deliveryCodeSchema }),
    outputSchema: z.null(),
  },
};

export type DeliveryErrorCode =
  | 'order_not_dispatchable'
  | 'order_already_offered'
  | 'no_drivers_online'
  | 'driver_unavailable'
  | 'trip_taken'
  | 'offer_expired'
  | 'trip_closed'
  | 'trip_not_picked_up'
  | 'trip_transition_invalid'
  | 'delivery_code_invalid'
  | 'settlement_already_paid';
