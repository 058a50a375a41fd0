/**
 * The same in App Store Connect and Play Console. Play does not say which base plan a purchase
 * belongs to, so each plan is a product of its own.
 */
export const PRODUCT_IDS = { monthly: 'premium_monthly', yearly: 'premium_yearly' } as const;

/** How long premium outlasts the store's last confirmation. */
export const OFFLINE_DAYS = 7;
