import type { CompositeIndex } from '../../../domain/records/defineCollection';
import { COLLECTION_NAMES, getCollectionDefinition } from '../../../domain/registry/collections';

const DELTA_QUERY_INDEX: CompositeIndex = { readScopes: 'CONTAINS', updatedAt: 'DESCENDING' };

function formatIndex(collectionGroup: string, index: CompositeIndex) {
  const fields = Object.entries(index).map(([fieldPath, mode]) =>
    mode === 'CONTAINS' ? { fieldPath, arrayConfig: mode } : { fieldPath, order: mode },
  );
  return { collectionGroup, queryScope: 'COLLECTION', fields };
}

/** Returns the content of firestore.indexes.json, derived from the collection definitions. */
export function buildFirestoreIndexes() {
  const collections = [...COLLECTION_NAMES].sort();
  return {
    indexes: collections.flatMap(collection => {
      const { subscriberRoles, compositeIndexes = [] } = getCollectionDefinition(collection);
      const deltaIndexes = subscriberRoles.length > 0 ? [DELTA_QUERY_INDEX] : [];
      return [...deltaIndexes, ...compositeIndexes].map(index => formatIndex(collection, index));
    }),
    fieldOverrides: [
      { collectionGroup: 'chunks', fieldPath: 'data', indexes: [] },
      ...['boxes', 'ciphertext', 'nonce'].map(fieldPath => ({
        collectionGroup: 'messages',
        fieldPath,
        indexes: [],
      })),
      // A single-field index on a rising timestamp limits a collection to 500 writes a second.
      ...collections.map(collectionGroup => ({
        collectionGroup,
        fieldPath: 'updatedAt',
        indexes: [],
      })),
    ],
  };
}
