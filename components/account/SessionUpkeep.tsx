import { useSessionUpkeep } from '@/hooks/useSession';

/** A component of its own, so that a change of session redraws nothing else. */
export function SessionUpkeep() {
  useSessionUpkeep();
  return null;
}
