import { onSchedule } from 'firebase-functions/scheduler';
import { FUNCTIONS_REGION } from '../region';
import { sweepExpiredOffers } from './sweepExpiredOffers';

/** acceptTrip and the screens compare expiresAt themselves, so a late run extends no offer. */
export const expireOffers = onSchedule(
  { region: FUNCTIONS_REGION, schedule: 'every 1 minutes' },
  sweepExpiredOffers,
);
