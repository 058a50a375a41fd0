import { createLocalBilling } from './local/billing';
import { createService } from './service';
import type { SubscriptionService } from './types';

export function createSubscriptionService(): SubscriptionService {
  return createService(createLocalBilling());
}
