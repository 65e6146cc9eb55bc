import { httpsCallable } from 'firebase/functions';
import { addBusiness, addVehicle } from '../../dev/client/factories';
import { runRepair } from '../../dev/client/runRepair';
import { getPorts } from '../../dev/emulators/ports';
import { MS_PER_DAY } from '../../domain/time/kigaliTime';
import { createId } from '../../src/utils/createId';
import { SERVICE_REQUEST } from '../support/jobFixtures';
import { fetchServerRecord, fetchServerRecords } from '../support/serverRecords';
import { startFaultProxy } from '../support/startFaultProxy';
import {
  createTestAccount,
  createTestClient,
  createTestGarage,
  createTestRepair,
  sendRawCommand,
} from '../support/testClients';

const createCashInput = (jobId, amount = 10_000) => ({
  jobId,
  paymentId: createId(),
  method: 'cash',
  amount,
});

describe('executeCommands', () => {
  it('applies a replayed command once', async () => {
    const { owner, jobId, quoteId, pricing } = await createTestRepair('quoted');
    const request = { id: createId() };

    await sendRawCommand(owner, 'sendQuote', { ...pricing, jobId, quoteId }, request);
    await sendRawCommand(owner, 'sendQuote', { ...pricing, jobId, quoteId }, request);

    expect(await fetchServerRecord('quotes', quoteId)).toMatchObject({ revision: 2 });
  });

  it('records a payment once when the response is lost', async () => {
    const { owner, jobId } = await createTestRepair('invoiced');
    const proxy = await startFaultProxy(getPorts().functions);
    const proxiedOwner = createTestClient({ ...getPorts(), functions: proxy.port });
    await proxiedOwner.signIn(owner.login);
    proxy.lostResponseCount = 1;

    await proxiedOwner.runCommand('recordJobPayment', createCashInput(jobId));

    expect(await fetchServerRecords('payments', { jobId })).toHaveLength(1);
  });

  it("treats another garage's job as missing", async () => {
    const { jobId } = await createTestRepair('approved');
    const competitor = await createTestGarage();

    const result = await sendRawCommand(competitor.owner, 'startWork', { jobId });

    expect(result).toMatchObject({ rejection: { code: 'record_not_found' }, writes: [] });
  });

  it("does not overwrite another party's record whose id the input reuses", async () => {
    const { jobId, businessId } = await createTestRepair('requested');
    const outsider = await createTestAccount();
    const input = {
      ...SERVICE_REQUEST,
      jobId,
      vehicleId: await addVehicle(outsider),
      garage: { ...SERVICE_REQUEST.garage, id: businessId },
    };

    const result = await sendRawCommand(outsider, 'requestService', input);

    expect(result.rejection.code).toBe('record_exists');
  });

  it('returns only the records that the caller may read', async () => {
    const { customer, jobId } = await createTestRepair('requested');

    const result = await sendRawCommand(customer, 'cancelJob', { jobId });

    expect(result.writes.map(write => write.collection)).toEqual(['jobs']);
  });

  it('ignores server fields in a profile update', async () => {
    const customer = await createTestAccount();

    await sendRawCommand(customer, 'updateProfile', {
      roles: ['owner'],
      grantedScopes: ['owner:garage'],
    });

    expect(await fetchServerRecord('profiles', customer.account.id)).toMatchObject({
      roles: ['customer'],
      grantedScopes: [`user:${customer.account.id}`],
    });
  });

  it('rejects a signed-out caller', async () => {
    const executeCommands = httpsCallable(createTestClient().firebase.functions, 'executeCommands');

    await expect(executeCommands({})).rejects.toMatchObject({ code: 'functions/unauthenticated' });
  });
});

describe('occurredAt', () => {
  it('dates cash on the day it was taken', async () => {
    const { owner, jobId } = await createTestRepair('requested');

    await sendRawCommand(owner, 'recordJobPayment', createCashInput(jobId), {
      occurredAt: Date.parse('2026-01-05T23:30:00+02:00'),
    });

    expect(await fetchServerRecords('payments', { jobId })).toMatchObject([{ date: '2026-01-05' }]);
  });

  it('is capped at server time', async () => {
    const { owner, jobId } = await createTestRepair('requested');

    await sendRawCommand(owner, 'recordJobPayment', createCashInput(jobId), {
      occurredAt: Date.now() + MS_PER_DAY,
    });

    const [payment] = await fetchServerRecords('payments', { jobId });
    expect(payment.at).toBeLessThanOrEqual(Date.now());
  });
});

describe('server effects', () => {
  it("numbers a garage's invoices from 1", async () => {
    const repair = await createTestRepair('invoiced');

    await runRepair(repair, 'invoiced');

    const invoices = await fetchServerRecords('invoices', { businessId: repair.businessId });
    expect(invoices.map(invoice => invoice.number).sort()).toEqual([1, 2]);
  });

  it('does not count a pending payment toward the invoice', async () => {
    const { customer, jobId, invoiceId } = await createTestRepair('invoiced');

    await customer.runCommand('recordJobPayment', createCashInput(jobId, 23_600));

    expect(await fetchServerRecord('invoices', invoiceId)).toMatchObject({
      status: 'sent',
      paidAmount: 0,
    });
  });

  it('counts a payment made before the invoice', async () => {
    const { owner, jobId, invoiceId, pricing } = await createTestRepair('ready');
    await owner.runCommand('recordJobPayment', createCashInput(jobId, 23_600));

    await owner.runCommand('sendInvoice', { ...pricing, jobId, invoiceId });

    expect(await fetchServerRecord('invoices', invoiceId)).toMatchObject({ status: 'paid' });
  });

  it('notifies the other party, and not the actor', async () => {
    const { jobId, businessId } = await createTestRepair('requested');

    expect(await fetchServerRecords('notifications', { subjectId: jobId })).toMatchObject([
      { type: 'job_requested', readScopes: [`owner:${businessId}`] },
    ]);
  });

  it('publishes a directory entry without the TIN', async () => {
    const { businessId } = await createTestGarage({ tin: '123456789' });

    expect(await fetchServerRecord('directoryEntries', businessId)).not.toHaveProperty('tin');
  });
});

describe('createBusiness', () => {
  it('needs the matching role', async () => {
    await expect(addBusiness(await createTestAccount())).rejects.toMatchObject({
      code: 'role_required',
    });
  });

  it('returns the same garage on a retry', async () => {
    const { owner, businessId } = await createTestGarage();

    expect(await addBusiness(owner)).toBe(businessId);
  });
});
