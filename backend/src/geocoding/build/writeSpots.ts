import { setImmediate } from 'node:timers/promises';

import type { BuildInput, Database } from '../../common';
import { crossingKey, postcodeKey, SOURCE } from '../indexFormat';
import { remembered } from '../remembered';
import { countryOf } from '../text/countries';
import { mappedKeys } from '../text/houseNumbers';
import type { NameKind } from '../text/names';

import type { Feature } from './scratch';
import { Surroundings } from './Surroundings';

const PAGE = 2000;

function spotWriter(db: Database): (feature: Feature) => void {
  const surroundings = new Surroundings(db);
  const id = (sql: string) => db.prepare<number>(sql).pluck();
  const findName = id('SELECT id FROM names WHERE kind = ? AND text = ?');
  const addName = id(
    'INSERT INTO names (kind, text, lat, lon) VALUES (?, ?, ?, ?) RETURNING id'
  );
  const findLocality = id('SELECT id FROM localities WHERE json = ?');
  const addLocality = id(
    'INSERT INTO localities (json) VALUES (?) RETURNING id'
  );
  const addSpot = db.prepare(
    'INSERT OR IGNORE INTO spots VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)'
  );
  const addPostcodeStreet = db.prepare(
    'INSERT OR IGNORE INTO postcode_streets VALUES (?, ?)'
  );
  const addPostcode = db.prepare(`
    INSERT INTO postcodes VALUES (:code, :town, :lat, :lon, :lat, :lon) ON CONFLICT DO UPDATE
    SET south = min(south, :lat), west = min(west, :lon), north = max(north, :lat), east = max(east, :lon)`);
  const localityId = remembered(
    5000,
    (json: string) => findLocality.get(json) ?? addLocality.get(json)!
  );
  const keysOf = remembered(10, (country: string) =>
    remembered(5000, (number: string) => mappedKeys(number, countryOf(country)))
  );
  const filed = remembered<number, Map<string, number>>(200, () => new Map());
  let count = 0;

  return (feature) => {
    const { kind, names, address, source, lat, lon, place, crossNames } =
      feature;
    const { locality, postcode, postcodeIsOwn } =
      surroundings.settingOf(feature);
    const where = localityId(JSON.stringify(locality));
    const nameId = (nameKind: NameKind, text: string): number =>
      findName.get(nameKind, text) ?? addName.get(nameKind, text, lat, lon)!;
    const add = (
      name: number,
      key: string,
      seq: number,
      origin: number,
      number = '',
      street = '',
      radiusM = 0
    ): void => {
      addSpot.run(
        name,
        key,
        where,
        seq,
        lat,
        lon,
        origin,
        number,
        street,
        postcode,
        Number(postcodeIsOwn),
        radiusM
      );
    };
    // A street or a town has one spot in each locality, since all of them get sequence 0.
    const addOnce = (nameKind: NameKind, text: string): number => {
      const known = filed(where);
      let name = known.get(nameKind + text);
      if (name === undefined) {
        name = nameId(nameKind, text);
        add(name, '', 0, SOURCE.mapped);
        known.set(nameKind + text, name);
      }
      return name;
    };

    if (kind === 'street' || kind === 'area') {
      for (const name of names) addOnce(kind, name);
      return;
    }
    count += 1;
    if (crossNames) {
      const [ids, crossIds] = [names, crossNames].map((texts) =>
        texts.map((text) => addOnce('street', text))
      );
      for (const a of ids)
        for (const b of crossIds)
          if (a !== b)
            add(Math.min(a, b), crossingKey(Math.max(a, b)), count, source);
      return;
    }
    if (place)
      for (const name of names)
        add(
          nameId('place', name),
          '',
          count,
          place.prominence,
          address.number,
          address.street,
          place.radiusM
        );
    if (address.towns.length > 0) addOnce('area', address.towns[0]);
    if (postcodeIsOwn)
      addPostcode.run({
        code: postcodeKey(postcode),
        town: locality.town,
        lat,
        lon,
      });
    if (!address.street || !address.number) return;
    const { own, covered } = keysOf(locality.country)(address.number);
    for (const street of surroundings.streetNames(address.street, feature)) {
      const name = addOnce('street', street);
      if (postcodeIsOwn && countryOf(locality.country).hasStreetPostcodes)
        addPostcodeStreet.run(postcodeKey(postcode), name);
      for (const key of own) add(name, key, count, source, address.number);
      for (const key of covered)
        add(name, key, count, SOURCE.covered, address.number);
    }
  };
}

/** Gives every feature its surroundings and files it under its names. */
export async function writeSpots(
  db: Database,
  { onProgress, signal }: Pick<BuildInput, 'onProgress' | 'signal'>
): Promise<void> {
  db.exec('CREATE INDEX scratch.features_by_cell ON features (cell)');
  const total =
    db.prepare<number>('SELECT count(*) FROM features').pluck().get() ?? 0;
  const page = db.prepare<{ cell: number; rowid: number; json: string }>(
    `SELECT cell, rowid, json FROM features WHERE (cell, rowid) > (?, ?) ORDER BY cell, rowid LIMIT ${PAGE}`
  );
  const write = spotWriter(db);
  let last = { cell: -1, rowid: 0 };
  for (let done = 0; done < total; done += PAGE) {
    for (const row of page.all(last.cell, last.rowid)) {
      write(JSON.parse(row.json) as Feature);
      last = row;
    }
    onProgress(Math.min(1, (done + PAGE) / total));
    await setImmediate();
    signal.throwIfAborted();
  }
}
