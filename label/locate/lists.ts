import { lastOf } from '../lastOf';
import { breaksOff, hasComma, isHead, isSureAnimal, isUnknown, type Term } from '../match/term';
import type { LabelNote } from '../types';
import { cutClauses, type Clause } from './clauses';
import { isClearList, listWithin, segmentsOf, weigh } from './evidence';
import {
  continuesList,
  isStrayItem,
  looksLikePackFront,
  opensList,
  restOfList,
  type Surroundings,
} from './list-form';
import { isAboutOtherFood, isDirections, isRecipe, isRemark } from './prose';
import {
  continuesStatement,
  isItemInDisguise,
  leadsIntoTraces,
  listAfterStatement,
  listsFoods,
} from './statements';

export interface List {
  terms: Term[];
  headed: boolean;
  /** Another kind of text follows directly, so the list was read to its end. */
  endedByStatement: boolean;
}

export interface Located {
  lists: List[];
  allergenStatements: Term[][];
  /** Titles and sentences that repeat a list, and count only where they reveal an animal. */
  remarks: Term[][];
  footnotes: Term[][];
  notes: { kind: LabelNote['kind']; terms: Term[] }[];
}

/** Walks the clauses in order, since what a sentence is depends on what came before it. */
class Locator {
  readonly found: Located = { lists: [], allergenStatements: [], remarks: [], footnotes: [], notes: [] };
  /** The list that the next clause may continue. */
  private open: List | undefined;
  /** The statement that the next clause may continue. */
  private statement: Term[] | undefined;

  constructor(private readonly around: Surroundings) {}

  read(clause: Clause, next: Clause | undefined): void {
    const { kind, terms } = clause;
    if (clause.start === 'aside') return this.readAside(clause);
    if (this.statement && continuesStatement(this.statement, clause))
      return void this.statement.push(...terms);
    this.statement = undefined;

    if (kind === 'heading') return this.startList(terms.slice(1), true);
    if (kind === 'plain') return this.readPlain(clause, next);
    if (this.open) this.open.endedByStatement = true;
    if (kind === 'footnote') return this.readFootnote(terms);
    if (kind === 'traces' || kind === 'contains') return this.readStatement(clause);
    if (kind === 'claim') this.found.notes.push({ kind: 'vegan_claim', terms: terms.slice(0, 1) });
    if (this.cutsIntoList(clause) && isItemInDisguise(terms)) return this.extendList(terms);
    this.open = undefined;
    this.searchOtherText(terms);
  }

  /** Whether the clause begins in mid-sentence, on a line that the list was using. */
  private cutsIntoList({ start, terms }: Clause): boolean {
    if (start !== 'cut' || !this.open || this.open.terms.length === 0) return false;
    return breaksOff(this.open.terms) || (terms[0].gap === 'space' && terms[0].kind === 'word');
  }

  private readAside({ kind, terms }: Clause): void {
    if (kind === 'traces') this.found.notes.push({ kind: 'may_contain', terms });
    const resumesAt = kind === 'traces' || !isItemInDisguise(terms) ? listAfterStatement(terms) : 0;
    if (resumesAt !== undefined && (resumesAt === 0 || weigh(terms.slice(resumesAt)).items > 1)) {
      this.found.lists.push({ terms: terms.splice(resumesAt), headed: false, endedByStatement: true });
    }
  }

  private readStatement(clause: Clause): void {
    const { kind, terms } = clause;
    // `Mixed leaves. Contains in variable proportions: lettuce, endive`
    if (kind === 'contains' && (this.open || !this.around.hasHeading) && listsFoods(terms))
      return this.extendList(terms);
    const interrupts = this.cutsIntoList(clause) && breaksOff(this.open!.terms);
    const resumesAt = listAfterStatement(terms, interrupts);
    const rest = resumesAt === undefined ? [] : terms.slice(resumesAt);
    const evidence = weigh(rest);
    const goesOn = rest.length > 0 && (interrupts || (isClearList(evidence) && evidence.substances > 1));
    const statement = terms.slice(0, goesOn ? resumesAt : undefined);
    if (kind === 'contains') this.found.allergenStatements.push(statement);
    else if (!goesOn || statement.some(isHead))
      this.found.notes.push({ kind: 'may_contain', terms: statement });
    if (goesOn) this.extendList(rest);
    else this.statement = statement;
  }

  private readFootnote(terms: Term[]): void {
    this.found.footnotes.push(terms);
    const explainsSource = terms.some(({ role }) => role === 'plantSource' || role === 'from');
    const evidence = weigh(terms);
    const namesAnimal = terms.some(({ ingredient }) => ingredient?.origin === 'animal');
    const readsAsItems =
      evidence.others === 0 &&
      !isAboutOtherFood(terms) &&
      (namesAnimal || (!explainsSource && evidence.items > 1));
    if (this.open && (readsAsItems || isClearList(evidence))) this.addToList(terms);
  }

  private readPlain(clause: Clause, next: Clause | undefined): void {
    const { terms, start } = clause;
    const { open, around } = this;
    const evidence = weigh(terms);
    const awaitsItems = open && (open.terms.every((term) => term.kind !== 'word') || breaksOff(open.terms));
    if (awaitsItems && (evidence.items > 0 || start === 'sentence' || evidence.others <= 1))
      return this.extendList(terms);

    if (open && leadsIntoTraces(clause, next)) return void next!.terms.unshift(...terms);
    const runsOn = next?.start === 'cut' && lastOf(terms).kind !== 'stop';
    // The opening words of a title or a statement: `Pasta ingredients:`, `This product may contain …`.
    const isLeadIn = runsOn && !hasComma(terms) && (next.kind === 'heading' || evidence.items === 0);
    const isTitle = runsOn && next.kind === 'heading' && !open && !isClearList(evidence);
    // It may be the start of a list instead: `oats, honey, dried ingredients`.
    if (isTitle && hasComma(terms) && evidence.others === 0)
      this.found.remarks.push(...segmentsOf(terms).filter((segment) => segment.some(isSureAnimal)));
    if (isLeadIn || isTitle || isDirections(clause, next) || (!open && isRecipe(clause, next))) return;
    if (terms.length < around.termCount && isAboutOtherFood(terms)) return this.searchOtherText(terms);

    const isListed = open
      ? continuesList(clause) || isStrayItem(open.terms, clause, next)
      : opensList(clause, this.found.lists.length === 0, around);
    if (isListed) return this.addToList(terms);
    if (evidence.others > (start === 'block' ? 1 : 2)) this.open = undefined;
    this.searchOtherText(terms);
  }

  private addToList(terms: Term[]): void {
    // Where full stops are the separators, `Milk 20 g.` is an item like any other.
    if (this.open && hasComma(this.open.terms) && isRemark(terms)) this.found.remarks.push(terms);
    else this.extendList(terms);
  }

  private searchOtherText(terms: Term[]): void {
    const earlier = this.found.lists.at(-1);
    const list = listWithin(terms) ?? (earlier && restOfList(earlier.terms, terms));
    if (list) this.extendList(list);
  }

  private startList(terms: Term[], headed: boolean): void {
    this.open = { terms: [...terms], headed, endedByStatement: false };
    this.found.lists.push(this.open);
  }

  private extendList(terms: Term[]): void {
    if (!this.open) return this.startList(terms, false);
    for (const term of terms) this.open.terms.push(term);
    this.open.endedByStatement = false;
  }
}

/** Finds the ingredient lists in a pack's text, and the statements that bear on them. */
export function locate(terms: Term[], isPhoto: boolean): Located {
  const clauses = cutClauses(terms);
  const locator = new Locator({
    needsListForm: isPhoto || looksLikePackFront(terms),
    termCount: terms.length,
    hasHeading: clauses.some(({ kind }) => kind === 'heading'),
    hasOtherText: clauses.some(
      (clause, at) => ['nutrition', 'other'].includes(clause.kind) || isRecipe(clause, clauses[at + 1]),
    ),
    firstClause: clauses[0],
  });
  clauses.forEach((clause, at) => locator.read(clause, clauses[at + 1]));
  const { found } = locator;
  const isRead = ({ terms: listed }: List) =>
    listed.some((term) => isHead(term) || term.ingredient) ||
    (!isPhoto && listed.some(({ kind }) => kind === 'word')) ||
    (listed[0]?.kind === 'colon' && listed.some(isUnknown));
  return { ...found, lists: found.lists.filter(isRead) };
}
