import { holdingSchema, type Holding } from '../billing';
import type { PlanId } from '../types';
import { accountSlot } from './account-slot';
import type { Scenario } from './scenario';

export async function loadAccount(): Promise<Holding | undefined> {
  try {
    return holdingSchema.parse(JSON.parse((await accountSlot.read()) ?? 'null'));
  } catch {
    return undefined;
  }
}

export function saveAccount(holding?: Holding): Promise<void> {
  return accountSlot.write(JSON.stringify(holding ?? null));
}

export function paidTerm(plan: PlanId, start: number): Holding {
  const end = new Date(start);
  end.setUTCMonth(end.getUTCMonth() + (plan === 'monthly' ? 1 : 12));
  return { plan, state: 'active', shared: false, expiresAt: end.getTime(), willRenew: true };
}

/** What time and the scenario have made of the account's subscription. */
export function advanced(holding: Holding | undefined, scenario: Scenario, now: number): Holding | undefined {
  if (!holding || scenario === 'expiry') return undefined;
  if (holding.state === 'pending') {
    if (scenario === 'pending') return holding;
    return scenario === 'cancel' || scenario === 'refusal' ? undefined : paidTerm(holding.plan, now);
  }
  let current: Holding = holding;
  while (current.expiresAt !== undefined && current.expiresAt <= now) {
    if (!current.willRenew) return undefined;
    current = paidTerm(current.plan, current.expiresAt);
  }
  const unpaidState = scenario === 'hold' ? 'suspended' : 'grace';
  return { ...current, state: scenario === 'hold' || scenario === 'grace' ? unpaidState : 'active' };
}
