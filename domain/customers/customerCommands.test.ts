import {
  createGarageRecords,
  createWalkInRecords,
  expectRejection,
  WALK_IN,
} from '../../tests/support/garageFixtures';
import { MECHANIC, OWNER } from '../../tests/support/jobFixtures';
import { findRepeatedRecords, searchCustomerVehicles } from './customerVehicle';

const APPROVAL = { jobId: 'job', quoteId: 'quote', revision: 1, channel: 'phone' };
const ENTRIES = [{ id: WALK_IN.vehicle.id, customer: WALK_IN.customer, vehicle: WALK_IN.vehicle }];

describe('createWalkInJob', () => {
  it('gives the job no reader outside the garage', async () => {
    const records = await createWalkInRecords();

    expect(records.getRecord('jobs', 'job')).toMatchObject({
      customerId: null,
      readScopes: ['staff:garage'],
    });
  });

  it('assigns the job to the mechanic who opens it', async () => {
    const records = await createGarageRecords();

    await records.runCommand(MECHANIC, 'createWalkInJob', WALK_IN);

    expect(records.getRecord('jobs', 'job').mechanicId).toBe('eric');
  });

  it("reuses a returning customer's vehicle record", async () => {
    const records = await createWalkInRecords();

    await records.runCommand(MECHANIC, 'createWalkInJob', { ...WALK_IN, jobId: 'secondJob' });

    expect(records.findRecords('garageVehicles')).toMatchObject([{ version: 1 }]);
  });

  it('does not move a vehicle record to another customer', async () => {
    const records = await createWalkInRecords();
    const input = {
      ...WALK_IN,
      jobId: 'secondJob',
      customer: { ...WALK_IN.customer, id: 'buyer' },
    };

    await expectRejection(records.runCommand(OWNER, 'createWalkInJob', input), 'invalid_input');
  });
});

describe('an approval recorded by the garage', () => {
  it('stores how it was given and who recorded it', async () => {
    const records = await createWalkInRecords();

    await records.runCommand(OWNER, 'approveQuote', APPROVAL);

    expect(records.getRecord('quotes', 'quote').approval).toMatchObject({
      channel: 'phone',
      recordedBy: 'owner',
    });
  });

  it('needs a channel', async () => {
    const records = await createWalkInRecords();

    await expectRejection(
      records.runCommand(OWNER, 'approveQuote', { ...APPROVAL, channel: undefined }),
      'invalid_input',
    );
  });

  it('is rejected for a customer with an account', async () => {
    const records = await createGarageRecords('quoted');

    await expectRejection(
      records.runCommand(OWNER, 'approveQuote', APPROVAL),
      'customer_approval_required',
    );
  });
});

it('copies a corrected name to the open job', async () => {
  const records = await createWalkInRecords();

  await records.runCommand(OWNER, 'updateCustomerVehicle', {
    ...WALK_IN,
    customer: { name: 'Bosco', phone: null },
  });

  expect(records.getRecord('jobs', 'job').customerName).toBe('Bosco');
});

it.each(['rab204d', 'RAB-204', '0788 000 301', '+250 788 000 301', 'bosco'])(
  'finds a returning customer by %j',
  query => {
    expect(searchCustomerVehicles(ENTRIES, query)).toEqual(ENTRIES);
  },
);

describe('findRepeatedRecords', () => {
  const details = {
    customerId: null,
    name: 'jean bosco ndayisaba',
    phone: '+250788000301',
    plate: 'RAB 204 D',
  };

  it('recognises retyped details', () => {
    expect(findRepeatedRecords(ENTRIES, details)).toBe(ENTRIES[0]);
  });

  it('does not match on the plate alone', () => {
    expect(findRepeatedRecords(ENTRIES, { ...details, name: 'Buyer', phone: null })).toEqual({});
  });
});
