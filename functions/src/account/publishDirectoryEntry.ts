import { geohashForLocation } from 'geofire-common';
import { publicBusinessSchema } from '../../../domain/business/directoryEntry';
import { upsertRecord } from '../../../domain/records/recordWrites';
import { defineEffect } from '../effects/defineEffect';

export const publishDirectoryEntry = defineEffect(
  'businesses',
  async ({ after: business }, context) => {
    const existingEntry = await context.findRecord('directoryEntries', business.id);

    return [
      upsertRecord('directoryEntries', existingEntry, {
        ...publicBusinessSchema.parse(business),
        geohash: geohashForLocation([business.lat, business.lng]),
        readScopes: [],
      }),
    ];
  },
);
