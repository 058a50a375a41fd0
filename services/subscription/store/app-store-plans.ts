import { isEligibleForIntroOfferIOS, type ProductSubscriptionIOS } from 'expo-iap';
import { PRODUCT_IDS } from '@/config/subscription';
import { PLAN_IDS, type Period, type Plan, type PlanId } from '../types';
import { fetchSubscriptions } from './connection';

const PERIOD_UNITS = { monthly: 'month', yearly: 'year' } as const;

/** The App Store lists its introductory offer whether or not this account has used it. */
async function freeTrialOf(product: ProductSubscriptionIOS): Promise<Period | undefined> {
  const offer = product.subscriptionOffers?.find(
    ({ type, paymentMode }) => type === 'introductory' && paymentMode === 'free-trial',
  );
  const group = product.subscriptionGroupIdIOS;
  if (!offer?.period || offer.period.unit === 'unknown' || !group) return undefined;
  const isEligible = await isEligibleForIntroOfferIOS(group).catch(() => false);
  return isEligible
    ? { unit: offer.period.unit, count: offer.period.value * (offer.periodCount ?? 1) }
    : undefined;
}

/** A product set up with the wrong period is left out, so that no price is shown for the wrong term. */
function hasTermOf(plan: PlanId, product: ProductSubscriptionIOS): boolean {
  return (
    product.subscriptionPeriodUnitIOS === PERIOD_UNITS[plan] && product.subscriptionPeriodNumberIOS === '1'
  );
}

export async function fetchAppStorePlans(): Promise<Plan[]> {
  const products = await fetchSubscriptions();
  const plans: Plan[] = [];
  for (const id of PLAN_IDS) {
    const product = products.find((candidate) => candidate.id === PRODUCT_IDS[id]);
    if (product?.platform !== 'ios' || !hasTermOf(id, product)) continue;
    plans.push({
      id,
      price: product.displayPrice,
      amount: product.price ?? 0,
      currency: product.currency,
      freeTrial: await freeTrialOf(product),
      familyShareable: product.isFamilyShareableIOS,
    });
  }
  return plans;
}
