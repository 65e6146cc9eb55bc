import { completeFuelAmounts, parseLitres } from './fuelAmounts';

it('gives 23,275 for "12,5" litres at 1,862', () => {
  const amounts = { litres: parseLitres('12,5').value, pricePerLitre: 1862, cost: null };

  expect(completeFuelAmounts(amounts).cost).toBe(23_275);
});

it.each(['litres', 'pricePerLitre'])('derives %s from the other two amounts', name => {
  const expectedAmounts = { litres: 12.5, pricePerLitre: 1862, cost: 23_275 };

  expect(completeFuelAmounts({ ...expectedAmounts, [name]: null })).toEqual(expectedAmounts);
});

it('derives no litres from a price of 0', () => {
  expect(completeFuelAmounts({ litres: null, pricePerLitre: 0, cost: 5000 }).litres).toBeNull();
});

it.each([
  ['40 L', { value: 40 }],
  ['12.5 litres', { value: 12.5 }],
  ['10.741', { value: 10.74 }],
  ['10,748', { value: 10.75 }],
  ['-3', { error: 'negative' }],
  ['full', { error: 'not_a_number' }],
])('parses litres %j', (text, expected) => {
  expect(parseLitres(text)).toEqual(expected);
});
