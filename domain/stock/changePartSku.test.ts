import fc from 'fast-check';
import { expectRejection } from '../../tests/support/garageFixtures';
import { InMemoryRecords } from '../../tests/support/InMemoryRecords';
import { MECHANIC, OWNER } from '../../tests/support/jobFixtures';
import { GARAGE_PAD_ID, PAD_FIELDS } from '../../tests/support/stockFixtures';
import { getPartId } from './part';

const partId = GARAGE_PAD_ID;

function addGaragePart(records, overrides = {}) {
  return records.runCommand(OWNER, 'createPart', {
    ...PAD_FIELDS,
    businessId: 'garage',
    qty: 5,
    ...overrides,
  });
}

/** Returns records in which the SKU of 5 pads was changed from BP-0465 to BP-0456. */
async function createCorrectedRecords() {
  const records = new InMemoryRecords();
  await addGaragePart(records);
  await records.runCommand(OWNER, 'changePartSku', { partId, sku: 'BP-0456' });
  return records;
}

function findCurrentParts(records) {
  return records.findRecords('parts', { isArchived: false });
}

it('keeps the id and the quantity', async () => {
  const records = await createCorrectedRecords();

  expect(findCurrentParts(records)).toMatchObject([{ id: partId, sku: 'BP-0456', qty: 5 }]);
});

it('makes an import match the part by its new SKU', async () => {
  const records = await createCorrectedRecords();
  const rows = [{ ...PAD_FIELDS, sku: 'bp-0456', countedQty: 9, expectedQty: 5 }];

  await records.runCommand(OWNER, 'importParts', { businessId: 'garage', rows });

  expect(findCurrentParts(records)).toMatchObject([{ id: partId, qty: 9 }]);
});

it('frees the previous SKU for a new part', async () => {
  const records = await createCorrectedRecords();

  await addGaragePart(records, { name: 'Fan belt', qty: 2 });

  expect(findCurrentParts(records)).toMatchObject([
    { sku: 'BP-0456', name: 'Brake pad set', qty: 5 },
    { sku: 'BP-0465', name: 'Fan belt', qty: 2 },
  ]);
});

it("rejects another part's SKU", async () => {
  const records = await createCorrectedRecords();
  await addGaragePart(records, { sku: 'FB-1' });

  await expectRejection(
    records.runCommand(OWNER, 'changePartSku', { partId, sku: 'fb-1' }),
    'sku_in_use',
  );
});

it('is denied to a mechanic', async () => {
  const records = await createCorrectedRecords();

  await expectRejection(
    records.runCommand(MECHANIC, 'changePartSku', { partId, sku: 'FB-1' }),
    'permission_denied',
  );
});

it('keeps SKUs unique over any sequence of additions, changes and removals', async () => {
  const skuArbitrary = fc.constantFrom('A', 'B', 'C', 'D');
  const operationArbitrary = fc.record({
    name: fc.constantFrom('createPart', 'changePartSku', 'archivePart'),
    sku: skuArbitrary,
    partId: skuArbitrary.map(sku => getPartId('garage', sku)),
  });

  await fc.assert(
    fc.asyncProperty(fc.array(operationArbitrary, { minLength: 20 }), async operations => {
      const records = new InMemoryRecords();
      for (const { name, ...input } of operations) {
        await Promise.allSettled([
          records.runCommand(OWNER, name, {
            ...PAD_FIELDS,
            businessId: 'garage',
            qty: 1,
            ...input,
          }),
        ]);
      }

      const skus = records.findRecords('parts').map(part => part.sku);
      expect(skus).toEqual([...new Set(skus)]);
    }),
    { seed: 1 },
  );
});
