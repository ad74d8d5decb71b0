import CheapRuler from 'cheap-ruler';

import type { LonLat, Database } from '../../common';
import type { Bounds, Point } from '../../generated';
import { signatureOf } from '../text/tokens';
import {
  type Address,
  type AreaTags,
  DISTRICT_REACH_KM,
  SETTLEMENT_REACH_KM,
} from './mapTags';
import { Outline } from './Outline';
import { cellOf, type Feature } from './scratch';
import type { Settlement } from './settlements';
import { boundsOf, toPoint } from './shapes';

/** One tagged address speaks for all of its street within this many degrees. */
const PATCH_DECIMALS = 3;

export interface StoredArea extends AreaTags, Bounds {}

/** Writes and reads the scratch tables while the extract streams by. */
export class ScratchWriter {
  private readonly sql;

  constructor(db: Database) {
    const value = (text: string) => db.prepare<string | null>(text).pluck();
    this.sql = {
      addFeature: db.prepare('INSERT INTO features VALUES (?, ?)'),
      addStreetPoints: db.prepare('INSERT INTO street_points VALUES (?, ?, ?)'),
      addNeighbour: db.prepare(
        'INSERT OR IGNORE INTO neighbours VALUES (?, ?, ?, ?, ?, ?, ?, ?)'
      ),
      addAlias: db.prepare('INSERT OR IGNORE INTO aliases VALUES (?, ?, ?)'),
      addArea: db.prepare('INSERT INTO areas (json, lines) VALUES (?, ?)'),
      addAreaBox: db.prepare('INSERT INTO area_boxes VALUES (?, ?, ?, ?, ?)'),
      addSettlement: db.prepare('INSERT INTO settlements (json) VALUES (?)'),
      addSettlementBox: db.prepare(
        'INSERT INTO settlement_boxes VALUES (?, ?, ?, ?, ?)'
      ),
      addNumberedNode: db.prepare(
        'INSERT OR IGNORE INTO numbered_nodes VALUES (?, ?)'
      ),
      numberedNode: value('SELECT json FROM numbered_nodes WHERE id = ?'),
      addStreetMember: db.prepare(
        'INSERT OR IGNORE INTO street_members VALUES (?, ?, ?)'
      ),
      streetMember: value(
        'SELECT json FROM street_members WHERE type = ? AND ref = ?'
      ),
      setMemberWay: db.prepare(
        'INSERT OR REPLACE INTO member_ways VALUES (?, ?)'
      ),
      memberWay: value('SELECT json FROM member_ways WHERE id = ?'),
    };
  }

  addFeature(feature: Feature): void {
    const { lat, lon, address, kind, names } = feature;
    const cell = cellOf(feature);
    this.sql.addFeature.run(cell, JSON.stringify(feature));
    if (address.towns.length > 0 || address.postcode) {
      const patch = `${lat.toFixed(PATCH_DECIMALS)} ${lon.toFixed(PATCH_DECIMALS)}`;
      const { street, towns, postcode, state } = address;
      this.sql.addNeighbour.run(
        cell,
        patch,
        street,
        towns[0] ?? '',
        postcode,
        state,
        lat,
        lon
      );
    }
    if (kind === 'street' && names.length > 1)
      for (const alias of names.slice(1))
        this.sql.addAlias.run(signatureOf(names[0]), cell, alias);
  }

  addArea(tags: AreaTags, lines: LonLat[][]): void {
    if (!Outline.isClosed(lines)) return;
    const box = boundsOf(lines.flat());
    const area: StoredArea = { ...tags, ...box };
    const { lastInsertRowid } = this.sql.addArea.run(
      JSON.stringify(area),
      JSON.stringify(lines)
    );
    this.sql.addAreaBox.run(
      lastInsertRowid,
      box.south,
      box.north,
      box.west,
      box.east
    );
  }

  addSettlement({ lat, lon }: Point, place: string, names: string[]): void {
    const reachKm = SETTLEMENT_REACH_KM[place] ?? DISTRICT_REACH_KM[place] ?? 0;
    const settlement: Settlement = { lat, lon, names, place, reachKm };
    const { lastInsertRowid } = this.sql.addSettlement.run(
      JSON.stringify(settlement)
    );
    const [west, south, east, north] = new CheapRuler(lat).bufferPoint(
      [lon, lat],
      reachKm
    );
    this.sql.addSettlementBox.run(lastInsertRowid, south, north, west, east);
  }

  addStreetPoints(names: string[], points: LonLat[]): void {
    const cells = points.map((point) => cellOf(toPoint(point)));
    for (const cell of new Set(cells))
      this.sql.addStreetPoints.run(
        cell,
        JSON.stringify(names),
        points.filter((_, at) => cells[at] === cell).join(' ')
      );
  }

  addNumberedNode(id: number, address: Address): void {
    this.sql.addNumberedNode.run(id, JSON.stringify(address));
  }

  numberedNode(id: number): Address | null {
    return parsed(this.sql.numberedNode.get(id));
  }

  addStreetMember(type: string, ref: number, address: Address): void {
    this.sql.addStreetMember.run(type, ref, JSON.stringify(address));
  }

  /** What the house's associatedStreet relation says of it. */
  streetMember(type: string, ref: number): Address | null {
    return parsed(this.sql.streetMember.get(type, ref));
  }

  setMemberWay(id: number, points: LonLat[]): void {
    this.sql.setMemberWay.run(id, JSON.stringify(points));
  }

  /** Null for a way that no relation needs, and empty for one that has not been read. */
  memberWay(id: number): LonLat[] | null {
    return parsed(this.sql.memberWay.get(id));
  }
}

function parsed<T>(json: string | null | undefined): T | null {
  return json ? (JSON.parse(json) as T) : null;
}
