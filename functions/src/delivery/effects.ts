import type { Effect } from '../effects/defineEffect';
import { closeDeclinedTrip } from './closeDeclinedTrip';
import {
  notifyOffer,
  notifyRemovedDriver,
  notifySettlement,
  notifyTripEvent,
} from './deliveryNotifications';
import { updateTripOrder } from './updateTripOrder';
import { updateTripTracking } from './updateTripTracking';
import { withdrawOrderOffers } from './withdrawOrderOffers';

export const deliveryEffects: Effect[] = [
  updateTripOrder,
  updateTripTracking,
  notifyTripEvent,
  notifyRemovedDriver,
  notifyOffer,
  closeDeclinedTrip,
  withdrawOrderOffers,
  notifySettlement,
];
