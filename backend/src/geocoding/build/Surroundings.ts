import { iso1A2Code } from '@rapideditor/country-coder';
import CheapRuler from 'cheap-ruler';

import type { LonLat, Database } from '../../common';
import type { Point } from '../../generated';
import type { Locality } from '../indexFormat';
import { remembered } from '../remembered';
import { signatureOf } from '../text/tokens';
import { MUNICIPAL_LEVEL, withHalves } from './mapTags';
import { Outline } from './Outline';
import { CELL_DEGREES, cellOf, CELLS_PER_ROW, type Feature } from './scratch';
import type { StoredArea } from './ScratchWriter';
import {
  fittingPostcode,
  isTown,
  type PlacedSettlement,
  type Settlement,
  settlementsOf,
} from './settlements';

const NEIGHBOUR_REACH_KM = 0.7;
/** A neighbour on the same street counts as this much closer. */
const SAME_STREET_WEIGHT = 0.25;
const LOCAL_LEVEL = 7;
const IN_CELL =
  'south <= :north AND north >= :south AND west <= :east AND east >= :west';

interface Area extends StoredArea {
  id: number;
  outline: Outline;
}

interface Neighbour extends Point {
  street: string;
  town: string;
  postcode: string;
  state: string;
}

export interface Setting {
  locality: Locality;
  postcode: string;
  postcodeIsOwn: boolean;
}

function municipalityIn(areas: Area[]): Area | undefined {
  return (
    areas.find(({ level }) => level === MUNICIPAL_LEVEL) ??
    areas.find(({ level }) => level === LOCAL_LEVEL)
  );
}

function distinct(names: string[]): string[] {
  return [...new Set(names)].filter(Boolean).sort();
}

function cellsAround(
  cell: number,
  reach: number
): [from: number, to: number][] {
  return Array.from({ length: 2 * reach + 1 }, (_, row) => {
    const middle = cell + (row - reach) * CELLS_PER_ROW;
    return [middle - reach, middle + reach];
  });
}

/** Fills in what an address leaves out. It is quick when asked cell by cell. */
export class Surroundings {
  private readonly areasIn;
  private readonly settlementsIn;
  private readonly neighboursOf;
  private readonly aliasesIn;
  private readonly postalTowns: (name: string) => boolean;
  private readonly countryAt = remembered(
    1000,
    (point: string) => iso1A2Code(point.split(' ').map(Number) as LonLat) ?? ''
  );

  constructor(db: Database) {
    const idsIn = (table: string): ((cell: number) => number[]) => {
      const select = db
        .prepare<number>(`SELECT id FROM ${table} WHERE ${IN_CELL}`)
        .pluck();
      return (cell) => {
        const south = Math.floor(cell / CELLS_PER_ROW) * CELL_DEGREES - 90;
        const west = (cell % CELLS_PER_ROW) * CELL_DEGREES - 180;
        return select.all({
          south,
          west,
          north: south + CELL_DEGREES,
          east: west + CELL_DEGREES,
        });
      };
    };
    const selectArea = db.prepare<{ json: string; lines: string }>(
      'SELECT json, lines FROM areas WHERE id = ?'
    );
    const area = remembered(2000, (id: number): Area => {
      const row = selectArea.get(id)!;
      const stored = JSON.parse(row.json) as StoredArea;
      return {
        ...stored,
        id,
        outline: new Outline(
          JSON.parse(row.lines) as LonLat[][],
          stored.south,
          stored.north
        ),
      };
    });
    const selectSettlement = db
      .prepare<string>('SELECT json FROM settlements WHERE id = ?')
      .pluck();
    const settlement = remembered(5000, (id: number): PlacedSettlement => {
      const stored = JSON.parse(selectSettlement.get(id)!) as Settlement;
      const municipality = municipalityIn(this.areasAt(stored));
      const { postcode } =
        this.neighbourWith('postcode', stored, municipality) ?? {};
      return { ...stored, municipality, postcode };
    });
    const [areaIds, settlementIds] = [
      idsIn('area_boxes'),
      idsIn('settlement_boxes'),
    ];
    this.areasIn = remembered(20, (cell: number) => areaIds(cell).map(area));
    this.settlementsIn = remembered(2, (cell: number) =>
      settlementIds(cell).map(settlement)
    );

    const selectNeighbours = db.prepare<Neighbour>(
      'SELECT street, town, postcode, state, lat, lon FROM neighbours WHERE cell BETWEEN ? AND ?'
    );
    this.neighboursOf = remembered(2, (cell: number) =>
      cellsAround(cell, 1).flatMap((row) => selectNeighbours.all(...row))
    );

    const selectAliases = db
      .prepare<string>(
        'SELECT alias FROM aliases WHERE street = ? AND cell BETWEEN ? AND ?'
      )
      .pluck();
    this.aliasesIn = remembered(2, (cell: number) =>
      remembered(5000, (street: string) => {
        const signature = signatureOf(street);
        return cellsAround(cell, 1).flatMap((row) =>
          selectAliases.all(signature, ...row)
        );
      })
    );

    db.exec(`CREATE TABLE scratch.postal_towns AS SELECT town FROM neighbours GROUP BY town HAVING count(*) >= 10;
             CREATE INDEX scratch.postal_town_names ON postal_towns (town)`);
    const selectPostalTown = db.prepare(
      'SELECT 1 FROM postal_towns WHERE town = ?'
    );
    this.postalTowns = remembered(
      5000,
      (name: string) => selectPostalTown.get(name) !== undefined
    );
  }

  /** The street's own name, and the others that its nearby roads carry. */
  streetNames(street: string, point: Point): string[] {
    return [
      ...new Set([
        ...withHalves(street),
        ...this.aliasesIn(cellOf(point))(street),
      ]),
    ];
  }

  settingOf(feature: Feature): Setting {
    const { address, lat, lon } = feature;
    const street =
      feature.kind === 'street' ? feature.names[0] : address.street;
    const site = { lat, lon, street };
    const areas = this.areasAt(feature);
    const municipality = municipalityIn(areas);
    const ownTown = address.towns.at(0);
    const neighbourTown = ownTown
      ? undefined
      : this.neighbourWith('town', site, municipality);
    const postalTown = ownTown ?? neighbourTown?.town;
    // Where the map has a town for the address, another town's node does not overrule it.
    const isOverruled = (settlement: Settlement): boolean =>
      postalTown !== undefined &&
      isTown(settlement) &&
      !settlement.names.includes(postalTown) &&
      this.postalTowns(settlement.names[0]);
    const around = this.settlementsIn(cellOf(feature));
    const settlements = settlementsOf(
      feature,
      municipality,
      municipality ? around : fittingPostcode(around, address.postcode)
    ).filter((settlement) => !isOverruled(settlement));
    const isLocal = (area: Area): boolean =>
      area.level >= LOCAL_LEVEL || area.isTown;
    const local = [
      ...[...address.towns, postalTown ?? ''].flatMap(withHalves),
      ...[...areas.filter(isLocal), ...settlements].flatMap(
        ({ names }) => names
      ),
    ];
    const state = address.state || (neighbourTown?.state ?? '');
    const wider = [
      state,
      ...areas.filter((area) => !isLocal(area)).flatMap(({ names }) => names),
    ];
    const ownPostcode =
      address.postcode || areas.find((area) => area.postcode)?.postcode;
    return {
      locality: {
        country:
          address.country ||
          this.countryAt(`${lon.toFixed(3)} ${lat.toFixed(3)}`),
        town: postalTown ?? (municipality ?? settlements.at(0))?.names[0] ?? '',
        townIsOwn:
          Boolean(ownTown ?? municipality) || areas.some((area) => area.isTown),
        state,
        local: distinct(local),
        wider: distinct(wider),
      },
      postcode:
        ownPostcode ??
        this.neighbourWith('postcode', site, municipality, postalTown)
          ?.postcode ??
        '',
      postcodeIsOwn: ownPostcode !== undefined,
    };
  }

  private areasAt(point: Point): Area[] {
    return this.areasIn(cellOf(point)).filter(({ outline }) =>
      outline.contains(point)
    );
  }

  /** The nearest address that has the part, on this side of the municipal border. */
  private neighbourWith(
    part: 'town' | 'postcode',
    { lat, lon, street }: Point & { street?: string },
    municipality: Area | undefined,
    town?: string
  ): Neighbour | undefined {
    const ruler = new CheapRuler(lat);
    const here: LonLat = [lon, lat];
    let nearest: Neighbour | undefined;
    let nearestKm = NEIGHBOUR_REACH_KM;
    for (const neighbour of this.neighboursOf(cellOf({ lat, lon }))) {
      const plainKm = ruler.distance(here, [neighbour.lon, neighbour.lat]);
      if (plainKm * SAME_STREET_WEIGHT >= nearestKm || !neighbour[part])
        continue;
      const km =
        street && neighbour.street === street
          ? plainKm * SAME_STREET_WEIGHT
          : plainKm;
      if (
        km >= nearestKm ||
        (town && neighbour.town && neighbour.town !== town)
      )
        continue;
      if (municipality && !municipality.outline.contains(neighbour)) continue;
      nearest = neighbour;
      nearestKm = km;
    }
    return nearest;
  }
}
