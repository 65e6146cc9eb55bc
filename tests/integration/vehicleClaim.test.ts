import { addVehicle } from '../../dev/client/factories';
import { createWalkInInput } from '../../dev/client/garageFactories';
import { runRepair } from '../../dev/client/runRepair';
import { loadJobRecords } from '../../src/services/jobs/loadJobRecords';
import { createId } from '../../src/utils/createId';
import { expectRejection } from '../support/garageFixtures';
import { PRICING } from '../support/jobFixtures';
import {
  fetchServerRecord,
  fetchServerRecords,
  updateServerRecord,
} from '../support/serverRecords';
import { createTestAccount, createTestGarage } from '../support/testClients';

const DETAILS = { year: 1998, fuelType: 'petrol' };

let owner;
let walkIn;
let quoteId;
let customer;

async function redeemClaimCode(details = DETAILS) {
  const { code } = await owner.account.callFunction('createClaimCode', {
    garageVehicleId: walkIn.vehicle.id,
  });
  return { code, ...(await customer.account.callFunction('claimVehicle', { code, details })) };
}

const fetchCustomerRecords = name => fetchServerRecords(name, { customerId: customer.account.id });

beforeEach(async () => {
  const garage = await createTestGarage();
  owner = garage.owner;
  walkIn = createWalkInInput(garage.businessId, { odometerKm: 241_380 });
  quoteId = createId();
  customer = await createTestAccount({ phone: walkIn.customer.phone });
  await owner.runCommand('createWalkInJob', walkIn);
  await owner.runCommand('sendQuote', { ...PRICING, jobId: walkIn.jobId, quoteId });
});

it('gives the customer the vehicle, its job and its quote', async () => {
  const { vehicleId } = await redeemClaimCode();

  const { database } = customer.account;
  expect(await database.findRecord('vehicles', vehicleId)).toMatchObject({
    year: 1998,
    odometerKm: 241_380,
  });
  expect(await loadJobRecords(database, walkIn.jobId)).toMatchObject({
    job: { vehicleId },
    quote: { id: quoteId },
  });
});

it('grants nothing for a matching plate and phone number', async () => {
  const vehicleId = await addVehicle(customer, { plate: walkIn.vehicle.plate });

  const { jobId } = await runRepair(
    { customer, owner, businessId: walkIn.businessId, vehicleId },
    'requested',
  );

  expect(await fetchCustomerRecords('jobs')).toMatchObject([{ id: jobId }]);
});

it("uses the account's own vehicle with that plate", async () => {
  const vehicleId = await addVehicle(customer, { plate: walkIn.vehicle.plate });

  expect(await redeemClaimCode(null)).toMatchObject({ vehicleId });
});

it("leaves out another owner's jobs on the same plate", async () => {
  await owner.runCommand('createWalkInJob', createWalkInInput(walkIn.businessId));

  await redeemClaimCode();

  expect(await fetchCustomerRecords('jobs')).toMatchObject([{ id: walkIn.jobId }]);
});

it('leaves out a draft', async () => {
  await updateServerRecord('quotes', quoteId, { status: 'draft' });

  await redeemClaimCode();

  expect((await fetchServerRecord('quotes', quoteId)).readScopes).toEqual([
    `owner:${walkIn.businessId}`,
  ]);
});

it('works once', async () => {
  const { code } = await redeemClaimCode();
  const outsider = await createTestAccount();

  await expectRejection(
    outsider.account.callFunction('claimVehicle', { code, details: DETAILS }),
    'access_code_invalid',
  );
});

it('is issued by the owner only', async () => {
  await expectRejection(
    customer.account.callFunction('createClaimCode', { garageVehicleId: walkIn.vehicle.id }),
    'permission_denied',
  );
});
