export { createBusiness } from './createBusiness';
export { createProfile } from './createProfile';
