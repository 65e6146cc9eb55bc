import { isManufacturerCode, parseTroubleCode } from '../../../../domain/obd/troubleCode';
import { findCodeMeaning, listGenericCodes } from './findCodeMeaning';

const codes = listGenericCodes().map(entry => entry.code);

it('lists at least 500 codes, each once', () => {
  expect(codes.length).toBeGreaterThanOrEqual(500);
  expect(new Set(codes).size).toBe(codes.length);
});

it('lists only well-formed generic codes', () => {
  expect(codes.filter(code => parseTroubleCode(code) !== code || isManufacturerCode(code))).toEqual(
    [],
  );
});

it.each([
  ['P0133', 'en', 'Oxygen sensor responds slowly', { bank: 1, sensor: 1 }],
  ['P0174', 'fr', 'Mélange trop pauvre', { bank: 2 }],
  ['P0296', 'en', 'Cylinder: uneven power', { cylinder: 12 }],
  ['P0310', 'rw', 'Moteri ntiyaka neza', { cylinder: 10 }],
])('describes %s in %s', (code, language, description, location) => {
  expect(findCodeMeaning(code, language)).toMatchObject({ description, location });
});

it.each(['P1133', 'P0999'])('gives no meaning for %s', code => {
  expect(findCodeMeaning(code, 'en')).toBeNull();
});
