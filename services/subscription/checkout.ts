import { grantsPremium, type Billing } from './billing';
import { withDeadline } from './deadline';
import type { Ledger } from './ledger';
import { afterDelivery, type Standing } from './premium-rule';
import { StoreError, type Entitlement, type PlanId, type PurchaseOutcome } from './types';

/** Long enough to add a card on the store's sheet. A payment made later still arrives as an event. */
export const PAYMENT_DEADLINE_MS = 5 * 60_000;

const UNANSWERED_ATTEMPT_MS = 10 * 60_000;

export interface Checkout {
  billing: Billing;
  ledger: Ledger;
  /** Rejects unless the store answered while online. */
  read(): Promise<Entitlement>;
  refresh(): Promise<Entitlement>;
}

export function reasonOf(error: unknown): StoreError['reason'] {
  return error instanceof StoreError ? error.reason : 'unavailable';
}

function reached(plan: PlanId, entitlement: Entitlement): PurchaseOutcome | undefined {
  if (entitlement.nextPlan) return entitlement.nextPlan === plan ? 'scheduled' : undefined;
  return entitlement.plan === plan ? 'purchased' : undefined;
}

/** On a phone `performance.now()` counts from boot, so neither a changed clock nor a restart of the app moves it. */
function isRecentByUptime(then?: number): boolean {
  if (then === undefined) return false;
  const now = performance.now();
  const hasRebooted = now < then;
  return (hasRebooted ? now : now - then) < UNANSWERED_ATTEMPT_MS;
}

/** Play replaces only a purchase that it lists. Until then, the other plan would be billed beside it. */
function mayHoldUnlisted({ unlisted, attempt, holding }: Standing, plan: PlanId, now: number): boolean {
  if (unlisted) return true;
  if (!attempt || attempt.plan === plan || attempt.plan === holding?.plan) return false;
  return Math.abs(now - attempt.at) < UNANSWERED_ATTEMPT_MS || isRecentByUptime(attempt.uptime);
}

async function pay({ billing, ledger, refresh }: Checkout, plan: PlanId): Promise<PurchaseOutcome> {
  let outcome: PurchaseOutcome = 'interrupted';
  try {
    const delivered = await withDeadline(billing.buy(plan), PAYMENT_DEADLINE_MS, 'interrupted');
    if (delivered?.state === 'pending') outcome = 'pending';
    if (delivered?.plan === plan && grantsPremium(delivered)) {
      await ledger.update((standing, now) => afterDelivery(standing, delivered, now));
      void refresh();
      return 'purchased';
    }
  } catch (error) {
    outcome = reasonOf(error);
  }
  if (outcome === 'cancelled') return outcome;
  // A store can report an error, or the old plan, for a payment that it took. Its list decides.
  const listed = await refresh();
  return reached(plan, listed) ?? (listed.notice === 'pending' ? 'pending' : outcome);
}

/** Opens the payment sheet only once the store has shown that it would not be a second subscription. */
export async function checkOut(checkout: Checkout, plan: PlanId): Promise<PurchaseOutcome> {
  const { billing, ledger, read } = checkout;
  const wasPremium = (await ledger.entitlement()).isPremium;
  const current = await read();
  const isCovered = !wasPremium || current.source === 'family' || reached(plan, current);
  if (current.isPremium && isCovered) return 'alreadyOwned';

  const before = await ledger.standing();
  if (mayHoldUnlisted(before, plan, Date.now())) return 'busy';

  // Noted first, as the app may be killed before the store answers.
  await ledger.update((standing, now) => ({
    ...standing,
    boughtHere: before.boughtHere || !current.isPremium,
    attempt: { plan, at: now, uptime: billing.store === 'play' ? performance.now() : undefined },
  }));
  const outcome = await pay(checkout, plan);
  if (outcome === 'interrupted' || outcome === 'purchased') return outcome;
  const isVoid = outcome === 'cancelled' || outcome === 'refused';
  await ledger.update((standing) => ({
    ...standing,
    boughtHere: isVoid ? before.boughtHere : standing.boughtHere,
    attempt: isVoid || outcome === 'unavailable' ? before.attempt : undefined,
  }));
  return outcome;
}
