import { geohashForLocation } from 'geofire-common';
import { publicBusinessSchema } from '../../../domain/business/directoryEntry';
import { createRecord, deleteRecord } from '../../../domain/records/recordWrites';
import { defineEffect } from '../effects/defineEffect';

export const publishDirectoryEntry = defineEffect(
  'businesses',
  async ({ after: business }, context) => {
    // This read also loads a closed business's tombstone, whose version the new entry continues.
    const existingEntry = await context.findRecord('directoryEntries', business.id);

    if (business.isClosed) {
      return existingEntry ? [deleteRecord('directoryEntries', existingEntry)] : [];
    }
    const { collection, record } = createRecord('directoryEntries', {
      ...publicBusinessSchema.parse(business),
      geohash: geohashForLocation([business.lat, business.lng]),
      readScopes: [],
    });
    return [{ collection, record: { ...record, version: business.version } }];
  },
);
