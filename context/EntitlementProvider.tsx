import { createContext, useContext, useEffect, useState, type PropsWithChildren } from 'react';
import type { Entitlement } from '@/services/subscription/types';
import { useServices } from './ServicesProvider';

/** Premium can run out with the app open and nothing else happening. */
const CLOCK_CHECK_MS = 60_000;

const EntitlementContext = createContext<Entitlement | null>(null);

/** Waits for the stored entitlement, though not for the store, so that a subscriber never sees a limit. */
export function EntitlementProvider({ children }: PropsWithChildren) {
  const { subscription } = useServices();
  const [entitlement, setEntitlement] = useState<Entitlement | null>(null);
  const isPremium = entitlement?.isPremium;

  useEffect(() => {
    const stop = subscription.subscribe(setEntitlement);
    void subscription.lastEntitlement();
    return stop;
  }, [subscription]);

  useEffect(() => {
    if (!isPremium) return;
    const timer = setInterval(() => void subscription.lastEntitlement(), CLOCK_CHECK_MS);
    return () => clearInterval(timer);
  }, [subscription, isPremium]);

  return entitlement && <EntitlementContext value={entitlement}>{children}</EntitlementContext>;
}

export function useEntitlement(): Entitlement {
  const entitlement = useContext(EntitlementContext);
  if (!entitlement) throw new Error('useEntitlement needs an EntitlementProvider');
  return entitlement;
}
