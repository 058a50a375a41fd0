import { hasRole, isHead, isUnknown, type Term } from '../match/term';

/** Each footnote mark whose note states a plant source and nothing else (`*of plant origin`, `**from palm`). */
export function footnoteSources(footnotes: Term[][]): Map<string, Term> {
  const sources = new Map<string, Term>();
  for (const [mark, ...terms] of footnotes) {
    const foods = terms.filter(isHead);
    const isMixed = foods.some(({ ingredient }) => ingredient.category !== 'crop');
    if (isMixed || terms.some((term) => term.role === 'without' || isUnknown(term))) continue;
    const stated = terms.find(({ role }) => role === 'plantSource' || role === 'vegan');
    const source = stated ?? (hasRole(terms, 'from') ? foods[0] : undefined);
    if (source) sources.set(mark.key, source);
  }
  return sources;
}
