import { createLineItem, createPartLine, createVehicleFields } from '../../dev/client/factories';
import { JOB_STEPS } from '../../domain/jobs/jobStatus';
import { createRecord } from '../../domain/records/recordWrites';
import { InMemoryRecords } from './InMemoryRecords';

export function createActor(id, name, businessScopes = []) {
  const userScopes = [`user:${id}`];
  return createRecord('profiles', {
    id,
    authId: id,
    name,
    phone: '+250788000001',
    roles: ['customer'],
    language: 'en',
    acceptedPrivacyVersion: 1,
    readScopes: userScopes,
    grantedScopes: [...userScopes, ...businessScopes],
    biometricOn: false,
    publicKey: null,
    createdAt: 0,
  }).record;
}

export const CUSTOMER = createActor('customer', 'Aline');
export const OWNER = createActor('owner', 'Claude', ['owner:garage', 'staff:garage']);
export const MECHANIC = createActor('mechanic', 'Eric', ['staff:garage']);

export const PRICING = {
  lines: [createLineItem(), createPartLine('Brake pad set', 2, 5000)],
  taxRatePct: 18,
};
export const SERVICE_REQUEST = {
  jobId: 'job',
  vehicleId: 'vehicle',
  description: 'Brakes',
  garage: { id: 'garage', name: 'Gatsata Auto Care', phone: '+250788000100' },
};

const COMMANDS_BY_STATUS = {
  requested: [CUSTOMER, 'requestService', SERVICE_REQUEST],
  quoted: [OWNER, 'sendQuote', { ...PRICING, jobId: 'job', quoteId: 'quote' }],
  approved: [CUSTOMER, 'approveQuote', { jobId: 'job', quoteId: 'quote', revision: 1 }],
  in_progress: [OWNER, 'startWork', { jobId: 'job' }],
  ready: [OWNER, 'markJobReady', { jobId: 'job' }],
  completed: [OWNER, 'completeJob', { jobId: 'job' }],
};

/** Returns InMemoryRecords that hold job "job" in the given status, with quote "quote" once quoted. */
export async function createJobRecords(status) {
  const vehicle = {
    ...createVehicleFields({ id: 'vehicle' }),
    ownerId: CUSTOMER.id,
    readScopes: CUSTOMER.readScopes,
  };
  const records = new InMemoryRecords([createRecord('vehicles', vehicle)]);
  for (const step of JOB_STEPS.slice(0, JOB_STEPS.indexOf(status) + 1)) {
    await records.runCommand(...COMMANDS_BY_STATUS[step]);
  }
  return records;
}
