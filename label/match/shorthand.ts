import { lexiconOf } from '@/dictionary/lexicon';
import { isConjunction, type Term } from './term';

const VITAMIN_CODE = /^(?:[a-ek]|pp|h|[bdk]\d{1,2})$/;
const SHORTEST_SHARED_ENDING = 3;

/** In `vitamins A, D and B12` each letter names a vitamin. A letter with a digit does so anywhere. */
export function readVitaminCodes(terms: Term[]): void {
  let listingVitamins = false;
  terms.forEach((term, at) => {
    if (term.kind === 'stop' && terms[at - 1]?.role !== 'vitamin') listingVitamins = false;
    if (term.kind !== 'word') return;
    const next = terms[at + 1];
    const isCode = term.key.length <= 3 && VITAMIN_CODE.test(term.key) && !term.ingredient;
    const meansAnd = isConjunction(term) && next?.kind === 'word';
    if (isCode && !meansAnd && (listingVitamins || /\d/.test(term.key))) {
      const code = next?.kind === 'number' && term.key.length === 1 ? term.key + next.key : term.key;
      term.ingredient = lexiconOf('en').exact(`vitamin${code}`)?.ingredient;
      if (term.ingredient) term.role = undefined;
    } else if (term.role === 'vitamin' || /^[vw]itam/.test(term.key)) listingVitamins = true;
    else if (term.ingredient && term.ingredient.category !== 'substance') listingVitamins = false;
  });
}

/** In `Milch- und Zitronensäure` the first word borrows the second's ending, and is lactic acid. */
export function readSuspendedCompounds(terms: Term[]): void {
  terms.forEach((term, at) => {
    const link = terms[at + 1];
    if (!term.hyphenated || !link || !(isConjunction(link) || link.kind === 'comma')) return;
    let whole = '';
    for (
      let next = at + 2;
      terms[next]?.kind === 'word' && (!whole || terms[next].gap === 'inside');
      next++
    ) {
      whole += terms[next].key;
    }
    const lexicon = lexiconOf(term.language);
    for (let from = 2; from <= whole.length - SHORTEST_SHARED_ENDING; from++) {
      const ingredient = lexicon.word(term.key + whole.slice(from))?.ingredient;
      if (!ingredient) continue;
      term.ingredient = ingredient;
      term.role = term.repair = undefined;
      return;
    }
  });
}
