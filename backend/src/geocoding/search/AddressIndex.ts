import { join } from 'node:path';

import { type Database, openDatabase } from '../../common';
import type { Point } from '../../generated';
import {
  INDEX_FILE,
  INDEX_VERSION,
  type Locality,
  type NameRow,
  type Spot,
} from '../indexFormat';
import { remembered } from '../remembered';
import type { Query } from '../text/nameMatch';
import { withOneLetterLess } from '../text/spelling';
import { distinct, type Gazetteer, type PostcodeUse } from './gazetteer';

/** A term used more often than this only finds the names that it anchors. */
const RARE_USES = 12;
const MOST_LOOSE_NAMES = 60;
const MOST_PREFIX_POSTINGS = 4000;
const SPOT =
  'SELECT key, locality, lat, lon, source, number, street, postcode, postcodeIsOwn, radiusM FROM spots';

/** Reads the index that `buildIndex` wrote. */
export class AddressIndex implements Gazetteer {
  readonly locality: (id: number) => Locality;
  readonly postcodeUses: (prefix: string) => PostcodeUse[];
  private readonly db: Database;
  private readonly sql;
  private readonly namesByTerm: (term: string) => NameRow[];
  private readonly namesByPrefix: (prefixAndPoint: string) => NameRow[];
  private readonly ownSpots: (name: number) => Spot[];
  private readonly termsLike: (word: string) => string[];

  constructor(dir: string) {
    const db = openDatabase(join(dir, INDEX_FILE), {
      readOnly: true,
    });
    this.db = db;
    try {
      if (db.prepare('PRAGMA user_version').pluck().get() !== INDEX_VERSION)
        throw new Error(
          'The address index is unfinished or from another version.'
        );
      this.sql = {
        names: db.prepare<NameRow>(`
          SELECT id, kind, text FROM postings JOIN names ON id = name WHERE term = :term
          AND anchor >= (SELECT uses > ${RARE_USES} FROM terms WHERE term = :term)`),
        namesByPrefix: db.prepare<NameRow>(`
          SELECT id, kind, text FROM names WHERE id IN (
            SELECT name FROM postings WHERE term BETWEEN :from AND :to LIMIT ${MOST_PREFIX_POSTINGS}
          ) ORDER BY kind = 'place', abs(lat - :lat) + abs(lon - :lon), length(text) LIMIT ${MOST_LOOSE_NAMES}`),
        deletions: db
          .prepare<string>(
            'SELECT DISTINCT term FROM deletions WHERE deletion IN (SELECT value FROM json_each(?))'
          )
          .pluck(),
        spots: db.prepare<Spot>(`${SPOT} WHERE name = ? AND key = ?`),
        nearNumbers: db.prepare<Spot>(`
          ${SPOT} WHERE name = :name AND key >= '0' AND locality IN (SELECT value FROM json_each(:localities))
          ORDER BY abs(key - :number), key LIMIT :limit`),
        locality: db
          .prepare<string>('SELECT json FROM localities WHERE id = ?')
          .pluck(),
        postcodeStreets: db.prepare<NameRow>(
          'SELECT id, kind, text FROM postcode_streets JOIN names ON id = name WHERE code = ?'
        ),
        postcode: db.prepare<PostcodeUse>(
          'SELECT code, town, south, west, north, east FROM postcodes WHERE code BETWEEN ? AND ? LIMIT 2000'
        ),
      };
    } catch (error) {
      db.close();
      throw error;
    }
    this.locality = remembered(
      20_000,
      (id: number) => JSON.parse(this.sql.locality.get(id)!) as Locality
    );
    this.namesByTerm = remembered(5000, (term: string) =>
      this.sql.names.all({ term })
    );
    this.namesByPrefix = remembered(500, (prefixAndPoint: string) => {
      const [from, lat = null, lon = null] = prefixAndPoint.split(' ');
      return this.sql.namesByPrefix.all({
        from,
        to: `${from}\u{10ffff}`,
        lat,
        lon,
      });
    });
    this.ownSpots = remembered(1000, (name: number) =>
      this.sql.spots.all(name, '')
    );
    this.postcodeUses = remembered(200, (prefix: string) =>
      this.sql.postcode.all(prefix, `${prefix}~`)
    );
    this.termsLike = remembered(5000, (word: string) =>
      this.sql.deletions.all(JSON.stringify(withOneLetterLess(word)))
    );
  }

  namesIn({ tokens }: Query): NameRow[] {
    const terms = new Set<string>();
    for (const token of tokens) {
      for (const run of token.runs)
        for (const form of run.forms) terms.add(form);
      if (token.kind !== 'letters' || token.text.length < 3) continue;
      const spellings = [
        token.text,
        token.native,
        ...token.forms.filter(
          (form) => form === token.key || token.key.length > 6
        ),
        ...token.runs
          .slice(1, 2)
          .filter(
            ({ text }) =>
              text.length > token.text.length + 1 && !/\d/.test(text)
          )
          .map((run) => run.key),
      ];
      for (const spelling of new Set(spellings))
        for (const term of this.termsLike(spelling)) terms.add(term);
    }
    const names = new Map<number, NameRow>();
    for (const term of terms)
      for (const name of this.namesByTerm(term)) names.set(name.id, name);
    return [...names.values()];
  }

  namesStarting(prefixes: string[], near: Point | undefined): NameRow[] {
    const around = near ? `${near.lat.toFixed(1)} ${near.lon.toFixed(1)}` : '';
    return distinct(
      prefixes.flatMap((prefix) =>
        this.namesByPrefix(`${prefix} ${around}`.trim())
      )
    );
  }

  streetsWithPostcode(code: string): NameRow[] {
    return this.sql.postcodeStreets.all(code);
  }

  spots(name: NameRow, key = ''): Spot[] {
    return key === ''
      ? this.ownSpots(name.id)
      : this.sql.spots.all(name.id, key);
  }

  housesNearNumber(
    name: NameRow,
    localities: number[],
    number: number,
    limit: number
  ): Spot[] {
    return this.sql.nearNumbers.all({
      name: name.id,
      localities: JSON.stringify(localities),
      number,
      limit,
    });
  }

  close(): void {
    this.db.close();
  }
}
