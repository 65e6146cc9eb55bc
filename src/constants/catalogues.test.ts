import { getVehicleName } from '../../domain/vehicles/vehicle';
import { searchTowns, TOWNS } from './towns';
import { searchVehicleCatalogue, VEHICLE_CATALOGUE } from './vehicleCatalogue';

it('lists at least 300 vehicle models, each once', () => {
  expect(VEHICLE_CATALOGUE.length).toBeGreaterThanOrEqual(300);
  expect(new Set(VEHICLE_CATALOGUE.map(getVehicleName)).size).toBe(VEHICLE_CATALOGUE.length);
});

it.each([
  ['rav 4', 'Toyota RAV4'],
  ['crv', 'Honda CR-V'],
  ['vw polo', 'Volkswagen Polo'],
])('finds the model for %j', (query, expectedName) => {
  expect(getVehicleName(searchVehicleCatalogue(VEHICLE_CATALOGUE, query)[0])).toBe(expectedName);
});

it('lists towns in all 30 districts', () => {
  expect(new Set(TOWNS.map(town => town.district)).size).toBe(30);
});

it.each(['Butare', 'huye'])('finds Huye as %j', query => {
  expect(searchTowns(TOWNS, query)).toMatchObject([{ name: 'Huye' }]);
});
