import { greatCircleKm } from '@route-optimizer/core/geo';

import type { Point } from '../../generated';
import type { Spot } from '../indexFormat';
import { type Country, countryOf } from '../text/countries';
import {
  fallbackKeys,
  numberKey,
  type TypedNumber,
} from '../text/houseNumbers';
import { findName, type Query } from '../text/nameMatch';
import { COST, nameOf } from '../text/names';
import { tokenize } from '../text/tokens';
import type { Gazetteer } from './gazetteer';
import type { Judge, Verdict } from './Judge';
import { houseNumberAmong, numbersBeside, type Reading } from './readings';

export interface Candidate {
  reading: Reading;
  spot: Spot;
  verdict: Verdict;
  /** `near` is a house with another number than the typed one. */
  level: 'house' | 'place' | 'near' | 'street' | 'area';
  /** The house number that the query gives for this street. */
  number: TypedNumber | null;
}

export interface Inquiry {
  index: Gazetteer;
  query: Query;
  judge: Judge;
  near: Point | undefined;
}

const NEAR_NUMBERS = 2;
const MOST_STREETS = 8;

/** A country has thousands of High Streets. Those in a town that was typed are kept, and the nearest. */
function likeliest({ judge, near }: Inquiry, spots: Spot[]): Spot[] {
  if (spots.length <= MOST_STREETS) return spots;
  const mentioned = spots.filter((spot) => judge.mentions(spot));
  if (mentioned.length > 0) return mentioned;
  return spots
    .map((spot) => ({ spot, km: near ? greatCircleKm(near, spot) : 0 }))
    .sort((a, b) => a.km - b.km)
    .slice(0, MOST_STREETS)
    .map(({ spot }) => spot);
}

function countryAt({ index }: Inquiry, spot: Spot): Country {
  return countryOf(index.locality(spot.locality).country);
}

/** "12/3" may be flat 3 of house 12, and "12-14" two houses, unless the map has it whole. */
function fallbackHouses(
  inquiry: Inquiry,
  reading: Reading,
  number: TypedNumber,
  whole: Spot[]
): Spot[] {
  const { index } = inquiry;
  const streets = likeliest(inquiry, index.spots(reading.row));
  const countries = new Set(streets.map((spot) => countryAt(inquiry, spot)));
  const town = (spot: Spot): string => index.locality(spot.locality).town;
  return [...countries].flatMap((country) =>
    fallbackKeys(number, country).flatMap((keys) => {
      const [houses, ...others] = keys.map((key) =>
        index.spots(reading.row, key)
      );
      return houses.filter(
        (house) =>
          countryAt(inquiry, house) === country &&
          !whole.some((spot) => town(spot) === town(house)) &&
          others.every((spots) =>
            spots.some((spot) => town(spot) === town(house))
          )
      );
    })
  );
}

export function housesOn(inquiry: Inquiry, reading: Reading): Candidate[] {
  const { index, query, judge } = inquiry;
  const numbers = numbersBeside(query.tokens, reading);
  return numbers.flatMap((number) => {
    const whole = index.spots(reading.row, numberKey(number.parts));
    const spots =
      number.parts.length > 1
        ? [...whole, ...fallbackHouses(inquiry, reading, number, whole)]
        : whole;
    return spots
      .filter(
        (spot) =>
          houseNumberAmong(
            numbers,
            query.tokens,
            reading,
            countryAt(inquiry, spot)
          ) === number
      )
      .map((spot): Candidate => ({
        reading,
        spot,
        number,
        level: 'house',
        verdict: judge.verdict(reading, number, spot),
      }));
  });
}

export function streetsOf(inquiry: Inquiry, reading: Reading): Candidate[] {
  const { index, query, judge } = inquiry;
  const numbers = numbersBeside(query.tokens, reading);
  return likeliest(inquiry, index.spots(reading.row)).map((spot) => {
    const typed = houseNumberAmong(
      numbers,
      query.tokens,
      reading,
      countryAt(inquiry, spot)
    );
    const isPostcode =
      typed !== null &&
      typed.start >= reading.end &&
      typed.parts[0].text === spot.postcode;
    const number = isPostcode ? null : typed;
    return {
      reading,
      spot,
      number,
      level: 'street',
      verdict: judge.verdict(reading, number, spot),
    };
  });
}

/** The houses closest in number to one that the street does not have. */
export function neighboursIn(
  { index }: Inquiry,
  street: Candidate,
  localities: number[]
): Candidate[] {
  if (!street.number) return [];
  return index
    .housesNearNumber(
      street.reading.row,
      localities,
      Number(street.number.parts[0].text),
      NEAR_NUMBERS
    )
    .map((spot) => ({ ...street, spot, level: 'near' }));
}

/** A named place may come with its own street and number, but with no other. */
export function placesOf(inquiry: Inquiry, reading: Reading): Candidate[] {
  const { index, query, judge } = inquiry;
  const { tokens } = query;
  const spots = index.spots(reading.row);
  // Only a search that may accept a place has to see every branch of a chain.
  return (
    query.open || reading.cost >= COST.loose ? likeliest(inquiry, spots) : spots
  ).map((spot) => {
    const streets = spot.street
      ? findName(query, nameOf('street', spot.street))
      : [];
    const street = streets.find(
      ({ start, end }) => start >= reading.end || end <= reading.start
    );
    const ownKey = spot.number && numberKey(tokenize(spot.number));
    const numbers = street
      ? numbersBeside(tokens, street).filter(
          (number) => numberKey(number.parts) === ownKey
        )
      : [];
    const explained = street ? [street, ...numbers] : [];
    const verdict = judge.verdict(reading, null, spot, explained);
    // In "1200 Park Plaza" the number is a house's, however much it looks like a postcode.
    const followsNumber =
      tokens[reading.start - 1]?.kind === 'number' &&
      tokens[reading.start].gap !== ',';
    return {
      reading,
      spot,
      number: null,
      level: 'place',
      verdict: {
        ...verdict,
        elsewhere:
          verdict.elsewhere || verdict.strayNumbers > 0 || followsNumber,
      },
    };
  });
}

export function areasOf(
  { index, judge }: Inquiry,
  reading: Reading
): Candidate[] {
  return index.spots(reading.row).map((spot) => ({
    reading,
    spot,
    number: null,
    level: 'area',
    verdict: judge.verdict(reading, null, spot),
  }));
}
