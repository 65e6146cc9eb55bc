import { sumPayments } from '../../domain/payments/calculateBalance';
import { MS_PER_HOUR } from '../../domain/time/kigaliTime';
import { getDatabase } from '../../functions/src/database/getDatabase';
import { runSimulation } from './runSimulation';
import { SIMULATED_COLLECTIONS } from './ServerMirror';

const seed = Number(process.env.SIMULATION_SEED ?? 1);
const operationCount = Number(process.env.SIMULATION_OPERATIONS ?? 500);

let phones;
let server;

beforeAll(async () => {
  ({ phones, server } = await runSimulation({ seed, operationCount }));
}, MS_PER_HOUR);

const sumValues = values => values.reduce((sum, value) => sum + value, 0);

/** Omits updatedAt, which a command's response estimates, and mutationId, which no schema has. */
const indexRecords = records =>
  Object.fromEntries(
    records.map(record => [record.id, { ...record, updatedAt: 0, mutationId: null }]),
  );

async function fetchAppliedIds(phone) {
  const snapshot = await getDatabase()
    .collection('commandReceipts')
    .where('uid', '==', phone.profile.id)
    .get();
  return new Set(
    snapshot.docs.filter(receipt => receipt.get('recordKeys')).map(({ id }) => id.split('_')[1]),
  );
}

it('reaches paid invoices', () => {
  expect(server.findRecords('invoices').map(invoice => invoice.status)).toContain('paid');
});

it.each(SIMULATED_COLLECTIONS)("leaves every phone with the server's %s", async collection => {
  for (const { account, profile } of phones) {
    expect(indexRecords(await account.database.queryRecords(collection))).toEqual(
      indexRecords(server.findRecords(collection, profile.grantedScopes)),
    );
  }
});

it('applies each accepted action or shows it as rejected, and never both', async () => {
  for (const phone of phones) {
    const appliedIds = await fetchAppliedIds(phone);
    const rejectedIds = new Set([...phone.discardedIds, ...phone.getEntries().map(({ id }) => id)]);

    expect(phone.acceptedIds.filter(id => appliedIds.has(id) === rejectedIds.has(id))).toEqual([]);
  }
});

it('keeps stock equal to the sum of its movements', () => {
  const [part] = server.findRecords('parts');

  expect(part.qty).toBe(sumValues(server.findRecords('stockMovements').map(({ delta }) => delta)));
});

it('never lets stock go negative', () => {
  const movements = server
    .findRecords('stockMovements')
    .sort((first, second) => first.updatedAt - second.updatedAt);
  let qty = 0;

  const quantities = movements.map(({ delta }) => (qty += delta));

  expect(Math.min(...quantities)).toBeGreaterThanOrEqual(0);
});

it('keeps each paid amount equal to the confirmed payments', () => {
  const payments = server.findRecords('payments');

  for (const { jobId, paidAmount } of server.findRecords('invoices')) {
    expect(paidAmount).toBe(
      sumPayments(
        payments.filter(payment => payment.jobId === jobId),
        'confirmed',
      ),
    );
  }
});

it('numbers invoices without a gap or a repeat', () => {
  const numbers = server
    .findRecords('invoices')
    .map(({ number }) => number)
    .sort((first, second) => first - second);

  expect(numbers).toEqual(numbers.map((_, index) => index + 1));
});
