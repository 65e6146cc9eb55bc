import { createId } from '../../src/utils/createId';
import { createGarageRecords, expectRejection } from '../../tests/support/garageFixtures';
import { MECHANIC, OWNER, PRICING } from '../../tests/support/jobFixtures';

function saveShiftHours(records, date, startHour, endHour, shiftId = createId()) {
  const input = {
    shiftId,
    staffId: 'eric',
    date,
    startMinute: startHour * 60,
    endMinute: endHour * 60,
  };
  return records.runCommand(OWNER, 'saveShift', input);
}

const getShiftDates = records =>
  records
    .findRecords('shifts')
    .map(shift => shift.date)
    .sort();

describe('saveShift', () => {
  it('rejects an overlap', async () => {
    const records = await createGarageRecords();
    await saveShiftHours(records, '2027-01-04', 8, 17);

    await expectRejection(saveShiftHours(records, '2027-01-04', 16, 20), 'shift_overlap');
  });

  it("rejects an overlap with the previous day's night shift", async () => {
    const records = await createGarageRecords();
    await saveShiftHours(records, '2027-01-03', 22, 9);

    await expectRejection(saveShiftHours(records, '2027-01-04', 8, 17), 'shift_overlap');
  });

  it('accepts a shift that starts when another ends', async () => {
    const records = await createGarageRecords();
    await saveShiftHours(records, '2027-01-04', 8, 12);

    await saveShiftHours(records, '2027-01-04', 12, 17);

    expect(getShiftDates(records)).toHaveLength(2);
  });

  it('does not compare an edited shift with itself', async () => {
    const records = await createGarageRecords();
    await saveShiftHours(records, '2027-01-04', 8, 17, 'shift');

    await saveShiftHours(records, '2027-01-04', 9, 17, 'shift');

    expect(records.getRecord('shifts', 'shift').start).toBe(
      Date.parse('2027-01-04T09:00:00+02:00'),
    );
  });
});

describe('copyLastWeekShifts', () => {
  const input = { businessId: 'garage', date: '2027-01-13' };

  it('copies each shift to the same weekday, and skips one that would overlap', async () => {
    const records = await createGarageRecords();
    await saveShiftHours(records, '2027-01-04', 8, 17);
    await saveShiftHours(records, '2027-01-10', 8, 17);
    await saveShiftHours(records, '2027-01-11', 10, 12);

    await records.runCommand(OWNER, 'copyLastWeekShifts', input);

    expect(getShiftDates(records)).toEqual([
      '2027-01-04',
      '2027-01-10',
      '2027-01-11',
      '2027-01-17',
    ]);
  });

  it('copies nothing for a deactivated member', async () => {
    const records = await createGarageRecords();
    await saveShiftHours(records, '2027-01-04', 8, 17);
    await records.runCommand(OWNER, 'deactivateStaffMember', { staffId: 'eric' });

    await expectRejection(
      records.runCommand(OWNER, 'copyLastWeekShifts', input),
      'no_shifts_to_copy',
    );
  });
});

describe('deactivateStaffMember', () => {
  it('unassigns an unfinished job', async () => {
    const records = await createGarageRecords('approved');
    await records.runCommand(MECHANIC, 'startWork', { jobId: 'job' });

    await records.runCommand(OWNER, 'deactivateStaffMember', { staffId: 'eric' });

    expect(records.getRecord('jobs', 'job')).toMatchObject({
      mechanicId: null,
      mechanicProfileId: null,
    });
  });

  it('removes future shifts only', async () => {
    const records = await createGarageRecords();
    await saveShiftHours(records, '2027-01-07', 8, 17);
    await saveShiftHours(records, '2027-01-09', 8, 17);

    await records.runCommand(OWNER, 'deactivateStaffMember', { staffId: 'eric' });

    expect(getShiftDates(records)).toEqual(['2027-01-07']);
  });
});

it.each([
  ['saveStaffMember', { id: 'eric', businessId: 'garage', name: 'Eric', title: 'Manager' }],
  ['deactivateStaffMember', { staffId: 'eric' }],
  [
    'saveShift',
    { shiftId: 'shift', staffId: 'eric', date: '2027-01-04', startMinute: 0, endMinute: 60 },
  ],
  ['copyLastWeekShifts', { businessId: 'garage', date: '2027-01-04' }],
  ['assignMechanic', { jobId: 'job', staffId: 'eric' }],
  ['saveService', { ...PRICING, id: 'service', businessId: 'garage', name: 'Brakes' }],
  ['sendSupplementaryQuote', { ...PRICING, jobId: 'job', quoteId: 'extra' }],
  ['sendInvoice', { ...PRICING, jobId: 'job', invoiceId: 'invoice' }],
  ['recordJobPayment', { jobId: 'job', paymentId: 'payment', method: 'cash', amount: 1 }],
])('denies %s to a mechanic', async (name, input) => {
  const records = await createGarageRecords('ready');

  await expectRejection(records.runCommand(MECHANIC, name, input), 'permission_denied');
});
