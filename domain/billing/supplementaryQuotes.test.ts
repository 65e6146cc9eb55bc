import { createPartLine } from '../../dev/client/factories';
import { createGarageRecords, expectRejection } from '../../tests/support/garageFixtures';
import { CUSTOMER, OWNER, PRICING } from '../../tests/support/jobFixtures';
import { getApprovedPricing } from './approvedPricing';
import { calculateTotals } from './calculateTotals';

const SUPPLEMENT = {
  jobId: 'job',
  quoteId: 'extra',
  lines: [createPartLine('Brake fluid', 1, 7500)],
  taxRatePct: 18,
};
const ANSWER = { jobId: 'job', quoteId: 'extra', revision: 1 };

async function createSupplementRecords(status = 'in_progress', overrides = {}) {
  const records = await createGarageRecords(status);
  await records.runCommand(OWNER, 'sendSupplementaryQuote', { ...SUPPLEMENT, ...overrides });
  return records;
}

it.each(['approveQuote', 'declineQuote'])("keeps the job's status through %s", async name => {
  const records = await createSupplementRecords();

  await records.runCommand(CUSTOMER, name, ANSWER);

  expect(records.getRecord('jobs', 'job').status).toBe('in_progress');
});

it('adds no work before its own approval', async () => {
  const records = await createSupplementRecords();

  expect(records.getRecord('jobs', 'job').workLines).toHaveLength(2);
});

it('adds its lines to the approved work', async () => {
  const records = await createSupplementRecords();

  await records.runCommand(CUSTOMER, 'approveQuote', ANSWER);

  expect(records.getRecord('jobs', 'job').workLines.map(line => line.description)).toEqual([
    'Replace front pads',
    'Brake pad set',
    'Brake fluid',
  ]);
});

it("uses the first quote's tax", async () => {
  const records = await createSupplementRecords('in_progress', { taxRatePct: 0 });

  expect(records.getRecord('quotes', 'extra').total).toBe(8850);
});

it('allows one unanswered quote at a time', async () => {
  const records = await createSupplementRecords();

  await expectRejection(
    records.runCommand(OWNER, 'sendSupplementaryQuote', { ...SUPPLEMENT, quoteId: 'third' }),
    'quote_awaiting_answer',
  );
});

it('does not overwrite an accepted quote', async () => {
  await expectRejection(
    createSupplementRecords('approved', { quoteId: 'quote' }),
    'quote_already_answered',
  );
});

it.each([
  ['withdrawQuote', ANSWER],
  ['sendInvoice', { ...PRICING, jobId: 'job', invoiceId: 'invoice' }],
])('cannot be approved after %s', async (name, input) => {
  const records = await createSupplementRecords('ready');
  await records.runCommand(OWNER, name, input);

  await expectRejection(
    records.runCommand(CUSTOMER, 'approveQuote', ANSWER),
    'quote_already_answered',
  );
});

it.each([
  ['approveQuote', 32_450],
  ['declineQuote', 23_600],
])('after %s, the invoice starts from a total of %d', async (name, expectedTotal) => {
  const records = await createSupplementRecords();
  await records.runCommand(CUSTOMER, name, ANSWER);

  const pricing = getApprovedPricing(records.findRecords('quotes'));

  expect(calculateTotals(pricing).total).toBe(expectedTotal);
});
