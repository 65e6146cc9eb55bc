import { Timestamp } from 'firebase-admin/firestore';
import { CommandError } from '../../../domain/commands/CommandError';
import {
  buildOrderStops,
  canDispatchOrder,
  DISPATCH_RADIUS_KM,
  type NearbyDriver,
} from '../../../domain/delivery/dispatch';
import { calculateDistanceKm } from '../../../domain/geo/calculateDistanceKm';
import type { Order } from '../../../domain/orders/order';
import { idSchema, positionSchema } from '../../../domain/records/fieldSchemas';
import type { RecordReader } from '../../../domain/records/RecordReader';
import { MS_PER_MINUTE } from '../../../domain/time/kigaliTime';
import { getVehicleName } from '../../../domain/vehicles/vehicle';
import { getDatabase } from '../database/getDatabase';

const PRESENCE_TIMEOUT_MS = 5 * MS_PER_MINUTE;

const presenceSchema = positionSchema.extend({ vehicleId: idSchema });

/** Returns the online drivers near the order's retailer, nearest first. */
export async function findNearbyDrivers(
  reader: RecordReader,
  order: Order,
): Promise<NearbyDriver[]> {
  if (!canDispatchOrder(order)) {
    throw new CommandError('order_not_dispatchable');
  }
  const [pickup] = buildOrderStops(order);
  // Read outside the transaction, which would otherwise contend with every position update.
  const snapshot = await getDatabase()
    .collection('driverPositions')
    .where('updatedAt', '>', Timestamp.fromMillis(Date.now() - PRESENCE_TIMEOUT_MS))
    .get();
  const candidates = snapshot.docs
    .map(document => {
      const { vehicleId, ...position } = presenceSchema.parse(document.data());
      return { id: document.id, vehicleId, distanceKm: calculateDistanceKm(position, pickup) };
    })
    .filter(({ distanceKm }) => distanceKm <= DISPATCH_RADIUS_KM)
    .sort((first, second) => first.distanceKm - second.distanceKm);

  const drivers = await Promise.all(
    candidates.map(async ({ id, vehicleId, distanceKm }) => {
      const [profile, vehicle] = await Promise.all([
        reader.findRecord('profiles', id),
        reader.findRecord('vehicles', vehicleId),
      ]);
      if (!profile?.roles.includes('driver') || vehicle?.ownerId !== id) {
        return null;
      }
      return {
        id,
        name: profile.name,
        plate: vehicle.plate,
        vehicleName: getVehicleName(vehicle),
        distanceKm: Math.max(1, Math.ceil(distanceKm)),
      };
    }),
  );
  return drivers.filter(driver => driver !== null);
}
