import { normalizePlate } from './normalizePlate';

it.each([
  ['rad482k', 'RAD 482 K'],
  [' rc-123-a ', 'RC 123 A'],
  ['it123re', 'IT 123 RE'],
  ['9  cd 01 r', '9 CD 01 R'],
])('normalises %j to %j', (text, expectedPlate) => {
  expect(normalizePlate(text)).toBe(expectedPlate);
});
