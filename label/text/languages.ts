import { languagesOfAnimalWord, languagesOfLetter, languagesOfWord } from '@/dictionary/lexicon';
import { LANGUAGES } from '@/dictionary/types';
import { startsLine, type Token } from './tokens';

/** What a change of language costs, counted in words that the language does not know. */
const SWITCH_COST = { betweenSentences: 1.6, betweenItems: 3.2, withinItem: 4.5 };
const SHORT_WORD_WEIGHT = 0.4;
/** `cação` is a shark, not `cacao`. The weight is low, because recognisers invent accents. */
const FOREIGN_LETTER_WEIGHT = 0.3;
const ACCENTED = /[\u00df-\u017f]/g;
/** Breaks a tie towards the animal: `arroz, peru, sal` is Portuguese turkey, not a Spanish country. */
const MISSED_ANIMAL_WEIGHT = 0.1;

function switchCostAt(token: Token): number {
  if (token.kind === 'stop' || token.gap === 'block') return SWITCH_COST.betweenSentences;
  return token.kind !== 'word' || startsLine(token) ? SWITCH_COST.betweenItems : SWITCH_COST.withinItem;
}

/** The languages that have the word's accents, as bits. */
function writersOf(word: string): number {
  const letters: string[] = word.toLowerCase().match(ACCENTED) ?? [];
  return letters.reduce((writers, letter) => writers & languagesOfLetter(letter), -1);
}

function cheapest(costs: number[]): number {
  let best = 0;
  for (let language = 1; language < costs.length; language++)
    if (costs[language] < costs[best]) best = language;
  return best;
}

/** Gives each token the language that explains the text with the fewest strange words and changes (Viterbi). */
export function assignLanguages(tokens: Token[], text: string): void {
  const known = languagesOfWord();
  const costs = LANGUAGES.map(() => 0);
  const steps: { from: number; switched: number; startsAt: number }[] = [];
  let switchCost = Infinity;
  let startsAt = 0;

  tokens.forEach((token, at) => {
    const costHere = switchCostAt(token);
    if (costHere < switchCost) [switchCost, startsAt] = [costHere, at];
    const speakers = token.kind === 'word' && known.get(token.key);
    if (!speakers) return;
    const from = cheapest(costs);
    const viaSwitch = costs[from] + switchCost;
    const weight = token.key.length > 2 ? 1 : SHORT_WORD_WEIGHT;
    const writers = writersOf(text.slice(token.start, token.end));
    const asAnimal = languagesOfAnimalWord(token.key);
    let switched = 0;
    for (let language = 0; language < costs.length; language++) {
      if (viaSwitch < costs[language]) {
        costs[language] = viaSwitch;
        switched |= 1 << language;
      }
      if (!(writers & (1 << language))) costs[language] += FOREIGN_LETTER_WEIGHT;
      if (!(speakers & (1 << language))) costs[language] += weight;
      else if (asAnimal && !(asAnimal & (1 << language))) costs[language] += MISSED_ANIMAL_WEIGHT;
    }
    steps.push({ from, switched, startsAt });
    switchCost = Infinity;
  });

  let language = cheapest(costs);
  let end = tokens.length;
  const assignBackTo = (start: number) => {
    while (end > start) tokens[--end].language = LANGUAGES[language];
  };
  for (const step of steps.reverse()) {
    if (!(step.switched & (1 << language))) continue;
    assignBackTo(step.startsAt);
    language = step.from;
  }
  assignBackTo(0);
}
