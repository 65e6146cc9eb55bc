import { normalizeSearchText } from '../../input/search';
import type { PartCategory, PartCondition } from '../part';

export const PART_COLUMNS = [
  'sku',
  'name',
  'qty',
  'reorderLevel',
  'price',
  'cost',
  'brand',
  'category',
  'fitment',
  'condition',
] as const;
export type PartColumn = (typeof PART_COLUMNS)[number];

export const REQUIRED_PART_COLUMNS: PartColumn[] = ['sku', 'name', 'qty', 'price'];

// Labels are in the form that normalizeCsvLabel returns. They include the app's own labels in every
// language. When two headers name one column, the earlier label wins.

export const COLUMN_LABELS: Record<PartColumn, string[]> = {
  sku: ['sku', 'reference', 'kode', 'partnumber', 'partno', 'itemcode', 'code', 'ref'],
  name: [
    'name',
    'nom',
    'izina',
    'partname',
    'itemname',
    'productname',
    'designation',
    'description',
  ],
  qty: ['qty', 'quantity', 'quantite', 'ingano', 'umubare', 'qte', 'instock', 'enstock', 'stock'],
  reorderLevel: [
    'reorderlevel',
    'seuildalerte',
    'urugerontarengwa',
    'reorderpoint',
    'reorder',
    'seuildereapprovisionnement',
    'seuil',
    'minimumstock',
    'stockminimum',
    'minstock',
  ],
  price: ['price', 'prix', 'igiciro', 'sellingprice', 'prixdevente', 'unitprice', 'prixunitaire'],
  cost: ['cost', 'cout', 'ikiranguzo', 'costprice', 'prixdachat'],
  brand: ['brand', 'marque', 'uruganda'],
  category: ['category', 'categorie', 'icyiciro'],
  fitment: ['fits', 'fitment', 'compatibleavec', 'ijyamuri'],
  condition: ['condition', 'etat', 'imiterere'],
};

export const CATEGORY_LABELS: Record<PartCategory, string[]> = {
  brakes: ['brakes', 'freins', 'feri'],
  filters: ['filters', 'filtres', 'utuyunguruzo'],
  fluids: ['fluids', 'oilsandfluids', 'huilesetliquides', 'amavuta'],
  engine: ['engine', 'moteur', 'moteri'],
  transmission: ['transmission', 'vitesi'],
  suspension: ['suspension', 'amorutiseri'],
  electrical: ['electrical', 'electricite', 'amashanyarazi'],
  tyres: ['tyres', 'tires', 'pneus', 'amapine'],
  body: ['body', 'carrosserie', 'karisori'],
  other: ['other', 'autre', 'ibindi'],
};

export const CONDITION_LABELS: Record<PartCondition, string[]> = {
  new: ['new', 'neuf', 'neuve', 'nshya'],
  used: ['used', 'secondhand', 'occasion', 'doccasion', 'yakoreshejwe'],
};

/** Keeps the letters and digits, without a unit: "Prix (RWF) *" becomes "prix". */
export function normalizeCsvLabel(text: string): string {
  return normalizeSearchText(text.normalize('NFKC'))
    .replace(/\([^()]*\)|[^a-z0-9]/g, '')
    .replace(/(rwf|frw)$/, '');
}

export function findLabelledValue<Value extends string>(
  labels: Record<Value, string[]>,
  text: string,
): Value | undefined {
  const label = normalizeCsvLabel(text);
  return (Object.keys(labels) as Value[]).find(value => labels[value].includes(label));
}
