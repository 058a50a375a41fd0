import type { Plan } from './types';

/** Whole percent, rounded down so that it never overstates. Zero when there is nothing to claim. */
export function yearlySaving(plans: Plan[]): number {
  const monthly = plans.find(({ id }) => id === 'monthly');
  const yearly = plans.find(({ id }) => id === 'yearly');
  if (!monthly?.amount || !yearly?.amount || monthly.currency !== yearly.currency) return 0;
  const percent = 100 * (1 - yearly.amount / (12 * monthly.amount));
  // The margin keeps an exact 20% from becoming 19.999….
  return Math.max(0, Math.floor(percent + 1e-9));
}

export function pricePerMonth({ id, amount, currency }: Plan): string | undefined {
  if (id !== 'yearly' || !amount || !/^[A-Z]{3}$/.test(currency)) return undefined;
  return new Intl.NumberFormat(undefined, { style: 'currency', currency }).format(amount / 12);
}
