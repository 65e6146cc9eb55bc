import { createWalkInInput } from '../../dev/client/garageFactories';
import { createRecord } from '../../domain/records/recordWrites';
import { getStaffRecordScopes } from '../../domain/staff/staffMember';
import { createLocalAccount } from './createLocalAccount';
import { createJobRecords, MECHANIC, OWNER, PRICING } from './jobFixtures';

export const GARAGE = {
  id: 'garage',
  readScopes: ['staff:garage'],
  kind: 'garage',
  name: 'Gatsata Auto Care',
  phone: '+250788000100',
  landmark: 'Gatsata, opposite the market',
  lat: -1.92,
  lng: 30.04,
  services: [],
  mobileMoneyCode: '012345',
  tin: '100000001',
};

export const WALK_IN = createWalkInInput('garage', { jobId: 'job' });

export function createInspectionItem(overrides = {}) {
  return {
    id: 'front_pads',
    category: 'brakes',
    label: 'Front brake pads',
    result: 'ok',
    note: '',
    photoIds: [],
    ...overrides,
  };
}

/** Like createJobRecords, with the garage and its staff member "eric". Without a status there is no job. */
export async function createGarageRecords(status) {
  const records = await createJobRecords(status);
  const member = {
    id: 'eric',
    businessId: 'garage',
    name: 'Eric',
    title: '',
    active: true,
    profileId: MECHANIC.id,
  };
  records.applyWrites([
    createRecord('businesses', GARAGE),
    createRecord('staffMembers', { ...member, readScopes: getStaffRecordScopes(member) }),
  ]);
  return records;
}

/** Returns records that hold walk-in job "job" with its sent quote "quote". */
export async function createWalkInRecords() {
  const records = await createGarageRecords();
  await records.runCommand(OWNER, 'createWalkInJob', WALK_IN);
  await records.runCommand(OWNER, 'sendQuote', { ...PRICING, jobId: 'job', quoteId: 'quote' });
  return records;
}

/** Returns the owner's Account, with a copy of the records in its cache. */
export async function createOwnerAccount(records) {
  const account = await createLocalAccount(OWNER);
  await account.database.cache.mergeRecords(
    ['jobs', 'quotes', 'invoices', 'payments', 'inspections'].flatMap(collection =>
      records.findRecords(collection).map(record => ({ collection, record })),
    ),
  );
  return account;
}

export function expectRejection(promise, code) {
  return expect(promise).rejects.toMatchObject({ code });
}
