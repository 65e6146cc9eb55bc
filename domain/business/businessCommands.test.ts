import { createGarageRecords, expectRejection, GARAGE } from '../../tests/support/garageFixtures';
import { MECHANIC, OWNER } from '../../tests/support/jobFixtures';
import { accessCodeTextSchema } from './accessCode';

describe('updateBusiness', () => {
  const input = { ...GARAGE, businessId: 'garage', mobileMoneyCode: '054321' };

  it('keeps the leading zero of a merchant code', async () => {
    const records = await createGarageRecords();

    await records.runCommand(OWNER, 'updateBusiness', input);

    expect(records.getRecord('businesses', 'garage').mobileMoneyCode).toBe('054321');
  });

  it('ignores a rating in the input', async () => {
    const records = await createGarageRecords();

    await records.runCommand(OWNER, 'updateBusiness', { ...input, ratingAvg: 5 });

    expect(records.getRecord('businesses', 'garage')).not.toHaveProperty('ratingAvg');
  });

  it('is denied to a mechanic', async () => {
    const records = await createGarageRecords();

    await expectRejection(
      records.runCommand(MECHANIC, 'updateBusiness', input),
      'permission_denied',
    );
  });
});

it.each([
  'A01B-7K9Z',
  ' a01b 7k9z ',
  'aOlb7k9z',
  'Join AUTO-CARE on Dukanike with this code: A01B-7K9Z',
])('reads the access code in %j', text => {
  expect(accessCodeTextSchema.parse(text)).toBe('A01B7K9Z');
});
