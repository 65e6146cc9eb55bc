import type { Trip } from '../../../../domain/delivery/trip';
import { useRecords } from '../../../hooks/useRecords';
import { sortDescending } from '../../../utils/sortDescending';

/** Returns undefined until loaded, and null for an order that was never offered. */
export function useLatestTrip(orderId: string): Trip | null | undefined {
  const { data: trips } = useRecords('trips', { where: { orderId } });
  return trips && (sortDescending(trips, trip => trip.offeredAt)[0] ?? null);
}
