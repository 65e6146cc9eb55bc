import { buildQueryTokens, buildSearchTokens } from './searchTokens';

const TOKENS = buildSearchTokens({
  sku: '04465-42160',
  name: 'Brake pad, arrière',
  brand: 'Akebono',
  fitment: 'Toyota RAV4/Corolla',
  category: 'brakes',
});

it.each([
  'brake pads',
  'BRA',
  'arriere',
  'rav 4',
  'corolla akebono',
  '04465-42160',
  '0446542160',
  '42160',
])('finds the part by %j', text => {
  expect(TOKENS).toEqual(expect.arrayContaining(buildQueryTokens(text, 'brakes')));
});

it.each([
  ['brake hiace', null],
  ['brake', 'filters'],
])('does not find the part by %j in category %s', (text, category) => {
  expect(TOKENS).not.toEqual(expect.arrayContaining(buildQueryTokens(text, category)));
});
