import { join } from 'node:path';
import { findProblems } from './checks';
import { readEntries } from './entries';

const problems: string[] = [];
const entries = readEntries(join(__dirname, '../entries'), problems);
problems.push(...findProblems(entries));
console.error([...problems, `${entries.length} entries, ${problems.length} problems`].join('\n'));
