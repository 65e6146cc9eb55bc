import type { Trip } from '../delivery/trip';

export interface RetailerBalance {
  retailerId: string;
  retailerName: string;
  amount: number;
  trips: Trip[];
}

export function sumTripFees(trips: Trip[]): number {
  return trips.reduce((sum, trip) => sum + trip.fee, 0);
}

/** Highest amount first. */
export function calculateRetailerBalances(unsettledTrips: Trip[]): RetailerBalance[] {
  const namesByRetailerId = new Map(
    unsettledTrips.map(trip => [trip.retailerId, trip.retailerName]),
  );
  return [...namesByRetailerId]
    .map(([retailerId, retailerName]) => {
      const trips = unsettledTrips.filter(trip => trip.retailerId === retailerId);
      return { retailerId, retailerName, trips, amount: sumTripFees(trips) };
    })
    .sort((first, second) => second.amount - first.amount);
}
