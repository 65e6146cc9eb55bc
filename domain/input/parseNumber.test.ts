import { parseMoney, parseQuantity } from './parseNumber';

describe('parseMoney', () => {
  it.each([
    '23600',
    '23.600',
    '23,600',
    '23 600',
    '23\u00A0600',
    '23\u202F600',
    'RWF 23,600',
    '23.600 Frw',
    '23600rf',
    ' 23,600.00 ',
    '23.600,00',
  ])('reads %j as 23,600', text => {
    expect(parseMoney(text)).toEqual({ value: 23_600 });
  });

  it.each([
    ['', 'required'],
    ['-500', 'negative'],
    ['RWF -500', 'negative'],
    ['abc', 'not_a_number'],
    ['1e3', 'not_a_number'],
    ['1,23,456', 'not_a_number'],
    ['23.6', 'not_whole'],
    ['23,60', 'not_whole'],
    ['1500.000', 'not_a_number'],
    ['1,500.000', 'not_a_number'],
  ])('rejects %j as %s', (text, error) => {
    expect(parseMoney(text)).toEqual({ error });
  });
});

describe('parseQuantity', () => {
  it.each([
    ['1,5', 1.5],
    ['1.5', 1.5],
    [',5', 0.5],
    ['0,500', 0.5],
    ['1 500', 1500],
    ['1.234,5', 1234.5],
    ['1,234.5', 1234.5],
  ])('reads %j as %d', (text, value) => {
    expect(parseQuantity(text)).toEqual({ value });
  });

  it.each(['1,500', '1.500', '12,345'])('calls %j ambiguous', text => {
    expect(parseQuantity(text)).toEqual({ error: 'ambiguous' });
  });
});
