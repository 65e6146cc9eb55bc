import fc from 'fast-check';
import { LANGUAGES } from '../../domain/account/profile';
import { parseMoney, parseQuantity } from '../../domain/input/parseNumber';
import { createI18n } from '../i18n/createI18n';
import { createFormatters } from './createFormatters';

const getFormatters = language => createFormatters(language, createI18n(language).t);

it.each([
  ['en', 'RWF\u00A023,600'],
  ['fr', '23\u00A0600\u00A0RWF'],
  ['rw', 'RWF\u00A023.600'],
])('formats money in %s', (language, expectedText) => {
  expect(getFormatters(language).formatMoney(23_600)).toBe(expectedText);
});

it.each([
  ['en', '1 March 2027'],
  ['fr', '1 mars 2027'],
  ['rw', '1 Werurwe 2027'],
])('formats a Kigali date in %s', (language, expectedText) => {
  expect(getFormatters(language).formatFullDate(Date.parse('2027-02-28T22:30:00Z'))).toBe(
    expectedText,
  );
});

it.each(LANGUAGES)('formats any amount in %s so that parseMoney reads it back', language => {
  const { formatMoney } = getFormatters(language);

  fc.assert(
    fc.property(fc.nat(999_999_999), value => {
      expect(parseMoney(formatMoney(value))).toEqual({ value });
    }),
    { seed: 1 },
  );
});

it.each(LANGUAGES)('formats any quantity in %s so that parseQuantity reads it back', language => {
  const { formatQuantity } = getFormatters(language);
  const quantity = fc.nat(9_999_900).map(hundredths => hundredths / 100);

  fc.assert(
    fc.property(quantity, value => {
      expect(parseQuantity(formatQuantity(value))).toEqual({ value });
    }),
    { seed: 1 },
  );
});
