import { once } from './once';
import type { IngredientDetails } from './types';

// eslint-disable-next-line @typescript-eslint/no-require-imports -- an import would load it before every scan
const details = once(() => new Map<string, IngredientDetails>(require('./bundled/details.json')));

export function detailsOf(id: string): IngredientDetails | undefined {
  return details().get(id);
}
