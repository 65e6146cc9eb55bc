import { sweepExpiredOffers } from '../../../functions/src/delivery/sweepExpiredOffers';
import { EMULATOR_PROJECT_ID, getPorts, LOOPBACK_HOST } from '../../emulators/ports';
import { addCleanupTask } from './processes';

const SWEEP_INTERVAL_MS = 15_000;

/** The emulators run no schedules, so this runs the body of expireOffers against them. */
export function startOfferSweep(): void {
  Object.assign(process.env, {
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${getPorts().firestore}`,
    GCLOUD_PROJECT: EMULATOR_PROJECT_ID,
    METADATA_SERVER_DETECTION: 'none',
  });
  const timer = setInterval(() => sweepExpiredOffers().catch(console.error), SWEEP_INTERVAL_MS);
  addCleanupTask(() => clearInterval(timer));
}
