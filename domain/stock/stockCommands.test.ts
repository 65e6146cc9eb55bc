import fc from 'fast-check';
import { createLineItem } from '../../dev/client/factories';
import { InMemoryRecords } from '../../tests/support/InMemoryRecords';
import { createJobRecords, MECHANIC, OWNER } from '../../tests/support/jobFixtures';
import { GARAGE_PAD_ID, PAD_FIELDS } from '../../tests/support/stockFixtures';
import { CommandError } from '../commands/CommandError';
import { updateRecord } from '../records/recordWrites';
import { parsePartsCsv } from './parsePartsCsv';
import { getPartId, isLowStock } from './part';
import { planPartImport } from './planPartImport';

const partId = GARAGE_PAD_ID;
const createPartInput = (qty, overrides = {}) => ({
  ...PAD_FIELDS,
  businessId: 'garage',
  qty,
  ...overrides,
});

async function createPartRecords(qty, records = new InMemoryRecords()) {
  await records.runCommand(OWNER, 'createPart', createPartInput(qty, { reorderLevel: 2 }));
  return records;
}

async function createReadyJobRecords(stockQty, lineQuantities) {
  const records = await createPartRecords(stockQty, await createJobRecords('ready'));
  const workLines = lineQuantities.map(qty => createLineItem({ kind: 'part', partId, qty }));
  records.applyWrites([
    updateRecord('jobs', records.getRecord('jobs', 'job'), { workLines, mechanicId: MECHANIC.id }),
  ]);
  return records;
}

function importText(records, text) {
  const { rows } = planPartImport(parsePartsCsv(text).parts, records.findRecords('parts'));
  return records.runCommand(OWNER, 'importParts', { businessId: 'garage', rows });
}

describe('completing a job', () => {
  it('is blocked when two lines of one part exceed its stock together', async () => {
    const records = await createReadyJobRecords(3, [2, 2]);

    await expect(records.runCommand(OWNER, 'completeJob', { jobId: 'job' })).rejects.toMatchObject({
      code: 'stock_insufficient',
      parameters: { partName: 'Brake pad set', shortfallQty: 1 },
    });
    expect(records.getRecord('parts', partId).qty).toBe(3);
  });

  it('takes the part that replaced a missing one', async () => {
    const records = await createReadyJobRecords(0, [2]);
    const [{ id: lineId }] = records.getRecord('jobs', 'job').workLines;
    const substituteId = getPartId('garage', 'BP-2');
    await records.runCommand(OWNER, 'createPart', createPartInput(3, { sku: 'BP-2' }));
    await records.runCommand(OWNER, 'setWorkLinePart', {
      jobId: 'job',
      lineId,
      partId: substituteId,
    });

    await records.runCommand(OWNER, 'completeJob', { jobId: 'job' });

    expect(records.getRecord('parts', substituteId).qty).toBe(1);
  });

  it("records the used parts under the mechanic's name", async () => {
    const records = await createReadyJobRecords(5, [2, 2]);

    await records.runCommand(MECHANIC, 'completeJob', { jobId: 'job' });

    expect(records.findRecords('stockMovements', { jobId: 'job' })).toMatchObject([
      { reason: 'used', delta: -4, actorName: 'Eric' },
    ]);
  });

  it('counts a partly used unit as one', async () => {
    const records = await createReadyJobRecords(5, [0.5, 0.7]);

    await records.runCommand(OWNER, 'completeJob', { jobId: 'job' });

    expect(records.getRecord('parts', partId).qty).toBe(3);
  });
});

describe('a part', () => {
  it.each([
    [3, false],
    [2, true],
    [0, true],
  ])('with qty %d and reorderLevel 2 is low: %s', (qty, expected) => {
    expect(isLowStock({ qty, reorderLevel: 2 })).toBe(expected);
  });

  it('cannot repeat a SKU in another case', async () => {
    const records = await createPartRecords(1);

    await expect(
      records.runCommand(OWNER, 'createPart', createPartInput(1, { sku: 'bp-0465' })),
    ).rejects.toMatchObject({ code: 'sku_in_use' });
  });

  it("can reuse a removed part's SKU", async () => {
    const records = await createPartRecords(4);
    await records.runCommand(OWNER, 'archivePart', { partId });

    await records.runCommand(OWNER, 'createPart', createPartInput(7));

    expect(records.getRecord('parts', partId)).toMatchObject({ qty: 7, isArchived: false });
  });

  it('cannot be written off by a mechanic', async () => {
    const records = await createPartRecords(4);

    await expect(
      records.runCommand(MECHANIC, 'adjustStock', { partId, delta: -1, reason: 'used' }),
    ).rejects.toMatchObject({ code: 'permission_denied' });
  });
});

describe('a count of 8 from a phone that showed 10', () => {
  const COUNT = { partId, countedQty: 8, expectedQty: 10 };

  it('keeps a delivery that was received after it', async () => {
    const records = await createPartRecords(10);
    records.occurredAt += 2000;
    await records.runCommand(OWNER, 'adjustStock', { partId, delta: 5, reason: 'received' });
    records.occurredAt -= 1000;

    await records.runCommand(OWNER, 'countStock', COUNT);

    expect(records.getRecord('parts', partId).qty).toBe(13);
  });

  it('gives 8 when a second phone sends the same count', async () => {
    const records = await createPartRecords(10);

    await records.runCommand(OWNER, 'countStock', COUNT);
    await records.runCommand(OWNER, 'countStock', COUNT);

    expect(records.getRecord('parts', partId).qty).toBe(8);
  });
});

describe('importing again', () => {
  it('updates the part with the same SKU', async () => {
    const records = await createPartRecords(4);

    await importText(records, 'sku,name,qty,price\nbp-0465,Front pads,9,5500');

    expect(records.findRecords('parts')).toMatchObject([
      { sku: 'BP-0465', name: 'Front pads', qty: 9, price: 5500 },
    ]);
  });

  it('keeps a reorderLevel that the file leaves blank', async () => {
    const records = await createPartRecords(4);

    await importText(records, 'sku,name,qty,reorderLevel,price\nBP-0465,Front pads,9,,5500');

    expect(records.getRecord('parts', partId).reorderLevel).toBe(2);
  });
});

it('keeps qty at the sum of its movements, and never below 0', async () => {
  const qty = fc.integer({ min: 1, max: 9 });
  const command = fc.oneof(
    qty.map(delta => ['adjustStock', { partId, delta, reason: 'received' }]),
    qty.map(usedQty => ['adjustStock', { partId, delta: -usedQty, reason: 'used' }]),
    fc
      .record({ countedQty: qty, expectedQty: qty })
      .map(count => ['countStock', { partId, ...count }]),
    fc
      .record({ countedQty: qty, expectedQty: qty })
      .map(count => ['importParts', { businessId: 'garage', rows: [{ ...PAD_FIELDS, ...count }] }]),
    qty.map(soldQty => [
      'recordCounterSale',
      {
        saleId: 'sale',
        businessId: 'garage',
        method: 'cash',
        lines: [{ partId, name: 'Pads', qty: soldQty, unitPrice: 1 }],
      },
    ]),
    qty.map(initialQty => ['createPart', createPartInput(initialQty)]),
    fc.constantFrom(
      ['returnCounterSale', { saleId: 'sale' }],
      ['archivePart', { partId }],
      ['completeJob', { jobId: 'job' }],
    ),
  );

  await fc.assert(
    fc.asyncProperty(fc.array(command, { minLength: 5, maxLength: 30 }), async sequence => {
      const records = await createReadyJobRecords(5, [2, 1]);
      for (const [name, input] of sequence) {
        await records
          .runCommand(OWNER, name, input)
          .catch(error => expect(error).toBeInstanceOf(CommandError));

        const movementSum = records
          .findRecords('stockMovements')
          .reduce((sum, movement) => sum + movement.delta, 0);
        expect(records.getRecord('parts', partId).qty).toBe(movementSum);
        expect(movementSum).toBeGreaterThanOrEqual(0);
      }
    }),
    { seed: 1 },
  );
});
