import { LANGUAGES } from '../../../domain/account/profile';
import { parsePartsCsv } from '../../../domain/stock/parsePartsCsv';
import { PART_CATEGORIES, PART_CONDITIONS } from '../../../domain/stock/part';
import { createI18n } from '../../i18n/createI18n';
import { buildCsv } from '../export/buildCsv';
import { buildPartRows } from './exportParts';

const createPartFields = overrides => ({
  sku: '00123',
  name: '=HYPERLINK("x"), 22"',
  qty: 1500,
  reorderLevel: 2,
  price: 5000,
  cost: 3500,
  brand: '+Plus',
  category: 'other',
  fitment: 'Citroën C3; Peugeot 206',
  condition: 'new',
  ...overrides,
});

it.each(LANGUAGES)('imports its own %s export unchanged', language => {
  const parts = PART_CATEGORIES.map((category, index) =>
    createPartFields({ sku: `00${index}`, category, condition: PART_CONDITIONS[index % 2] }),
  );

  const text = buildCsv(buildPartRows(parts, createI18n(language).t));

  expect(parsePartsCsv(text)).toEqual({ parts, errors: [] });
});

it('marks a formula and a leading zero as text', () => {
  const text = buildCsv(buildPartRows([createPartFields()], createI18n('en').t));

  expect(text).toContain(`"'00123","'=HYPERLINK`);
});
