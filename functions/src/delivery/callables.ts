export { acceptTrip } from './acceptTrip';
export { confirmDeliveryCode } from './confirmDeliveryCode';
export { dispatchOrder } from './dispatchOrder';
export { expireOffers } from './expireOffers';
export { listNearbyDrivers } from './listNearbyDrivers';
