import { FieldPath, Filter } from 'firebase-admin/firestore';
import { deleteRecord } from '../../../domain/records/recordWrites';
import { getOwnerScope, getUserScope } from '../../../domain/records/scopes';
import type { CollectionName } from '../../../domain/registry/collections';
import type { DeletionStep } from './DeletionStep';

type GetFilters = DeletionStep['getFilters'];

export function matchUser(field: string, operator: '==' | 'array-contains' = '=='): GetFilters {
  return ({ uid }) => [Filter.where(field, operator, uid)];
}

export function matchOwnedBusiness(field = 'businessId'): GetFilters {
  return ({ ownedBusinessIds }) => ownedBusinessIds.map(id => Filter.where(field, '==', id));
}

export const matchEmployer: GetFilters = ({ employerIds }) =>
  employerIds.map(id => Filter.where('businessId', '==', id));

export const matchStaffRecord: GetFilters = ({ staffIds }) =>
  staffIds.map(id => Filter.where(FieldPath.documentId(), '==', id));

/** Matches the records that the account read as a person or as a business owner. */
export const matchAccountScope: GetFilters = ({ uid, ownedBusinessIds }) =>
  [getUserScope(uid), ...ownedBusinessIds.map(getOwnerScope)].map(scope =>
    Filter.where('readScopes', 'array-contains', scope),
  );

/** A step that replaces each matching record with its tombstone. */
export function deleteMatches<Name extends CollectionName>(
  collection: Name,
  getFilters: GetFilters,
): DeletionStep<Name> {
  return { getFilters, handleRecord: record => [deleteRecord(collection, record)] };
}
