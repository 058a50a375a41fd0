import { z } from 'zod';
import { OFFLINE_DAYS } from '@/config/subscription';
import { bestOf, grantsPremium, holdingSchema, timeSchema, type Holding } from './billing';
import type { Entitlement, PlanId } from './types';

const HOUR = 3_600_000;
const DAY = 24 * HOUR;
/** A store can be this slow to list a purchase that it has just delivered. */
export const LISTING_LAG_MS = HOUR;

/** The store's last answer, and how old it is. */
export const standingSchema = z.object({
  holding: holdingSchema.optional(),
  checkedAt: timeSchema,
  /** Summed over every look at the clock, so that setting it back wins no time. */
  ageMs: z.number().nonnegative(),
  agedAt: timeSchema,
  /** Delivered by the store, but not in its list yet. */
  unlisted: z.boolean(),
  /** Neither store says "restored", so that is any subscription not bought on this install. */
  boughtHere: z.boolean(),
  /** A payment sheet whose plan the store has not listed since, by the clock and by the phone's uptime. */
  attempt: z
    .object({ plan: holdingSchema.shape.plan, at: z.number(), uptime: z.number().optional() })
    .optional(),
  /** The user's own account renews both plans. */
  doubled: z.boolean().optional(),
});
export type Standing = z.infer<typeof standingSchema>;

export const NEVER_CHECKED: Standing = {
  checkedAt: 0,
  ageMs: 0,
  agedAt: 0,
  unlisted: false,
  boughtHere: false,
};

export function aged(standing: Standing, now: number): Standing {
  return { ...standing, ageMs: standing.ageMs + Math.max(0, now - standing.agedAt), agedAt: now };
}

/** The one rule for premium. It ignores `expiresAt`, because a renewal cannot be seen offline. */
export function isPremium(standing: Standing, now: number): boolean {
  // A clock put right by some hours is ordinary. One further back cannot tell the answer's age.
  const clockIsCredible = now >= standing.checkedAt - DAY;
  return (
    grantsPremium(standing.holding) && clockIsCredible && aged(standing, now).ageMs <= OFFLINE_DAYS * DAY
  );
}

function confirmed(standing: Standing, holding: Holding | undefined, now: number): Standing {
  return { ...standing, holding, checkedAt: now, ageMs: 0, agedAt: now, unlisted: false };
}

/** Only for a read that succeeded while online. */
export function afterRead(standing: Standing, holdings: Holding[], now: number): Standing {
  const lists = (plan?: PlanId) => holdings.some((held) => held.plan === plan && held.state !== 'pending');
  const isLagging =
    standing.unlisted && !lists(standing.holding?.plan) && aged(standing, now).ageMs < LISTING_LAG_MS;
  if (isLagging && isPremium(standing, now)) return standing;
  const renewing = holdings.filter((held) => grantsPremium(held) && held.willRenew && !held.shared);
  return {
    ...confirmed(standing, bestOf(holdings), now),
    attempt: lists(standing.attempt?.plan) ? undefined : standing.attempt,
    doubled: new Set(renewing.map(({ plan }) => plan)).size > 1,
  };
}

/** A delivery grants at once, but one that repeats what is known does not extend it. */
export function afterDelivery(standing: Standing, delivered: Holding, now: number): Standing {
  const held = isPremium(standing, now) ? standing.holding : undefined;
  const addsNothing = held && (delivered.shared || (!held.shared && held.plan === delivered.plan));
  if (addsNothing || !grantsPremium(delivered)) return standing;
  return { ...confirmed(standing, delivered, now), unlisted: true };
}

export function entitlementAt(standing: Standing, now: number): Entitlement {
  const { holding } = standing;
  const checkedAt = new Date(standing.checkedAt).toISOString();
  const notice = holding?.state === 'active' ? undefined : holding?.state;
  if (!holding || !isPremium(standing, now)) {
    return {
      isPremium: false,
      plan: 'none',
      checkedAt,
      notice: grantsPremium(holding) ? 'unconfirmed' : notice,
    };
  }
  const ownSource = standing.boughtHere ? 'purchase' : 'restore';
  return {
    isPremium: true,
    plan: holding.plan,
    source: holding.shared ? 'family' : ownSource,
    expiresAt: holding.expiresAt === undefined ? undefined : new Date(holding.expiresAt).toISOString(),
    checkedAt,
    willRenew: holding.willRenew,
    nextPlan: holding.nextPlan,
    notice: standing.doubled ? 'doubled' : notice,
  };
}
