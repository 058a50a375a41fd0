import { searchIngredients } from './search';

test.each([
  ['milk', 'milk'],
  [' PEANUT ', 'peanut'],
  ['gélatin', 'gelatine'],
  ['e120', 'carmine'],
])('%s finds %s first', (query, id) => {
  expect(searchIngredients(query)[0].id).toBe(id);
});

test.each(['', ' % ', 'zorbulax'])('"%s" finds nothing', (query) => {
  expect(searchIngredients(query)).toEqual([]);
});
