import { planRoute } from '../../domain/delivery/planRoute';
import { calculateDistanceKm } from '../../domain/geo/calculateDistanceKm';
import { Account } from '../../src/services/account/Account';
import { SessionManager } from '../../src/services/auth/SessionManager';
import { FakeLocationProvider } from '../fakes/FakeLocationProvider';

const STEP_INTERVAL_MS = 1000;
const STEP_DISTANCE_KM = 0.05;

async function moveTowardsNextStop(
  account: Account,
  location: FakeLocationProvider,
): Promise<void> {
  const { position } = location;
  const trips = await account.database.queryRecords('trips', {
    view: 'active',
    where: { driverId: account.id },
  });
  const [stop] = planRoute(position, trips);
  if (position && stop) {
    const fraction = Math.min(1, STEP_DISTANCE_KM / calculateDistanceKm(position, stop));
    location.setPosition({
      lat: position.lat + (stop.lat - position.lat) * fraction,
      lng: position.lng + (stop.lng - position.lng) * fraction,
    });
  }
}

/** Moves the fake device to the driver's next stop, until the returned function is called. */
export function startSimulatedRide(
  session: SessionManager,
  location: FakeLocationProvider,
): () => void {
  const timer = setInterval(() => {
    const account = session.getAccount();
    if (account) {
      moveTowardsNextStop(account, location);
    }
  }, STEP_INTERVAL_MS);
  return () => clearInterval(timer);
}
