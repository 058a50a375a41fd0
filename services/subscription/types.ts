export const PLAN_IDS = ['monthly', 'yearly'] as const;
export type PlanId = (typeof PLAN_IDS)[number];

export type StoreName = 'appStore' | 'play' | 'local';

export interface Period {
  unit: 'day' | 'week' | 'month' | 'year';
  count: number;
}

export interface Plan {
  id: PlanId;
  /** The recurring price, as the store writes it. */
  price: string;
  amount: number;
  currency: string;
  /** Present only when this store account can still have it. */
  freeTrial?: Period;
  familyShareable: boolean;
}

/**
 * - `grace`: a renewal failed, and premium goes on while the store retries.
 * - `suspended`: on hold after a failed renewal, or paused.
 * - `pending`: waiting for a parent's approval or a slow payment.
 * - `doubled`: Play renews both plans, as when each was bought before the other was listed.
 * - `unconfirmed`: the store has been out of reach for too long.
 */
export type Notice = 'grace' | 'suspended' | 'pending' | 'doubled' | 'unconfirmed';

export interface Entitlement {
  isPremium: boolean;
  plan: PlanId | 'none';
  source?: 'purchase' | 'family' | 'restore';
  /** Play gives no date. */
  expiresAt?: string;
  /** When the store last answered. The epoch if it never has. */
  checkedAt: string;
  willRenew?: boolean;
  /** A change of plan that starts at the next renewal. */
  nextPlan?: PlanId;
  notice?: Notice;
}

/**
 * - `restricted`: purchases are switched off on this device.
 * - `unavailable`: the store failed before any payment began.
 * - `interrupted`: the store failed later, so the payment may yet arrive.
 * - `busy`: an earlier purchase is not in the store's list yet.
 */
export type Failure =
  'offline' | 'restricted' | 'unavailable' | 'refused' | 'suspended' | 'interrupted' | 'busy';

export type PurchaseOutcome = 'purchased' | 'scheduled' | 'alreadyOwned' | 'pending' | 'cancelled' | Failure;
export type RestoreOutcome = 'restored' | 'nothingToRestore' | 'pending' | 'cancelled' | Failure;

/** Never carries the store's own message, which can hold a purchase token. */
export class StoreError extends Error {
  constructor(readonly reason: Failure | 'cancelled') {
    super(`The store did not complete the request: ${reason}`);
    this.name = 'StoreError';
  }
}

export interface SubscriptionService {
  readonly store: StoreName;
  /** Zero, one or both plans. Rejects with a StoreError. */
  getPlans(): Promise<Plan[]>;
  /** Buys a plan, or changes to it. A call during a purchase joins that purchase. Never rejects. */
  purchase(planId: PlanId): Promise<PurchaseOutcome>;
  /** May ask for the store password, so call it only on a tap. Never rejects. */
  restore(): Promise<RestoreOutcome>;
  /** Asks the store, and falls back on its last answer. Never rejects. */
  getEntitlement(): Promise<Entitlement>;
  /** Opens the store's own subscription page. */
  manage(): Promise<void>;
  /** The store's last answer as it stands now, without waiting for the store. */
  lastEntitlement(): Promise<Entitlement>;
  /** While anyone listens, the store is read at once, on foreground, on reconnect and on its events. */
  subscribe(listener: (entitlement: Entitlement) => void): () => void;
}
