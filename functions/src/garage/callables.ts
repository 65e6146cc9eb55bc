export { claimVehicle } from './claimVehicle';
export { createClaimCode } from './createClaimCode';
export { createStaffInvite } from './createStaffInvite';
export { joinGarage } from './joinGarage';
