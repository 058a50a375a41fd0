import { Platform } from 'react-native';
import type { Billing } from './billing';
import { createService } from './service';
import { createAppStoreBilling } from './store/app-store';
import { createPlayBilling } from './store/play';
import type { SubscriptionService } from './types';

function chooseBilling(): Billing {
  // Metro drops this branch from a release bundle, and the local store with it.
  if (__DEV__ && process.env.EXPO_PUBLIC_SUBSCRIPTIONS === 'local') {
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- an import would always be bundled
    return (require('./local/billing') as typeof import('./local/billing')).createLocalBilling();
  }
  return Platform.OS === 'ios' ? createAppStoreBilling() : createPlayBilling();
}

export function createSubscriptionService(): SubscriptionService {
  return createService(chooseBilling());
}
