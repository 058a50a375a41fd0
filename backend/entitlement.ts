import { z } from 'zod';

const moment = z.iso.datetime().max(30);

/** What the app last heard from its store. It is the client's own claim, so nothing may be granted on it. */
export const entitlementSchema = z.strictObject({
  isPremium: z.boolean(),
  plan: z.enum(['none', 'monthly', 'yearly']),
  source: z.enum(['purchase', 'family', 'restore']).optional(),
  expiresAt: moment.optional(),
  checkedAt: moment,
});

export type Entitlement = z.infer<typeof entitlementSchema>;
