import {
  createGarageRecords,
  createInspectionItem,
  expectRejection,
} from '../../tests/support/garageFixtures';
import { CUSTOMER, MECHANIC, OWNER } from '../../tests/support/jobFixtures';
import { getChecklist } from './checklists';
import { findUnquotedFailedItems, getFailedItemLineId } from './failedItemLines';
import { groupItemsByResult } from './inspection';

const ITEMS = [
  createInspectionItem(),
  createInspectionItem({ id: 'wipers', result: 'fail' }),
  createInspectionItem({ id: 'tyres', result: 'attention' }),
];
const INPUT = { jobId: 'job', inspectionId: 'inspection', items: ITEMS };

describe('signInspection', () => {
  it('summarises the results on the job', async () => {
    const records = await createGarageRecords('requested');

    await records.runCommand(MECHANIC, 'signInspection', INPUT);

    expect(records.getRecord('jobs', 'job').inspectionSummary).toMatchObject({
      okCount: 1,
      attentionCount: 1,
      failCount: 1,
    });
  });

  it('freezes the inspection', async () => {
    const records = await createGarageRecords('requested');
    await records.runCommand(MECHANIC, 'signInspection', INPUT);

    await expectRejection(
      records.runCommand(OWNER, 'signInspection', INPUT),
      'inspection_already_signed',
    );
  });

  it('rejects eleven photos on an item', async () => {
    const records = await createGarageRecords('requested');
    const items = [createInspectionItem({ photoIds: [...'0123456789a'] })];

    await expectRejection(
      records.runCommand(MECHANIC, 'signInspection', { ...INPUT, items }),
      'invalid_input',
    );
  });

  it('is denied to the customer', async () => {
    const records = await createGarageRecords('requested');

    await expectRejection(
      records.runCommand(CUSTOMER, 'signInspection', INPUT),
      'permission_denied',
    );
  });
});

it('reports the worst results first', () => {
  expect(groupItemsByResult(ITEMS).map(group => group.result)).toEqual(['fail', 'attention', 'ok']);
});

it.each([
  ['motorcycle', true],
  ['car', false],
])('for a %s, the checklist has a chain: %s', (vehicleType, hasChain) => {
  expect(getChecklist(vehicleType).some(item => item.id === 'chain')).toBe(hasChain);
});

it('does not offer a failed item that has its line', () => {
  expect(findUnquotedFailedItems(ITEMS, [{ id: getFailedItemLineId(ITEMS[1]) }])).toEqual([]);
});
