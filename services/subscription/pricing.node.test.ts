import { pricePerMonth, yearlySaving } from './pricing';

const plan = (id, amount, currency = 'USD') => ({ id, amount, currency });

it.each([
  [2.99, 19.99, 44],
  [5, 48, 20],
  [1, 12, 0],
  [1, 15, 0],
  [3, 0, 0],
])('%d a month against %d a year saves %d%%', (monthly, yearly, saving) => {
  expect(yearlySaving([plan('monthly', monthly), plan('yearly', yearly)])).toBe(saving);
});

it('claims no saving with one plan, or across currencies', () => {
  expect(yearlySaving([plan('yearly', 10)])).toBe(0);
  expect(yearlySaving([plan('monthly', 300, 'JPY'), plan('yearly', 20)])).toBe(0);
});

it('spreads a yearly price over twelve months, if the store named its currency', () => {
  expect(pricePerMonth(plan('yearly', 24))).toMatch(/2[.,]00/);
  expect(pricePerMonth(plan('yearly', 24, ''))).toBeUndefined();
});
