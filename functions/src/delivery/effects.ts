import type { Effect } from '../effects/defineEffect';
import { closeDeclinedTrip } from './closeDeclinedTrip';
import { notifyOffer, notifySettlement, notifyTripEvent } from './deliveryNotifications';
import { updateTripOrder } from './updateTripOrder';
import { updateTripTracking } from './updateTripTracking';
import { withdrawOrderOffers } from './withdrawOrderOffers';

export const deliveryEffects: Effect[] = [
  updateTripOrder,
  updateTripTracking,
  notifyTripEvent,
  notifyOffer,
  closeDeclinedTrip,
  withdrawOrderOffers,
  notifySettlement,
];
