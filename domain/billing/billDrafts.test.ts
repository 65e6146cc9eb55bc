import { createJobRecords, MECHANIC, OWNER, PRICING } from '../../tests/support/jobFixtures';
import { CommandError } from '../commands/CommandError';

const INPUT = { ...PRICING, jobId: 'job', quoteId: 'draft', invoiceId: 'draft' };
const SECOND_INPUT = { ...INPUT, quoteId: 'second', invoiceId: 'second' };

describe.each([
  ['quotes', 'requested', 'saveQuoteDraft', 'sendQuote'],
  ['invoices', 'ready', 'saveInvoiceDraft', 'sendInvoice'],
])('a draft in %s', (collection, jobStatus, saveCommand, sendCommand) => {
  let records;

  beforeEach(async () => {
    records = await createJobRecords(jobStatus);
    await records.runCommand(OWNER, saveCommand, INPUT);
  });

  it('is readable by the owner alone', () => {
    expect(records.getRecord(collection, 'draft')).toMatchObject({
      status: 'draft',
      readScopes: ['owner:garage'],
    });
  });

  it("keeps the job's status", () => {
    expect(records.getRecord('jobs', 'job').status).toBe(jobStatus);
  });

  it('is replaced by the next save', async () => {
    await records.runCommand(OWNER, saveCommand, { ...SECOND_INPUT, taxRatePct: 0 });

    expect(records.getRecord(collection, 'draft').total).toBe(20_000);
  });

  it('is deleted when the bill is sent', async () => {
    await records.runCommand(OWNER, sendCommand, SECOND_INPUT);

    expect(records.getRecord(collection, 'draft').isDeleted).toBe(true);
  });

  it('cannot be saved after the bill is sent', async () => {
    await records.runCommand(OWNER, sendCommand, SECOND_INPUT);

    await expect(records.runCommand(OWNER, saveCommand, INPUT)).rejects.toBeInstanceOf(
      CommandError,
    );
  });

  it('is denied to a mechanic', async () => {
    await expect(records.runCommand(MECHANIC, saveCommand, INPUT)).rejects.toMatchObject({
      code: 'permission_denied',
    });
  });
});
