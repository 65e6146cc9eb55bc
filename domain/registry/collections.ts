import { z } from 'zod';
import type { Role } from '../account/roles';
import type { CollectionDefinition } from '../records/defineCollection';
import { accountCollections } from './account';
import { deliveryCollections } from './delivery';
import { diagnosticsCollections, type DiagnosticsPersonalCollectionName } from './diagnostics';
import { garageCollections } from './garage';
import { messagingCollections, type MessagingPersonalCollectionName } from './messaging';
import { stockCollections } from './stock';
import { vehicleCollections, type VehiclePersonalCollectionName } from './vehicles';

const collections = {
  ...accountCollections,
  ...garageCollections,
  ...vehicleCollections,
  ...stockCollections,
  ...deliveryCollections,
  ...messagingCollections,
  ...diagnosticsCollections,
};

type Collections = typeof collections;
type RecordsByCollection = { [Name in CollectionName]: z.output<Collections[Name]['schema']> };

export type CollectionName = keyof Collections;
export type RecordOf<Name extends CollectionName> = RecordsByCollection[Name];
export type ViewOf<Name extends CollectionName> = keyof NonNullable<Collections[Name]['views']> &
  string;

/** Collections that their owner writes through the Outbox. Each has a block in firestore.rules. */
export type PersonalCollectionName =
  | VehiclePersonalCollectionName
  | MessagingPersonalCollectionName
  | DiagnosticsPersonalCollectionName;

export const COLLECTION_NAMES = Object.keys(collections) as CollectionName[];

export function isCollectionName(name: string): name is CollectionName {
  return Object.hasOwn(collections, name);
}

export function getCollectionDefinition<Name extends CollectionName>(name: Name) {
  return collections[name] as unknown as CollectionDefinition<RecordOf<Name>, string>;
}

export function getSubscribedCollections(roles: readonly Role[]): CollectionName[] {
  return COLLECTION_NAMES.filter(name =>
    collections[name].subscriberRoles.some(role => roles.includes(role)),
  );
}
