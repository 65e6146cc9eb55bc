import { calculateDistanceKm } from '../geo/calculateDistanceKm';
import type { Order } from '../orders/order';
import type { RecordReader } from '../records/RecordReader';
import {
  createRecord,
  updateRecord,
  type RecordWrite,
  type TypedRecordWrite,
} from '../records/recordWrites';
import { getOwnerScope, getUserScope } from '../records/scopes';
import { buildOrderStops, type DispatchInput, type NearbyDriver } from './dispatch';
import type { Trip } from './trip';
import { getTripOfferId, OFFER_LIFETIME_MS } from './tripOffer';
import { closeTrip } from './tripWrites';

export function createOfferedTrip(
  order: Order,
  input: DispatchInput,
  { offeredAt, offerCount }: Pick<Trip, 'offeredAt' | 'offerCount'>,
): TypedRecordWrite<'trips'> {
  return createRecord('trips', {
    id: input.tripId,
    readScopes: [getOwnerScope(order.retailerId)],
    status: 'offered',
    orderId: order.id,
    orderNumber: order.number,
    retailerId: order.retailerId,
    retailerName: order.retailer.name,
    driverId: null,
    driver: null,
    stops: buildOrderStops(order),
    fee: input.fee,
    itemCount: order.lines.length,
    note: input.note,
    offerCount,
    offeredAt,
    expiresAt: offeredAt + OFFER_LIFETIME_MS,
    deliveredAt: null,
    deliveredOn: null,
    photoId: null,
    failureReason: null,
    settlementId: null,
  });
}

export function createTripOffer(
  order: Order,
  trip: Trip,
  driver: NearbyDriver,
): TypedRecordWrite<'offers'> {
  const [pickup, dropoff] = buildOrderStops(order);
  return createRecord('offers', {
    id: getTripOfferId(trip.id, driver.id),
    readScopes: [getUserScope(driver.id)],
    status: 'open',
    tripId: trip.id,
    tripVersion: trip.version,
    driverId: driver.id,
    plate: driver.plate,
    retailerName: trip.retailerName,
    fee: trip.fee,
    itemCount: trip.itemCount,
    note: trip.note,
    pickupDistanceKm: driver.distanceKm,
    dropoffDistanceKm: Number(calculateDistanceKm(pickup, dropoff).toFixed(1)),
    dropoffArea: { lat: Number(dropoff.lat.toFixed(2)), lng: Number(dropoff.lng.toFixed(2)) },
    expiresAt: trip.expiresAt,
  });
}

export async function closeOpenOffers(
  reader: RecordReader,
  tripId: string,
  status: 'taken' | 'expired',
): Promise<RecordWrite[]> {
  const offers = await reader.findRecords('offers', { tripId, status: 'open' }, 'unanswered');
  return offers.map(offer => updateRecord('offers', offer, { status }));
}

/** Ends the matching trip, if it is still offered, together with its offers. */
export async function expireOfferedTrip(
  reader: RecordReader,
  filter: { id: string } | { orderId: string },
): Promise<RecordWrite[]> {
  const [trip] = await reader.findRecords('trips', { ...filter, status: 'offered' });
  return trip
    ? [closeTrip(trip, 'expired'), ...(await closeOpenOffers(reader, trip.id, 'expired'))]
    : [];
}
