import { runRepair } from '../../dev/client/runRepair';
import { createId } from '../../src/utils/createId';
import { GARAGE } from '../support/garageFixtures';
import { fetchServerRecord, fetchServerRecords } from '../support/serverRecords';
import { createTestRepair } from '../support/testClients';

it('carries payments over to a reissued invoice', async () => {
  const { owner, jobId, invoiceId: voidedInvoiceId, pricing } = await createTestRepair('paid');
  const invoiceId = createId();

  await owner.runCommand('reissueInvoice', {
    ...pricing,
    jobId,
    invoiceId,
    voidedInvoiceId,
    voidReason: 'Wrong TIN',
  });

  expect(await fetchServerRecord('invoices', invoiceId)).toMatchObject({
    number: 2,
    status: 'paid',
    paidAmount: 23_600,
  });
});

it('makes a paid invoice unpaid when its payment is reversed', async () => {
  const { owner, jobId, invoiceId } = await createTestRepair('paid');
  const [payment] = await fetchServerRecords('payments', { jobId });

  await owner.runCommand('reversePayment', { paymentId: payment.id, reason: 'Wrong job' });

  expect(await fetchServerRecord('invoices', invoiceId)).toMatchObject({
    status: 'sent',
    paidAmount: 0,
  });
});

it("gives an open job the garage's new merchant code", async () => {
  const { owner, businessId, jobId } = await createTestRepair('requested');

  await owner.runCommand('updateBusiness', { ...GARAGE, businessId, mobileMoneyCode: '054321' });

  expect(await fetchServerRecord('jobs', jobId)).toMatchObject({
    businessMobileMoneyCode: '054321',
  });
});

it("adds an app customer's vehicle to the garage's records once", async () => {
  const repair = await createTestRepair('requested');

  await runRepair(repair, 'requested');

  expect(
    await fetchServerRecords('garageVehicles', { businessId: repair.businessId }),
  ).toMatchObject([{ plate: 'RAD 482 K', accountVehicleId: repair.vehicleId }]);
});
