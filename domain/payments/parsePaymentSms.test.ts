import { parsePaymentSms } from './parsePaymentSms';

it.each([
  'TxId: 18273645501. Your payment of 13,600 RWF to GATSATA 012345 has been completed at 2027-01-08 10:00:01. Your new balance: 4,000 RWF. Fee was 0 RWF.',
  '*162*TxId:18273645501*S*Your payment of 13600 RWF to GATSATA was completed. External Transaction Id: 99887766.',
  'You have received 13600 RWF from Aline (*********001). Your new balance:92000 RWF. Financial Transaction Id: 18273645501.',
  'Fee: 100 RWF. Balance: 4,000 RWF. You paid RWF 13,600.00\nFT Id: 18273645501',
  'Vous avez reçu 13\u202f600 Frw. Nouveau solde : 92 000 Frw. ID de transaction : 18273645501.',
  'TXID:18273645501.YOUR PAYMENT OF 13.600RWF',
])('reads the id and the amount in %j', text => {
  expect(parsePaymentSms(text)).toEqual({ reference: '18273645501', amount: 13_600 });
});

it('reads a dotted id whole', () => {
  expect(parsePaymentSms('TID: PP270108.1000.A12345. Sent 500 RWF.').reference).toBe(
    'PP270108.1000.A12345',
  );
});

it("does not take a phone number for the id of a sender's SMS", () => {
  const text =
    '*165*S*10000 RWF transferred to Claude (250788000100) at 2027-01-08 10:00:01. Fee was: 100 RWF.';

  expect(parsePaymentSms(text)).toEqual({ reference: null, amount: 10_000 });
});

it('reports two pasted messages as ambiguous', () => {
  expect(parsePaymentSms('TxId: 18273645501. Paid 500 RWF. TxId: 18273645502. Paid 900 RWF.')).toBe(
    'ambiguous',
  );
});

it.each(['', '18273645501', 'RF123456', '12345RF', 'AB-1234'])(
  'leaves the typed reference %j alone',
  text => {
    expect(parsePaymentSms(text)).toBeNull();
  },
);
