import { getReportPeriod } from '../reports/reportPeriod';
import { splitEarnings } from './splitEarnings';

function getAmounts(unit, deliveryTime) {
  const deliveredAt = Date.parse(deliveryTime);
  return splitEarnings([{ deliveredAt, fee: 1500 }], unit, getReportPeriod(unit, deliveredAt)).map(
    interval => interval.amount,
  );
}

it('counts a trip just after midnight in Kigali for the new day', () => {
  expect(getAmounts('week', '2027-01-04T22:30:00Z')).toEqual([0, 1500, 0, 0, 0, 0, 0]);
});

it("puts a month's last days in a shorter final interval", () => {
  expect(getAmounts('month', '2027-01-31T10:00:00Z')).toEqual([0, 0, 0, 0, 1500]);
});
