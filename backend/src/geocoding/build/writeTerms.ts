import { setImmediate } from 'node:timers/promises';

import type { Database } from 'better-sqlite3';

import type { NameRow } from '../indexFormat';
import { nameOf } from '../text/names';
import { withOneLetterLess } from '../text/spelling';

const PAGE = 2000;
const SHORTEST_SLIPPED = 4;
const LONGEST_SLIPPED = 40;

/** 2 for a term that may be the name's anchor, 1 for one that may be mistyped, 0 for the rest. */
function termsOf({ kind, text }: NameRow): Map<string, number> {
  const { words, telling } = nameOf(kind, text);
  const terms = new Map<string, number>();
  const add = (term: string, rank: number): void => {
    terms.set(term, Math.max(rank, terms.get(term) ?? 0));
  };
  for (const word of words) {
    for (const run of word.runs) add(run.key, 0);
    // Only a long word is surely short for something: Landstr, but not W.
    if (
      word.key.length > 4 ||
      (word.kind === 'letters' && /\d/.test(word.forms.join()))
    )
      for (const form of word.forms) add(form, 0);
    add(word.text, 1);
    add(word.key, 1);
    if (word.runs.length > 1 && word.kind === 'letters')
      add(word.runs[1].key, 1);
  }
  // Forenames are often left out, so the anchor of a long name is among its last words.
  for (const word of telling.slice(-2)) add(word.key, 2);
  return terms;
}

/** Makes names findable by their words, and words by their spellings with a letter missing. */
export async function writeTerms(
  db: Database,
  signal: AbortSignal
): Promise<void> {
  const page = db.prepare<[number], NameRow>(
    `SELECT id, kind, text FROM names WHERE id > ? ORDER BY id LIMIT ${PAGE}`
  );
  const addTerm = db.prepare('INSERT INTO name_terms VALUES (?, ?, ?)');
  for (
    let names = page.all(0);
    names.length > 0;
    names = page.all(names[names.length - 1].id)
  ) {
    for (const name of names)
      for (const [term, rank] of termsOf(name))
        addTerm.run(term, name.id, rank);
    await setImmediate();
    signal.throwIfAborted();
  }
  db.table('one_letter_less', {
    columns: ['slip'],
    parameters: ['word'],
    *rows(word) {
      for (const slip of withOneLetterLess(word as string)) yield [slip];
    },
  });
  db.exec(`
    INSERT INTO terms SELECT term, count(*) FROM name_terms GROUP BY term;
    INSERT INTO postings
      SELECT term, telling = 2 AND uses = min(iif(telling = 2, uses, NULL)) OVER (PARTITION BY name), name
      FROM name_terms JOIN terms USING (term) ORDER BY 1, 2, 3;
    INSERT OR IGNORE INTO slips
      SELECT slip, term FROM (
        SELECT DISTINCT term FROM name_terms
        WHERE telling > 0 AND length(term) BETWEEN ${SHORTEST_SLIPPED} AND ${LONGEST_SLIPPED} AND term NOT GLOB '*[^a-z]*'
      ), one_letter_less(term) ORDER BY 1, 2;
  `);
}
