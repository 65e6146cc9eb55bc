export { createBusiness } from './createBusiness';
export { createProfile } from './createProfile';
export { updateRoles } from './updateRoles';
