import { greatCircleKm } from '@route-optimizer/core/geo';

import { PROMINENCE, type Spot } from '../indexFormat';
import { remembered } from '../remembered';
import { countryOf } from '../text/countries';
import { covers, findName, type Match, type Query } from '../text/nameMatch';
import { COST, nameOf } from '../text/names';
import { hasRole } from '../text/tokens';
import type { Gazetteer } from './gazetteer';
import type { Reading } from './readings';
import type { TokenCoverage } from './TokenCoverage';

export interface TownMatch extends Match {
  text: string;
}

const NEARBY_DISTRICT_KM = 2.5;
const POSTAL_TOWN_KM = 15;
const SAME_STREET_KM = 1;
const NEXT_HOUSES_KM = 0.3;

function longestFirst(a: Match, b: Match): number {
  return b.end - b.start - (a.end - a.start) || a.cost - b.cost;
}

/** Finds the names of towns, districts and counties in one query. */
export class TownMatcher {
  private readonly matchesOf = remembered(5000, (text: string): TownMatch[] =>
    findName(this.query, nameOf('area', text)).map((match) => ({
      ...match,
      text,
    }))
  );

  /** `areas` are the towns and districts of the region that the query names. */
  constructor(
    private readonly index: Gazetteer,
    private readonly query: Query,
    private readonly areas: Reading[]
  ) {}

  find(names: string[]): TownMatch[] {
    return names.flatMap(this.matchesOf).sort(longestFirst);
  }

  /** A match is passed over where the same words are, or are part of, another town's exact name. */
  take(names: string[], coverage: TokenCoverage): TownMatch[] {
    const matches = this.find(names);
    const isOutdone = (match: Match): boolean =>
      this.areas.some(
        (area) =>
          covers(area, match) &&
          area.cost < COST.typo &&
          !area.unfinished &&
          coverage.isFree(area) &&
          (area.end - area.start > match.end - match.start ||
            match.cost >= COST.typo) &&
          !matches.some(
            (other) =>
              other !== match &&
              covers(area, other) &&
              (other.end <= match.start || other.start >= match.end)
          )
      );
    return matches.filter((match) => !isOutdone(match) && coverage.take(match));
  }

  /** The areas of the map that the query names and nothing has explained yet. */
  unexplained(coverage: TokenCoverage, reading: Reading): Reading[] {
    return this.areas
      .filter(
        (area) =>
          area.cost < COST.typo &&
          coverage.isFree(area) &&
          this.isTownPosition(area, reading)
      )
      .sort(longestFirst);
  }

  /**
   * Whether people may write this area for a spot that the map does not put in it. District
   * borders are vague, postal towns follow none, and a town that was borrowed may be wrong.
   */
  mayHold(
    area: Reading,
    reading: Reading,
    spot: Spot,
    agrees: { town: boolean; postcode: boolean }
  ): boolean {
    const { index } = this;
    const { town, townIsOwn } = index.locality(spot.locality);
    const isLandmark =
      reading.row.kind === 'place' && spot.source === PROMINENCE.landmark;
    const nearby = index
      .spots(area.row)
      .filter((centre) => greatCircleKm(centre, spot) < NEARBY_DISTRICT_KM);
    if (agrees.town && nearby.length > 0) return true;
    const isPlausible =
      agrees.postcode ||
      nearby.some(
        (centre) =>
          isLandmark ||
          (townIsOwn && index.locality(centre.locality).town === town)
      );
    return isPlausible && !this.hasItsOwn(area, reading, spot);
  }

  /** Whether the area has another street or place of that name, and not just more of this street. */
  private hasItsOwn(area: Reading, { row }: Reading, spot: Spot): boolean {
    const { index } = this;
    const isInArea = ({ locality }: Spot): boolean =>
      this.find(index.locality(locality).local).some((match) =>
        covers(match, area)
      );
    const isWithin =
      (km: number) =>
      (other: Spot): boolean =>
        greatCircleKm(other, spot) < km;
    const namesakes = index.spots(row).filter(isInArea);
    if (namesakes.length === 0) return false;
    if (index.spots(row, spot.key).some(isInArea)) return true;
    if (countryOf(index.locality(spot.locality).country).postcodeIsDecisive)
      return !namesakes.some(isWithin(POSTAL_TOWN_KM));
    if (namesakes.some(isWithin(SAME_STREET_KM))) return false;
    const localities = namesakes.map(({ locality }) => locality);
    return !index
      .housesNearNumber(row, localities, parseInt(spot.key) || 0, 2)
      .some(isWithin(NEXT_HOUSES_KM));
  }

  /** Ahead of the street, a town's name may be part of a company's: "Towson Dental". */
  private isTownPosition({ start, end }: Match, reading: Reading): boolean {
    const { tokens } = this.query;
    const endsSegment =
      end === tokens.length ||
      tokens[end].gap === ',' ||
      tokens[end].kind !== 'letters' ||
      end === reading.start;
    const startsSegment =
      start === 0 ||
      tokens[start].gap === ',' ||
      tokens[start - 1].kind !== 'letters' ||
      hasRole(tokens[start - 1], 'townPrefix');
    return start >= reading.end
      ? startsSegment || start === reading.end || endsSegment
      : startsSegment && endsSegment;
  }

  /** "West Springfield" does not confirm Springfield, nor "Frankfurt (Oder)" Frankfurt am Main. */
  isPartOfLongerName({ start, end, cost }: Match, strays: number[]): boolean {
    const { tokens } = this.query;
    const hasCommas = tokens[tokens.length - 1].segment > 0;
    const joins = (at: number, gapAt: number): boolean =>
      strays.includes(at) &&
      tokens[gapAt].gap !== ',' &&
      tokens[at].kind !== 'glyph' &&
      (hasCommas ||
        tokens[gapAt].gap === '-' ||
        hasRole(
          tokens[at],
          'modifier',
          'direction',
          'particle',
          'trailingType'
        ));
    return (
      joins(start - 1, start) ||
      joins(end, end) ||
      (cost === COST.slight &&
        strays.includes(end) &&
        tokens[end].kind !== 'glyph')
    );
  }
}
