import { suggestTripFee } from './dispatch';

it.each([
  [0, 1000],
  [1.9, 1300],
  [5.8, 2400],
])('suggests for %d km a fee of %d', (distanceKm, expectedFee) => {
  expect(suggestTripFee(distanceKm)).toBe(expectedFee);
});
