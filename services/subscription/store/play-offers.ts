import type { PricingPhaseAndroid, SubscriptionOffer } from 'expo-iap';
import { PRODUCT_IDS } from '@/config/subscription';
import { PLAN_IDS, type Period, type Plan, type PlanId } from '../types';
import { fetchSubscriptions } from './connection';

const BILLING_PERIODS = { monthly: 'P1M', yearly: 'P1Y' } as const;
const PERIOD_UNITS: Record<string, Period['unit']> = { D: 'day', W: 'week', M: 'month', Y: 'year' };
const RECURS_FOREVER = 1;

export interface PlayOffer {
  plan: Plan;
  token: string;
}

function freeTrialOf({ billingPeriod, billingCycleCount, priceAmountMicros }: PricingPhaseAndroid) {
  const match = /^P(\d+)([DWMY])$/.exec(billingPeriod);
  if (!match || Number(priceAmountMicros) !== 0) return undefined;
  return { unit: PERIOD_UNITS[match[2]], count: Number(match[1]) * Math.max(1, billingCycleCount) };
}

/** Only what the Paywall can state in full: the plan's own term, alone or after one free period. */
function toOffer(id: PlanId, offer: SubscriptionOffer): PlayOffer | undefined {
  const phases = offer.pricingPhasesAndroid?.pricingPhaseList ?? [];
  const recurring = phases.at(-1);
  const freeTrial = phases.length === 2 ? freeTrialOf(phases[0]) : undefined;
  const hasTerm =
    recurring?.recurrenceMode === RECURS_FOREVER && recurring.billingPeriod === BILLING_PERIODS[id];
  if (!hasTerm || !offer.offerTokenAndroid || (phases.length > 1 && !freeTrial)) return undefined;
  return {
    token: offer.offerTokenAndroid,
    plan: {
      id,
      price: recurring.formattedPrice,
      amount: Number(recurring.priceAmountMicros) / 1e6,
      currency: recurring.priceCurrencyCode,
      freeTrial,
      familyShareable: false,
    },
  };
}

/** One offer for each plan on sale. Play lists only the offers that this account may take. */
export async function fetchPlayOffers({ withTrial }: { withTrial: boolean }): Promise<PlayOffer[]> {
  const products = await fetchSubscriptions();
  return PLAN_IDS.flatMap((id) => {
    const listed = products.find((product) => product.id === PRODUCT_IDS[id])?.subscriptionOffers ?? [];
    const offers = listed.flatMap((offer) => toOffer(id, offer) ?? []);
    const trial = withTrial ? offers.find(({ plan }) => plan.freeTrial) : undefined;
    return trial ?? offers.find(({ plan }) => !plan.freeTrial) ?? [];
  });
}
