import { postcodeKey, type Spot } from '../indexFormat';
import { countryOf } from '../text/countries';
import type { TypedNumber } from '../text/houseNumbers';
import { covers, type Query, type Span } from '../text/nameMatch';
import type { Gazetteer } from './gazetteer';
import { takePostcode } from './postcodeFit';
import type { Reading } from './readings';
import { takeStateAndCountry } from './stateAndCountry';
import { hasStrayLetter, mayBeHouseNumber, strayNumbers } from './strayNumbers';
import { strayPositions, straysCastDoubt } from './strayWords';
import { TokenCoverage } from './TokenCoverage';
import { TownMatcher } from './TownMatcher';

/** How the rest of a query agrees with a spot. */
export interface ComponentFit {
  /** The query names another town, state or country, or has words that may. */
  elsewhere: boolean;
  /** The query has another town than the one that the map could only guess. */
  otherThanGuessedTown: boolean;
  otherPostcode: boolean;
  /** Another number in the query may be the house's. */
  otherNumber: boolean;
  /** How many of the town and the postcode were typed and agree. */
  agreements: number;
  strays: number;
  /** The positions of numbers that are not the house's, a flat's, the postcode or part of a name. */
  strayNumbers: number[];
  mistypedTown: string | undefined;
}

/** Compares the components of one query (town, postcode, state, flat) with those of spots. */
export class ComponentMatcher {
  private readonly towns: TownMatcher;

  /** `areas` are the towns and districts of the region that the query names. */
  constructor(
    private readonly index: Gazetteer,
    private readonly query: Query,
    areas: Reading[]
  ) {
    this.towns = new TownMatcher(index, query, areas);
  }

  fitOf(
    reading: Reading,
    number: TypedNumber | null,
    spot: Spot,
    alsoExplained: Span[] = []
  ): ComponentFit {
    const { index, query, towns } = this;
    const { tokens } = query;
    const locality = index.locality(spot.locality);
    const country = countryOf(locality.country);
    const coverage = new TokenCoverage(tokens.length);
    const { free } = coverage;
    for (const span of [reading, ...(number ? [number] : []), ...alsoExplained])
      coverage.take(span);

    const postcode = takePostcode(
      index,
      query,
      coverage,
      spot,
      locality,
      country
    );
    const ownTowns = towns.take(locality.local, coverage);
    const agrees = { town: ownTowns.length > 0, postcode: postcode === 'same' };
    const wider = towns.find(locality.wider);
    // A province may share its name with its capital, and then the capital is meant.
    const namesCapital =
      !agrees.town &&
      !agrees.postcode &&
      towns.unexplained(coverage, reading).some((area) => {
        const province = wider.find((match) => covers(match, area));
        return province !== undefined && covers(area, province);
      });
    for (const match of wider) coverage.take(match);
    const abroad = takeStateAndCountry(
      tokens,
      coverage,
      spot,
      locality,
      country,
      reading
    );
    const otherAreas = towns.unexplained(coverage, reading);
    for (const area of otherAreas)
      if (coverage.isFree(area) && towns.mayHold(area, reading, spot, agrees))
        coverage.take(area);

    const strays = strayPositions({ tokens, free });
    const numbers = strayNumbers(tokens, free);
    const townConfirmed = ownTowns.some(
      (town) => agrees.postcode || !towns.isPartOfLongerName(town, strays)
    );
    const leftovers = {
      tokens,
      free,
      reading,
      number,
      country,
      areaConfirmed: townConfirmed || agrees.postcode,
      isCrossing: !number && spot.key !== '',
      isOnOwnStreet:
        reading.row.kind === 'place' &&
        (alsoExplained.length > 0 ||
          (agrees.postcode && country.hasStreetPostcodes)),
    };
    const isHouse = (key: string): boolean =>
      key !== spot.key &&
      index
        .spots(reading.row, key)
        .some((other) => index.locality(other.locality).town === locality.town);
    return {
      elsewhere:
        namesCapital ||
        abroad ||
        otherAreas.some((area) => coverage.isFree(area)) ||
        straysCastDoubt(leftovers, strays),
      otherThanGuessedTown:
        !locality.townIsOwn &&
        !agrees.town &&
        !abroad &&
        (otherAreas.length > 0 || strays.some((at) => at >= reading.end)) &&
        !straysCastDoubt({ ...leftovers, areaConfirmed: true }, strays),
      otherPostcode:
        postcode === 'other' ||
        (postcode === 'possible' &&
          !townConfirmed &&
          (spot.postcodeIsOwn === 1 ||
            (!spot.postcode && locality.local.length === 0))),
      otherNumber:
        hasStrayLetter(leftovers, isHouse) ||
        numbers.some((at) => mayBeHouseNumber(leftovers, at, isHouse)),
      agreements: Number(townConfirmed) + Number(agrees.postcode),
      strays: strays.length,
      strayNumbers: numbers,
      mistypedTown: ownTowns.find(({ mistyped }) => mistyped)?.text,
    };
  }

  /** Whether the query has the spot's town or postcode anywhere: a quick sieve ahead of `fitOf`. */
  mentions(spot: Spot): boolean {
    return (
      (spot.postcode !== '' &&
        this.query.tokens.some(({ runs }) =>
          runs.some(
            ({ text }) =>
              text.length > 3 && postcodeKey(spot.postcode).startsWith(text)
          )
        )) ||
      this.towns.find(this.index.locality(spot.locality).local).length > 0
    );
  }
}
