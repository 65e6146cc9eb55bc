import { z } from 'zod';
import { CommandError } from '../commands/CommandError';
import type { CommandContext } from '../commands/defineCommand';
import { idSchema } from '../records/fieldSchemas';
import { isTripActive, type Trip, type TripStatus } from './trip';

export const tripIdInputSchema = z.object({ tripId: idSchema });

/** Loads a trip, and checks that the actor is its driver. */
export async function loadDriverTrip(tripId: string, context: CommandContext): Promise<Trip> {
  const trip = await context.getRecord('trips', tripId);
  if (trip.driverId !== context.actor.id) {
    throw new CommandError('permission_denied', { tripId });
  }
  return trip;
}

export function assertTripStatus(trip: Trip, expected: TripStatus): void {
  if (trip.status !== expected) {
    throw new CommandError(isTripActive(trip) ? 'trip_transition_invalid' : 'trip_closed', {
      expected,
      actual: trip.status,
    });
  }
}

export function assertTripDeliverable(trip: Trip): void {
  if (trip.status === 'accepted') {
    throw new CommandError('trip_not_picked_up');
  }
  assertTripStatus(trip, 'en_route');
  if (trip.failureReason !== null) {
    throw new CommandError('trip_transition_invalid', { tripId: trip.id });
  }
}
