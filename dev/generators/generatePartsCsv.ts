import { buildCsv } from '../../src/services/export/buildCsv';
import { pickRandomItem } from './createRandom';

const PART_NAMES = [
  'Brake pad set',
  'Brake disc',
  'Oil filter',
  'Air filter',
  'Shock absorber',
  'Spark plug',
  'Clutch kit',
  'Fan belt',
  'Wheel bearing',
  'Démarreur',
];
const BRANDS = ['Denso', 'Bosch', 'Aisin', 'KYB', 'NGK'];
const VEHICLES = ['Toyota Corolla', 'Toyota RAV4', 'Toyota Hiace', 'Suzuki Vitara', 'TVS HLX 125'];

export function generatePartsCsv(
  getRandom: () => number,
  rowCount: number,
  skuPrefix: string,
): string {
  const rows = Array.from({ length: rowCount }, (_, index) => {
    const price = 500 * Math.ceil(getRandom() * 200);
    return [
      `${skuPrefix}-${index}`,
      `${pickRandomItem(getRandom, PART_NAMES)} ${Math.floor(getRandom() * 1000)}`,
      Math.floor(getRandom() * 60),
      Math.floor(getRandom() * 6),
      price,
      Math.round(price * 0.7),
      pickRandomItem(getRandom, BRANDS),
      pickRandomItem(getRandom, VEHICLES),
    ];
  });
  return buildCsv([
    ['sku', 'name', 'qty', 'reorderLevel', 'price', 'cost', 'brand', 'fits'],
    ...rows,
  ]);
}
