// Removes the built-ins that Node has and a phone lacks, so that code which needs one fails here first.
// The list is for Hermes 250829098, React Native 0.86's engine: see doc/Features.md and doc/IntlAPIs.md in its source.
const TypedArray = Object.getPrototypeOf(Uint8Array);
const iterators = Object.getPrototypeOf(Object.getPrototypeOf([].values()));
const INTL = ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'];

const MISSING = [
  [globalThis, ['FinalizationRegistry', 'Iterator']],
  [Object, ['groupBy']],
  [Map, ['groupBy']],
  [RegExp, ['escape']],
  [Array, ['fromAsync']],
  [Array.prototype, ['toSorted']],
  [TypedArray.prototype, ['toReversed', 'toSorted', 'with']],
  [ArrayBuffer.prototype, ['resize', 'transfer']],
  [iterators, Object.getOwnPropertyNames(iterators)],
  [Intl, Object.getOwnPropertyNames(Intl).filter((name) => !INTL.includes(name))],
  // Android alone has the first.
  [Intl.NumberFormat.prototype, ['formatToParts', 'formatRange']],
  [Intl.DateTimeFormat.prototype, ['formatRange']],
];

for (const [owner, names] of MISSING) for (const name of names) delete owner[name];
