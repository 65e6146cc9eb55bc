import { deleteRecord, updateRecord } from '../../../domain/records/recordWrites';
import type { CollectionName } from '../../../domain/registry/collections';
import { deleteMatches, matchAccountScope, matchOwnedBusiness, matchUser } from './deletionFilters';
import type { DeletionPolicies } from './DeletionStep';
import { DELIVERY_DELETION_POLICIES } from './deliveryDeletionPolicies';
import { GARAGE_DELETION_POLICIES } from './garageDeletionPolicies';
import { MESSAGING_DELETION_POLICIES } from './messagingDeletionPolicies';
import { STOCK_DELETION_POLICIES } from './stockDeletionPolicies';

/** A collection without an entry here fails the type check. Steps run in this order. */
export const DELETION_POLICIES: DeletionPolicies<CollectionName> = {
  ...GARAGE_DELETION_POLICIES,
  ...STOCK_DELETION_POLICIES,
  ...DELIVERY_DELETION_POLICIES,
  ...MESSAGING_DELETION_POLICIES,

  vehicles: [deleteMatches('vehicles', matchUser('ownerId'))],
  fuelEntries: [deleteMatches('fuelEntries', matchUser('ownerId'))],
  documents: [deleteMatches('documents', matchUser('ownerId'))],
  serviceRecords: [deleteMatches('serviceRecords', matchUser('ownerId'))],
  healthAlerts: [deleteMatches('healthAlerts', matchUser('ownerId'))],
  vehicleScans: [deleteMatches('vehicleScans', matchUser('ownerId'))],
  garageScans: [
    {
      getFilters: matchUser('customerId'),
      handleRecord: scan => [
        updateRecord('garageScans', scan, {
          customerId: null,
          readout: scan.readout && { ...scan.readout, vin: null },
        }),
      ],
    },
    {
      getFilters: matchOwnedBusiness(),
      handleRecord: scan => (scan.customerId ? [] : [deleteRecord('garageScans', scan)]),
    },
  ],
  reviews: [
    {
      getFilters: matchUser('customerId'),
      async handleRecord(review, context) {
        const publicReview = await context.findRecord('publicReviews', review.id);
        return [
          deleteRecord('reviews', review),
          ...(publicReview ? [deleteRecord('publicReviews', publicReview)] : []),
        ];
      },
    },
  ],
  publicReviews: [deleteMatches('publicReviews', matchOwnedBusiness())],

  notifications: [deleteMatches('notifications', matchAccountScope)],
  counters: [deleteMatches('counters', matchOwnedBusiness())],
  businesses: [deleteMatches('businesses', matchUser('ownerId'))],
  // startAccountDeletion deletes these two at once.
  directoryEntries: [],
  profiles: [],
};
