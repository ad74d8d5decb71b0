import { greatCircleKm } from '@route-optimizer/core/geo';

import type { Point } from '../../generated';
import type { Spot } from '../indexFormat';
import { type Country, countryOf } from '../text/countries';
import {
  fallbacksOf,
  isFlatNumber,
  numberBefore,
  numberKey,
  type TypedNumber,
} from '../text/houseNumbers';
import { findName, type Query } from '../text/nameMatch';
import { COST, nameOf } from '../text/names';
import { tokenize } from '../text/tokens';
import type { Gazetteer } from './gazetteer';
import type { ComponentMatcher, ComponentFit } from './ComponentMatcher';
import { houseNumberAmong, numbersBeside, type Reading } from './readings';

export interface Candidate {
  reading: Reading;
  spot: Spot;
  fit: ComponentFit;
  /** `near` is a house with another number than the typed one. */
  level: 'house' | 'crossing' | 'place' | 'near' | 'street' | 'area';
  /** The house number that the query gives for this street. */
  number: TypedNumber | null;
}

export interface SearchContext {
  index: Gazetteer;
  query: Query;
  matcher: ComponentMatcher;
  near: Point | undefined;
}

const NEAR_NUMBERS = 2;
const MOST_STREETS = 8;
/** The houses of "10-14" are one site. */
const RANGE_KM = 0.1;

/** A country has thousands of High Streets. Those in a town that was typed are kept, and the nearest. */
function likeliest({ matcher, near }: SearchContext, spots: Spot[]): Spot[] {
  if (spots.length <= MOST_STREETS) return spots;
  const mentioned = spots.filter((spot) => matcher.mentions(spot));
  if (mentioned.length > 0) return mentioned;
  return spots
    .map((spot) => ({ spot, km: near ? greatCircleKm(near, spot) : 0 }))
    .sort((a, b) => a.km - b.km)
    .slice(0, MOST_STREETS)
    .map(({ spot }) => spot);
}

function countryAt({ index }: SearchContext, spot: Spot): Country {
  return countryOf(index.locality(spot.locality).country);
}

interface House {
  spot: Spot;
  isDoubtful: boolean;
}

/** "12/3" may be flat 3 of house 12, and "12-14" two houses, unless the town has it whole. */
function housesNumbered(
  context: SearchContext,
  { row }: Reading,
  number: TypedNumber
): House[] {
  const { index } = context;
  const houses = index
    .spots(row, numberKey(number.parts))
    .map((spot) => ({ spot, isDoubtful: false }));
  if (number.parts.length === 1) return houses;
  const streets = likeliest(context, index.spots(row));
  const town = (spot: Spot): string => index.locality(spot.locality).town;
  for (const country of new Set(
    streets.map((spot) => countryAt(context, spot))
  ))
    for (const { key, rangeEnd, rival } of fallbacksOf(number, country)) {
      const settled = new Set(houses.map(({ spot }) => town(spot)));
      for (const spot of index.spots(row, key)) {
        if (countryAt(context, spot) !== country || settled.has(town(spot)))
          continue;
        const [ends, rivals] = [rangeEnd, rival].map((other) =>
          other
            ? index
                .spots(row, other)
                .filter((house) => town(house) === town(spot))
            : []
        );
        const isDoubtful = rangeEnd
          ? !ends.some((end) => greatCircleKm(end, spot) < RANGE_KM)
          : rivals.length > 0;
        for (const house of isDoubtful ? [spot, ...ends, ...rivals] : [spot])
          houses.push({ spot: house, isDoubtful });
      }
    }
  return houses;
}

export function housesOn(
  context: SearchContext,
  reading: Reading
): Candidate[] {
  const { query, matcher } = context;
  const numbers = numbersBeside(query.tokens, reading);
  return numbers.flatMap((number) =>
    housesNumbered(context, reading, number)
      .filter(
        ({ spot }) =>
          houseNumberAmong(
            numbers,
            query.tokens,
            reading,
            countryAt(context, spot)
          ) === number
      )
      .map(({ spot, isDoubtful }): Candidate => {
        const fit = matcher.fitOf(reading, number, spot);
        fit.otherNumber ||= isDoubtful;
        return { reading, spot, number, level: 'house', fit };
      })
  );
}

/** "45 16" and "11,115" may be one number that a space or a thousands sign has split. */
export function rejoinedHouses(
  { index, query: { tokens }, matcher }: SearchContext,
  reading: Reading
): Candidate[] {
  return [reading.start - 2, reading.end].flatMap((start) => {
    const parts = [tokens[start], tokens[start + 1]];
    const isFraction = tokens[start + 2]?.gap === '/' || parts[1]?.gap === '/';
    if (isFraction || !parts.every((part) => part?.kind === 'number'))
      return [];
    const number = { start, end: start + 2, parts };
    return index
      .spots(reading.row, parts[0].text + parts[1].text)
      .map((spot) => ({
        reading,
        spot,
        number,
        level: 'house',
        fit: { ...matcher.fitOf(reading, number, spot), otherNumber: true },
      }));
  });
}

export function streetsOf(
  context: SearchContext,
  reading: Reading
): Candidate[] {
  const { index, query, matcher } = context;
  const numbers = numbersBeside(query.tokens, reading);
  return likeliest(context, index.spots(reading.row)).map((spot) => {
    const typed = houseNumberAmong(
      numbers,
      query.tokens,
      reading,
      countryAt(context, spot)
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
      fit: matcher.fitOf(reading, number, spot),
    };
  });
}

/** The houses closest in number to one that the street does not have. */
export function neighboursIn(
  { index }: SearchContext,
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
export function placesOf(
  context: SearchContext,
  reading: Reading
): Candidate[] {
  const { index, query, matcher } = context;
  const { tokens } = query;
  const spots = index.spots(reading.row);
  // Only a search that may accept a place has to see every branch of a chain.
  return (
    query.open || reading.cost >= COST.loose ? likeliest(context, spots) : spots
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
    const fit = matcher.fitOf(reading, null, spot, explained);
    const ahead = numberBefore(tokens, reading.start);
    // In "1200 Park Plaza" the number is a house's, however much it looks like a postcode.
    const followsNumber =
      ahead !== null &&
      tokens[reading.start].gap !== ',' &&
      !isFlatNumber(tokens, ahead);
    // But in "4 Wren Court, Plover Street" it is a flat of a block that has only a name.
    const isFlat = followsNumber && street !== undefined && !spot.number;
    fit.elsewhere ||= isFlat
      ? fit.strayNumbers.some((at) => at !== ahead.start)
      : followsNumber || fit.strayNumbers.length > 0;
    return { reading, spot, number: null, level: 'place', fit };
  });
}

export function areasOf(
  { index, matcher }: SearchContext,
  reading: Reading
): Candidate[] {
  return index.spots(reading.row).map((spot) => ({
    reading,
    spot,
    number: null,
    level: 'area',
    fit: matcher.fitOf(reading, null, spot),
  }));
}
