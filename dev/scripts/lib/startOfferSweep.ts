import { sweepExpiredOffers } from '../../../functions/src/delivery/sweepExpiredOffers';
import { connectAdminSdk } from '../../emulators/connectAdminSdk';
import { addCleanupTask } from './processes';

const SWEEP_INTERVAL_MS = 15_000;

/** The emulators run no schedules, so this runs the body of expireOffers against them. */
export function startOfferSweep(): void {
  connectAdminSdk();
  const timer = setInterval(() => sweepExpiredOffers().catch(console.error), SWEEP_INTERVAL_MS);
  addCleanupTask(() => clearInterval(timer));
}
