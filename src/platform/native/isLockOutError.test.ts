import { isLockOutError } from './isLockOutError';

it.each([
  ['Too many attempts. Try again later.', true],
  ['Trop de tentatives. Veuillez réessayer plus tard.', true],
  ['Error Domain=com.apple.LocalAuthentication Code=-8 "Biometry is locked out."', true],
  ['Fingerprint operation canceled.', false],
  ['Error Domain=com.apple.LocalAuthentication Code=-4 "Canceled by system."', false],
])('for "%s" returns %s', (message, expectedResult) => {
  expect(isLockOutError(new Error(message))).toBe(expectedResult);
});
