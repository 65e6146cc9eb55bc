import { updateRecord, type RecordWrite } from '../records/recordWrites';
import { getKigaliDate } from '../time/kigaliTime';
import type { Trip } from './trip';

/** The driver keeps read access to a closed trip, so both parties' details are removed from it. */
export function closeTrip(
  trip: Trip,
  status: 'declined' | 'expired' | 'released' | 'failed',
): RecordWrite {
  return updateRecord('trips', trip, { status, stops: [], note: '' });
}

export function deliverTrip(trip: Trip, deliveredAt: number, photoId: string | null): RecordWrite {
  return updateRecord('trips', trip, {
    status: 'delivered',
    stops: trip.stops.map(stop => ({ ...stop, phone: null, done: true })),
    deliveredAt,
    deliveredOn: getKigaliDate(deliveredAt),
    photoId,
  });
}
