import { LANGUAGES } from '../types';
import { findProblems } from './checks';

const entry = (id, origin, fields = {}) => ({
  ...Object.fromEntries(LANGUAGES.map((language) => [language, []])),
  id,
  origin,
  file: 'test.yaml',
  all: [id],
  otherNumbers: [],
  short: `About ${id}.`,
  more: `More about ${id}.`,
  ...fields,
});

test.each([
  ['an alias of two origins', { fr: ['Pâté'] }, [], 'fr "pate" is plant'],
  ['a repeated description', { more: 'More about dough.' }, [], 'share a description'],
  ['a language with no alias', { all: [] }, [], 'has no alias in en'],
  ['an id that no entry has', {}, ['gravy'], 'no entry has the id gravy'],
])('the build names %s', (_, fields, ids, message) => {
  const dough = entry('dough', 'plant', { fr: ['pâte'] });
  expect(findProblems([dough, entry('terrine', 'animal')], ['dough'])).toEqual([]);
  expect(findProblems([dough, entry('terrine', 'animal', fields)], ids).join()).toContain(message);
});
