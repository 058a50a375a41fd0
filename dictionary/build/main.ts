import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';
import { bundleDetails, bundleLexicon } from './bundle';
import { findProblems } from './checks';
import { readEntries } from './entries';
import { phraseList, readSource } from './source';
import { readVocabularies } from './vocabulary';

const root = join(__dirname, '..');
const problems: string[] = [];
const entries = readEntries(join(root, 'entries'), problems);
problems.push(...findProblems(entries));
console.error([...problems, `${entries.length} entries, ${problems.length} problems`].join('\n'));

const sources = {
  entries,
  vocabularies: readVocabularies(join(root, 'languages')),
  imitations: readSource(root, 'imitations.yaml', z.record(z.string(), phraseList)),
  allergens: readSource(root, 'allergens.yaml', z.strictObject({ ids: phraseList })).ids,
};
mkdirSync(join(root, 'bundled'), { recursive: true });
writeFileSync(join(root, 'bundled/lexicon.json'), JSON.stringify(bundleLexicon(sources)));
writeFileSync(join(root, 'bundled/details.json'), JSON.stringify(bundleDetails(sources)));
