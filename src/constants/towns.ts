import { createSearchFilter } from '../../domain/input/search';
import type { Position } from '../../domain/records/fieldSchemas';

export interface Town extends Position {
  id: string;
  name: string;
  district: string;
  /** A former name, or the name of the district's main town. */
  otherName: string | null;
}

// Model-written. Coordinates are approximate: within a few kilometres of each centre.

const DISTRICT_CENTERS: [district: string, lat: number, lng: number, otherName?: string][] = [
  ['Nyarugenge', -1.9441, 30.0619, 'Kigali'],
  ['Gasabo', -1.9355, 30.1035, 'Kigali'],
  ['Kicukiro', -1.978, 30.104, 'Kigali'],
  ['Bugesera', -2.145, 30.092, 'Nyamata'],
  ['Burera', -1.49, 29.84, 'Rusarabuye'],
  ['Gakenke', -1.65, 29.785],
  ['Gatsibo', -1.622, 30.383, 'Kabarore'],
  ['Gicumbi', -1.576, 30.067, 'Byumba'],
  ['Gisagara', -2.6, 29.83, 'Ndora'],
  ['Huye', -2.597, 29.739, 'Butare'],
  ['Kamonyi', -2.005, 29.9, 'Gacurabwenge'],
  ['Karongi', -2.06, 29.348, 'Kibuye'],
  ['Kayonza', -1.9, 30.507],
  ['Kirehe', -2.268, 30.66, 'Nyakarambi'],
  ['Muhanga', -2.08, 29.755, 'Gitarama'],
  ['Musanze', -1.5, 29.635, 'Ruhengeri'],
  ['Ngoma', -2.16, 30.543, 'Kibungo'],
  ['Ngororero', -1.865, 29.625],
  ['Nyabihu', -1.615, 29.505, 'Mukamira'],
  ['Nyagatare', -1.295, 30.325, 'Umutara'],
  ['Nyamagabe', -2.477, 29.567, 'Gikongoro'],
  ['Nyamasheke', -2.335, 29.092, 'Kagano'],
  ['Nyanza', -2.352, 29.751, 'Nyabisindu'],
  ['Nyaruguru', -2.648, 29.553, 'Kibeho'],
  ['Rubavu', -1.695, 29.26, 'Gisenyi'],
  ['Ruhango', -2.228, 29.783],
  ['Rulindo', -1.73, 29.93, 'Bushoki'],
  ['Rusizi', -2.482, 28.907, 'Cyangugu'],
  ['Rutsiro', -1.94, 29.39, 'Gihango'],
  ['Rwamagana', -1.949, 30.435],
];

const OTHER_TOWNS: [name: string, district: string, lat: number, lng: number][] = [
  ['Bugarama', 'Rusizi', -2.697, 29.008],
  ['Butaro', 'Burera', -1.41, 29.84],
  ['Gatsata', 'Gasabo', -1.923, 30.049],
  ['Gatuna', 'Gicumbi', -1.43, 30.013],
  ['Gikondo', 'Kicukiro', -1.972, 30.076],
  ['Gisozi', 'Gasabo', -1.918, 30.062],
  ['Kabarondo', 'Kayonza', -2.012, 30.558],
  ['Kabuga', 'Gasabo', -1.978, 30.222],
  ['Kacyiru', 'Gasabo', -1.937, 30.083],
  ['Kagitumba', 'Nyagatare', -1.06, 30.455],
  ['Kamembe', 'Rusizi', -2.475, 28.908],
  ['Kanombe', 'Kicukiro', -1.977, 30.16],
  ['Kimironko', 'Gasabo', -1.949, 30.126],
  ['Kinigi', 'Musanze', -1.447, 29.59],
  ['Nyabugogo', 'Nyarugenge', -1.94, 30.045],
  ['Nyamirambo', 'Nyarugenge', -1.98, 30.045],
  ['Remera', 'Gasabo', -1.957, 30.11],
  ['Rusumo', 'Kirehe', -2.378, 30.78],
  ['Ruyenzi', 'Kamonyi', -1.968, 29.985],
];

export const TOWNS: Town[] = [
  ...DISTRICT_CENTERS.map(([name, lat, lng, otherName = null]) => ({
    id: name,
    name,
    district: name,
    otherName,
    lat,
    lng,
  })),
  ...OTHER_TOWNS.map(([name, district, lat, lng]) => ({
    id: name,
    name,
    district,
    otherName: null,
    lat,
    lng,
  })),
];

export const searchTowns = createSearchFilter((town: Town) => [
  town.name,
  town.district,
  town.otherName ?? '',
]);
