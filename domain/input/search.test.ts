import { createSearchFilter } from './search';

const filterItems = createSearchFilter(item => [item.plate, item.name]);
const items = [
  { plate: 'RAD 482 K', name: 'Émile' },
  { plate: 'RAE 107 B', name: 'Aline' },
];

it.each(['rad482k', 'RAD 482', 'emile', 'emile 482'])('finds the item for %j', query => {
  expect(filterItems(items, query)).toEqual([items[0]]);
});
