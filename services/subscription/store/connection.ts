import {
  ErrorCode,
  fetchProducts,
  finishTransaction,
  initConnection,
  type ProductSubscription,
  type Purchase,
} from 'expo-iap';
import { PRODUCT_IDS } from '@/config/subscription';
import { PLAN_IDS, StoreError, type Failure, type PlanId } from '../types';

export const SKUS: string[] = Object.values(PRODUCT_IDS);

export function planOf(productId?: string | null): PlanId | undefined {
  return PLAN_IDS.find((plan) => PRODUCT_IDS[plan] === productId);
}

export function codeOf(error: unknown): unknown {
  return typeof error === 'object' && error !== null && 'code' in error ? error.code : undefined;
}

const REASONS = new Map<unknown, StoreError['reason']>([
  [ErrorCode.UserCancelled, 'cancelled'],
  [ErrorCode.IapNotAvailable, 'restricted'],
  [ErrorCode.ItemUnavailable, 'unavailable'],
  [ErrorCode.SkuNotFound, 'unavailable'],
  [ErrorCode.SkuOfferMismatch, 'unavailable'],
  [ErrorCode.DeveloperError, 'unavailable'],
]);

export function toStoreError(error: unknown, otherwise: Failure): StoreError {
  return error instanceof StoreError ? error : new StoreError(REASONS.get(codeOf(error)) ?? otherwise);
}

/** Returns a function that runs store calls, connecting first and again after any failure. */
export function createConnection() {
  let connection: Promise<boolean> | undefined;
  return async function connected<T>(work: () => Promise<T>): Promise<T> {
    try {
      connection ??= initConnection();
      if (!(await connection)) throw new StoreError('restricted');
      return await work();
    } catch (error) {
      connection = undefined;
      throw toStoreError(error, 'unavailable');
    }
  };
}

export async function fetchSubscriptions(): Promise<ProductSubscription[]> {
  const products = (await fetchProducts({ skus: SKUS, type: 'subs' })) ?? [];
  return products.filter((product) => product.type === 'subs');
}

/** A failure must not hide a paid subscription. Every read looks for unacknowledged purchases again. */
export async function acknowledge(purchases: Purchase[]): Promise<void> {
  await Promise.allSettled(purchases.map((purchase) => finishTransaction({ purchase, isConsumable: false })));
}
