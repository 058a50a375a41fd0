import { isAmount, isHead, isUnknown, type Term } from '../match/term';
import type { LabelNote } from '../types';
import { cutClauses, type Clause } from './clauses';
import { isClearList, listWithin, weigh, type Evidence } from './evidence';
import {
  breaksOff,
  continuesStatement,
  isDenial,
  lastOf,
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
  footnotes: Term[][];
  notes: { kind: LabelNote['kind']; terms: Term[] }[];
}

/** The share of a photo's words that a short list with no heading must make up. */
const MOST_OF_THE_TEXT = 0.7;

/** Whether a clause after a list's full stop or gap is more of it. Within a block the stop may be a misread comma. */
function continuesList(
  { items, nutrients, others }: Evidence,
  terms: Term[],
  start: Clause['start'],
): boolean {
  if (start === 'block') return items > nutrients && items >= others;
  const hasCommas = terms.some(({ kind }) => kind === 'comma');
  // `Cocoa solids: 30%` and `Rich in fibre` repeat what the list has said.
  const isRemark =
    !hasCommas &&
    terms.some((term) => isAmount(term) || term.role === 'links' || term.role === 'with') &&
    terms.every(
      ({ ingredient }) =>
        !ingredient || (ingredient.origin === 'plant' && ingredient.category !== 'substance'),
    );
  return items > 0 && !isRemark && items * (hasCommas ? 2 : 1) >= others;
}

/** Walks the clauses in order, since what a sentence is depends on what came before it. */
class Locator {
  readonly found: Located = { lists: [], allergenStatements: [], footnotes: [], notes: [] };
  /** The list that the next clause may continue. */
  private open: List | undefined;
  /** The statement that the next clause may continue. */
  private statement: Term[] | undefined;
  private readonly hasHeading: boolean;
  private readonly hasOtherText: boolean;

  constructor(
    private readonly clauses: Clause[],
    private readonly termCount: number,
    private readonly isPhoto: boolean,
  ) {
    this.hasHeading = clauses.some(({ kind }) => kind === 'heading');
    this.hasOtherText = clauses.some(({ kind }) => kind === 'nutrition' || kind === 'other');
  }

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
    this.open = undefined;
    this.searchOtherText(terms);
  }

  private readAside({ kind, terms }: Clause): void {
    if (kind === 'traces') this.found.notes.push({ kind: 'may_contain', terms });
    const resumesAt = listAfterStatement(terms);
    if (resumesAt !== undefined && weigh(terms.slice(resumesAt)).items > 1) {
      this.found.lists.push({ terms: terms.splice(resumesAt), headed: false, endedByStatement: true });
    }
  }

  private readStatement({ kind, terms, start }: Clause): void {
    // `Mixed leaves. Contains in variable proportions: lettuce, endive`
    if (kind === 'contains' && (this.open || !this.hasHeading) && listsFoods(terms))
      return this.extendList(terms);
    const interrupts =
      start === 'cut' && this.open && this.open.terms.length > 0 && breaksOff(this.open.terms);
    const resumesAt = listAfterStatement(terms);
    const rest = resumesAt === undefined ? [] : terms.slice(resumesAt);
    const evidence = weigh(rest);
    const goesOn = rest.length > 0 && (interrupts || (isClearList(evidence) && evidence.substances > 1));
    const statement = terms.slice(0, goesOn ? resumesAt : undefined);
    if (kind === 'traces') this.found.notes.push({ kind: 'may_contain', terms: statement });
    else this.found.allergenStatements.push(statement);
    if (goesOn) this.extendList(rest);
    else this.statement = statement;
  }

  private readFootnote(terms: Term[]): void {
    this.found.footnotes.push(terms);
    const explainsSource = terms.some(({ role }) => role === 'plantSource' || role === 'from');
    const evidence = weigh(terms);
    const namesAnimal = terms.some(({ ingredient }) => ingredient?.origin === 'animal');
    const readsAsItems =
      evidence.others === 0 && !isDenial(terms) && (namesAnimal || (!explainsSource && evidence.items > 1));
    if (this.open && (readsAsItems || isClearList(evidence))) this.extendList(terms);
  }

  private readPlain({ terms, start }: Clause, next: Clause | undefined): void {
    const evidence = weigh(terms);
    const runsOn = next?.start === 'cut' && lastOf(terms).kind !== 'stop';
    // The opening words of a title or a statement: `Pasta ingredients:`, `This product may contain …`.
    const isLeadIn =
      runsOn &&
      !terms.some(({ kind }) => kind === 'comma') &&
      (next.kind === 'heading' || evidence.items === 0);
    const awaitsItems =
      this.open && (this.open.terms.every((term) => term.kind !== 'word') || breaksOff(this.open.terms));

    if (awaitsItems && (evidence.items > 0 || start === 'sentence' || evidence.others <= 1))
      return this.extendList(terms);
    const isTitle = runsOn && next.kind === 'heading' && !this.open && !isClearList(evidence);
    if (
      isLeadIn ||
      isTitle ||
      (isDenial(terms) && (this.open || this.hasHeading || terms.length < this.termCount))
    )
      return;
    if (this.open ? continuesList(evidence, terms, start) : this.opensList(terms))
      return this.extendList(terms);
    if (this.open && start === 'sentence' && this.isStrayItem(terms, next)) return this.extendList(terms);
    if (evidence.others > (start === 'block' ? 1 : 2)) this.open = undefined;
    this.searchOtherText(terms);
  }

  /** An unknown word between full stops that stand for commas. */
  private isStrayItem(terms: Term[], next: Clause | undefined): boolean {
    if (terms.filter(isUnknown).length !== 1 || terms.length > 4) return false;
    return next?.kind === 'plain'
      ? weigh(next.terms).items > 0
      : !this.open?.terms.some(({ kind }) => kind === 'comma');
  }

  /** Whether a clause with no heading, and no list before it, is one. */
  private opensList(terms: Term[]): boolean {
    const evidence = weigh(terms);
    if (isClearList(evidence)) return true;
    if (this.found.lists.length > 0) return false;
    const { items, substances, nutrients, others } = evidence;
    if (this.isPhoto) {
      const standsAlone = terms.length >= this.termCount * MOST_OF_THE_TEXT && !this.hasHeading;
      // Badly read print is still a list where it has many separators and some plain ingredients.
      const isDamagedList =
        !this.hasHeading && items - nutrients >= 4 && substances >= 2 && items * 2 >= others;
      return (
        isDamagedList ||
        (standsAlone &&
          others < items &&
          items > nutrients &&
          (items >= 3 || (items === 2 && substances > 0)))
      );
    }
    if (this.hasHeading) return items > Math.max(1, others) && substances > 0;
    const isProse = others > Math.max(2, items) && !terms.some(({ kind }) => kind === 'comma');
    if (!this.hasOtherText) return !isProse && terms.some(({ kind }) => kind === 'word');
    const foods = items - nutrients;
    const isTable = nutrients > 0 && nutrients >= foods;
    if (terms !== this.clauses[0].terms) return !isTable && foods > Math.max(1, others);
    const isListed = substances > 0 || terms.some(({ kind }) => kind === 'comma');
    const isPlainName = !terms.some(
      (term) => isUnknown(term) || term.repair || term.role === 'free' || term.role === 'without',
    );
    return !isTable && foods > 0 && (isListed ? foods * 2 >= others : isPlainName);
  }

  private searchOtherText(terms: Term[]): void {
    const list = listWithin(terms);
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
  const locator = new Locator(clauses, terms.length, isPhoto);
  clauses.forEach((clause, at) => locator.read(clause, clauses[at + 1]));
  const { found } = locator;
  const isRead = ({ terms: listed }: List) =>
    listed.some((term) => isHead(term) || term.ingredient) ||
    (!isPhoto && listed.some(({ kind }) => kind === 'word')) ||
    (listed[0]?.kind === 'colon' && listed.some(isUnknown));
  return { ...found, lists: found.lists.filter(isRead) };
}
