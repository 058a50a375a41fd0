import { isConjunction, isHead, type Term } from '../match/term';
import type { Group, Node } from '../parse/tree';

function wordsIn({ nodes }: Group): Term[] {
  return nodes.flatMap(({ terms, groups }) => [
    ...terms.filter((term) => term.kind === 'word' && !isConjunction(term)),
    ...groups.flatMap(wordsIn),
  ]);
}

/** Whether the bracket only says where its owner is from: `hazelnuts (Turkey)`, `origin: Peru`. */
export function namesOnlyPlaces(group: Group, owner: Node): boolean {
  const words = wordsIn(group);
  if (owner.terms.at(-1)?.role === 'originPhrases' || words[0]?.role === 'originPhrases') {
    return words.every((word) => !isHead(word) || word.role === 'places');
  }
  const isCrop = owner.terms.some(({ ingredient }) => ingredient?.category === 'crop');
  return isCrop && words.every(({ role }) => role === 'places');
}
