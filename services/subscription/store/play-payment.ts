import {
  ErrorCode,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  type Purchase,
  type PurchaseAndroid,
  type RequestSubscriptionAndroidProps,
} from 'expo-iap';
import { PRODUCT_IDS } from '@/config/subscription';
import { StoreError, type PlanId } from '../types';
import { codeOf, toStoreError } from './connection';

/** The event that explains an empty answer can come just after it. */
const EVENT_WAIT_MS = 2_000;

function requestFor(
  plan: PlanId,
  offerToken: string,
  old?: PurchaseAndroid,
): RequestSubscriptionAndroidProps {
  const sku = PRODUCT_IDS[plan];
  const request = { skus: [sku], subscriptionOffers: [{ sku, offerToken }] };
  if (!old) return request;
  // Without the old token Play would bill both. Time already paid for carries over in either mode.
  const replacementMode = plan === 'yearly' ? 'charge-full-price' : 'without-proration';
  return {
    ...request,
    purchaseToken: old.purchaseToken,
    subscriptionProductReplacementParams: { oldProductId: old.productId, replacementMode },
  };
}

/** Settles once, on whichever Play gives first of its answer and its events. */
export async function payOnPlay(plan: PlanId, offerToken: string, old?: PurchaseAndroid): Promise<Purchase> {
  const listeners: { remove(): void }[] = [];
  try {
    return await new Promise<Purchase>((resolve, reject) => {
      listeners.push(
        purchaseUpdatedListener((purchase) => purchase.productId === PRODUCT_IDS[plan] && resolve(purchase)),
        purchaseErrorListener(reject),
      );
      requestPurchase({ type: 'subs', request: { google: requestFor(plan, offerToken, old) } }).then(
        (result) => {
          const [purchase] = [result ?? []].flat();
          if (purchase) resolve(purchase);
          else setTimeout(() => reject(new StoreError('interrupted')), EVENT_WAIT_MS);
        },
        reject,
      );
    });
  } catch (error) {
    // Once the sheet is open, this is Play's code for a declined payment.
    throw toStoreError(error, codeOf(error) === ErrorCode.BillingUnavailable ? 'refused' : 'interrupted');
  } finally {
    listeners.forEach((listener) => listener.remove());
  }
}
