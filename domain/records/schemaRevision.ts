import { z } from 'zod';
import {
  COLLECTION_NAMES,
  getCollectionDefinition,
  type CollectionName,
} from '../registry/collections';

function countSchemaFields(schema: unknown): number {
  if (schema instanceof z.ZodObject) {
    return Object.values(schema.shape).reduce(
      (count: number, field) => count + 1 + countSchemaFields(field),
      0,
    );
  }
  const isWrapper =
    schema instanceof z.ZodArray ||
    schema instanceof z.ZodDefault ||
    schema instanceof z.ZodNullable;
  return isWrapper ? countSchemaFields(schema.unwrap()) : 0;
}

const revisionsByCollection: Partial<Record<CollectionName, number>> = {};

/** A released schema only gains fields, so its field count identifies its revision. */
export function getSchemaRevision(collection: CollectionName): number {
  revisionsByCollection[collection] ??= countSchemaFields(
    getCollectionDefinition(collection).schema,
  );
  return revisionsByCollection[collection];
}

/** Changes when any collection's schema gains a field. */
export function sumSchemaRevisions(): number {
  return COLLECTION_NAMES.reduce((sum, collection) => sum + getSchemaRevision(collection), 0);
}
