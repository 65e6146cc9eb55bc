import { PRICING } from '../../tests/support/jobFixtures';
import { MS_PER_DAY } from '../time/kigaliTime';
import { findJobDebt, getDebtAgeDays } from './findJobDebt';
import { getReportPeriod } from './reportPeriod';
import { allocatePayment, filterReceivedPayments, summarizeRevenue } from './revenue';

const MONDAY_NIGHT = Date.parse('2027-01-04T00:30:00+02:00');

it('starts a week on Monday at midnight in Kigali', () => {
  expect(getReportPeriod('week', MONDAY_NIGHT).start).toBe(Date.parse('2027-01-04T00:00:00+02:00'));
});

it('counts only confirmed payments as revenue', () => {
  const payments = ['pending', 'confirmed', 'failed', 'reversed'].map(status => ({
    status,
    at: MONDAY_NIGHT,
  }));

  expect(filterReceivedPayments(payments, getReportPeriod('day', MONDAY_NIGHT))).toMatchObject([
    { status: 'confirmed' },
  ]);
});

it('splits an odd payment between labour and parts without losing a franc', () => {
  expect(allocatePayment(1001, PRICING.lines)).toEqual({ labour: 501, part: 500, unallocated: 0 });
});

it('leaves a deposit on an unpriced job unallocated', () => {
  expect(allocatePayment(5000, []).unallocated).toBe(5000);
});

it('totals revenue by payment method', () => {
  const entries = ['cash', 'card', 'cash'].map(method => ({
    payment: { method, amount: 100 },
    amountsByKind: allocatePayment(100, []),
  }));

  expect(summarizeRevenue(entries).amountsByMethod).toEqual({
    cash: 200,
    card: 100,
    mobile_money: 0,
  });
});

it('ages a debt from its first invoice, not from the reissue', () => {
  const invoices = [
    { status: 'void', issuedAt: MONDAY_NIGHT },
    { status: 'sent', issuedAt: MONDAY_NIGHT + 9 * MS_PER_DAY, total: 100 },
  ];

  const debt = findJobDebt({ job: { completedAt: null }, quotes: [], invoices, payments: [] });

  expect(getDebtAgeDays(debt, MONDAY_NIGHT + 10 * MS_PER_DAY)).toBe(10);
});
