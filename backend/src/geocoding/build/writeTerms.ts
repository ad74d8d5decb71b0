import { setImmediate } from 'node:timers/promises';

import type { Database } from '../../common';
import type { NameRow } from '../indexFormat';
import { nameOf } from '../text/names';
import { withOneLetterLess } from '../text/spelling';
import { hasRole } from '../text/tokens';

const PAGE = 2000;
const SHORTEST_MISTYPED = 4;
const LONGEST_MISTYPED = 40;

interface Terms {
  all: Set<string>;
  /** The rarest of these becomes the name's anchor. */
  anchors: Set<string>;
  /** Spellings that may be mistyped, each with the term that it leads to. */
  spellings: Map<string, string>;
}

function termsOf({ kind, text }: NameRow): Terms {
  const { words, telling } = nameOf(kind, text);
  const all = new Set<string>();
  const spellings = new Map<string, string>();
  for (const { key, text: plainText, native, forms, runs } of words) {
    for (const run of runs) all.add(run.key);
    // Only a long word is surely short for something: Landstr, but not W.
    for (const form of forms)
      if (key.length > 4 || /\d/.test(form)) all.add(form);
    for (const spelling of [key, plainText]) spellings.set(spelling, key);
    if (native.length !== plainText.length) spellings.set(native, key);
    if (
      kind !== 'place' &&
      runs.length > 1 &&
      runs[1].text.length > plainText.length + 2
    )
      spellings.set(runs[1].key, runs[1].key);
  }
  // Forenames and titles are often cut short or left out.
  const surnames = telling.filter(
    (word) => word.key.length > 2 && !hasRole(word, 'givenName', 'title')
  );
  const anchors = (surnames.length > 0 ? surnames : telling).slice(
    kind === 'street' && words[0]?.kind !== 'glyph' ? -1 : 0
  );
  return { all, anchors: new Set(anchors.map(({ key }) => key)), spellings };
}

/** Makes names findable by their words, and words by their spellings with a letter missing. */
export async function writeTerms(
  db: Database,
  signal: AbortSignal
): Promise<void> {
  const page = db.prepare<NameRow>(
    `SELECT id, kind, text FROM names WHERE id > ? ORDER BY id LIMIT ${PAGE}`
  );
  const addTerm = db.prepare('INSERT INTO name_terms VALUES (?, ?, ?)');
  const addSpelling = db.prepare(
    'INSERT OR IGNORE INTO spellings VALUES (?, ?)'
  );
  for (
    let names = page.all(0);
    names.length > 0;
    names = page.all(names[names.length - 1].id)
  ) {
    for (const name of names) {
      const { all, anchors, spellings } = termsOf(name);
      for (const term of all)
        addTerm.run(term, name.id, Number(anchors.has(term)));
      for (const [spelling, term] of spellings)
        if (
          spelling.length >= SHORTEST_MISTYPED &&
          spelling.length <= LONGEST_MISTYPED &&
          !/\d/.test(spelling)
        )
          addSpelling.run(spelling, term);
    }
    await setImmediate();
    signal.throwIfAborted();
  }
  db.function('one_letter_less', (word) =>
    JSON.stringify(withOneLetterLess(word))
  );
  db.exec(`
    INSERT INTO terms SELECT term, count(*) FROM name_terms GROUP BY term;
    INSERT INTO postings
      SELECT term, mayAnchor AND uses = min(iif(mayAnchor, uses, NULL)) OVER (PARTITION BY name), name
      FROM name_terms JOIN terms USING (term) ORDER BY 1, 2, 3;
    INSERT OR IGNORE INTO deletions
      SELECT value, term FROM spellings, json_each(one_letter_less(spelling)) ORDER BY 1, 2;
  `);
}
