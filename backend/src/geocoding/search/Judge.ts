import { greatCircleKm } from '@route-optimizer/core/geo';

import { type Locality, postcodeKey, type Spot } from '../indexFormat';
import { remembered } from '../remembered';
import { type Country, countryOf } from '../text/countries';
import type { TypedNumber } from '../text/houseNumbers';
import { findName, type Match, type Query } from '../text/nameMatch';
import { COST, nameOf } from '../text/names';
import { hasRole } from '../text/tokens';
import type { Gazetteer } from './gazetteer';
import { postcodeFit, typedPostcodes } from './postcodeFit';
import type { Reading } from './readings';
import { takeStateAndCountry } from './stateAndCountry';
import { strayPositions, straysCastDoubt } from './strayWords';
import { Tally } from './Tally';

/** How the rest of a query agrees with a spot. */
export interface Verdict {
  /** The query names another town, state or country, or has words that may. */
  elsewhere: boolean;
  otherPostcode: boolean;
  /** How many of the town and the postcode were typed and agree. */
  agreements: number;
  strays: number;
  /** Numbers that are not the house's, the postcode or part of a name. */
  strayNumbers: number;
}

const NEARBY_DISTRICT_KM = 2.5;

function longestFirst(a: Match, b: Match): number {
  return b.end - b.start - (a.end - a.start) || a.cost - b.cost;
}

/** Weighs one query against spots. */
export class Judge {
  private readonly areaMatches = remembered(5000, (text: string) =>
    findName(this.query, nameOf('area', text))
  );

  /** `areas` are the towns and districts of the region that the query names. */
  constructor(
    private readonly index: Gazetteer,
    private readonly query: Query,
    private readonly areas: Reading[]
  ) {}

  verdict(
    reading: Reading,
    number: TypedNumber | null,
    spot: Spot,
    alsoExplained: Pick<Match, 'start' | 'end'>[] = []
  ): Verdict {
    const { tokens } = this.query;
    const locality = this.index.locality(spot.locality);
    const country = countryOf(locality.country);
    const tally = new Tally(tokens.length);
    for (const span of [reading, ...(number ? [number] : []), ...alsoExplained])
      tally.take(span);

    const postcode = this.takePostcode(tally, spot, locality, country);
    const towns = this.townsIn(locality.local, tally);
    const confirmed = towns.length > 0 || postcode === 'same';
    // A province may share its name with its capital, and then the capital is meant.
    const namesOtherTown = (): boolean =>
      this.areas.some(
        (area) =>
          area.cost < COST.typo &&
          tally.isFree(area) &&
          this.isTownPosition(area, reading)
      );
    const elsewhereFirst = !confirmed && namesOtherTown();
    for (const match of locality.wider
      .flatMap(this.areaMatches)
      .sort(longestFirst))
      tally.take(match);
    const abroad = takeStateAndCountry(
      tokens,
      tally,
      spot,
      locality,
      country,
      reading
    );
    const farDistrict = this.takeDistricts(
      tally,
      spot,
      reading,
      towns.length > 0
    );

    const strays = strayPositions({ tokens, free: tally.free });
    const townConfirmed = towns.some(
      (town) => postcode === 'same' || !this.isPartOfLongerName(town, strays)
    );
    // A British or Dutch postcode is a few houses, so it settles the matter alone.
    const pinpointed =
      postcode === 'same' &&
      spot.postcodeIsOwn === 1 &&
      /[a-z]/i.test(spot.postcode) &&
      /^(GB|NL|CA|IE)$/.test(country.code);
    const noTownMapped = postcode === 'same' && locality.local.length === 0;
    const leftovers = {
      tokens,
      free: tally.free,
      reading,
      number,
      country,
      townConfirmed: townConfirmed || pinpointed || noTownMapped,
    };
    return {
      elsewhere:
        elsewhereFirst ||
        abroad ||
        farDistrict ||
        straysCastDoubt(leftovers, strays, postcode === 'same'),
      otherPostcode:
        postcode === 'other' ||
        (postcode === 'possible' &&
          !townConfirmed &&
          !spot.postcode &&
          locality.local.length === 0),
      agreements: Number(townConfirmed) + Number(postcode === 'same'),
      strays: strays.length,
      strayNumbers: tokens.filter(
        (token, at) => tally.free[at] && token.kind === 'number'
      ).length,
    };
  }

  /** Whether the query has the spot's town or postcode anywhere: a quick sieve ahead of `verdict`. */
  mentions(spot: Spot): boolean {
    return (
      (spot.postcode !== '' &&
        this.query.tokens.some(({ runs }) =>
          runs.some(
            ({ text }) =>
              text.length > 3 && postcodeKey(spot.postcode).startsWith(text)
          )
        )) ||
      this.index
        .locality(spot.locality)
        .local.some((name) => this.areaMatches(name).length > 0)
    );
  }

  /** A match is passed over where the same words are, or are part of, another town's exact name. */
  private townsIn(names: string[], tally: Tally): Match[] {
    const matches = names.flatMap(this.areaMatches).sort(longestFirst);
    const isOutdone = (match: Match): boolean =>
      this.areas.some(
        (area) =>
          area.start <= match.start &&
          area.end >= match.end &&
          area.cost < COST.typo &&
          !area.unfinished &&
          tally.isFree(area) &&
          (area.end - area.start > match.end - match.start ||
            match.cost >= COST.typo) &&
          !matches.some(
            (other) =>
              other !== match &&
              other.start >= area.start &&
              other.end <= area.end &&
              (other.end <= match.start || other.start >= match.end)
          )
      );
    return matches.filter((match) => !isOutdone(match) && tally.take(match));
  }

  private takePostcode(
    tally: Tally,
    spot: Spot,
    locality: Locality,
    country: Country
  ): 'same' | 'possible' | 'other' | 'none' {
    const { tokens, open } = this.query;
    const mapped = postcodeKey(spot.postcode);
    const last = tokens.length - 1;
    if (
      open &&
      tokens[last].kind === 'number' &&
      mapped.startsWith(tokens[last].text) &&
      tally.take({ start: last, end: last + 1 })
    )
      return 'same';
    const typed = typedPostcodes(tokens, tally.free, country, mapped);
    // "3511 AB" is not "3511 CD", though "3511" alone would do.
    const whole = typed.filter(
      (a) =>
        !typed.some(
          (b) =>
            b !== a && b.start <= a.start && b.end >= a.end && a.code !== mapped
        )
    );
    const fits = whole.map((span) =>
      postcodeFit(this.index, span.code, spot, locality, country)
    );
    const fit = (['same', 'other', 'possible'] as const).find((kind) =>
      fits.includes(kind)
    );
    if (fit) tally.take(whole[fits.indexOf(fit)]);
    return fit ?? 'none';
  }

  /** District borders are vague, so one close by is no contradiction once the town agrees. */
  private takeDistricts(
    tally: Tally,
    spot: Spot,
    reading: Reading,
    townAgrees: boolean
  ): boolean {
    const named = this.areas
      .filter(
        (area) =>
          area.cost < COST.typo &&
          tally.isFree(area) &&
          this.isTownPosition(area, reading)
      )
      .sort(longestFirst);
    for (const area of named)
      if (
        townAgrees &&
        this.index
          .spots(area.row)
          .some((centre) => greatCircleKm(centre, spot) < NEARBY_DISTRICT_KM)
      )
        tally.take(area);
    return named.some((area) => tally.isFree(area));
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
  private isPartOfLongerName(
    { start, end, cost }: Match,
    strays: number[]
  ): boolean {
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
