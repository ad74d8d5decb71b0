import { isSamePoint } from '@route-optimizer/core/geo';

import { postcodeKey } from '../indexFormat';
import type { Span } from '../text/nameMatch';
import { nameOf } from '../text/names';
import type { Token } from '../text/tokens';
import { type Candidate, housesOn, type SearchContext } from './candidates';
import { MOST_POSTCODE_TOKENS } from './postcodeFit';
import type { Reading } from './readings';

const STREET_POSTCODE = /^(?=.*\d)\w{5,8}$/;

function streetPostcodesIn(tokens: Token[]): (Span & { code: string })[] {
  return tokens.flatMap((_, start) => {
    let code = '';
    return tokens
      .slice(start, start + MOST_POSTCODE_TOKENS)
      .flatMap(({ text }, at) => {
        code += text;
        return STREET_POSTCODE.test(code)
          ? { start, end: start + at + 1, code }
          : [];
      });
  });
}

/** The town may stand between the postcode and the number. */
function withTown(postcode: Span, towns: Span[]): Span {
  const town =
    towns.find(
      ({ start, end }) => start === postcode.end || end === postcode.start
    ) ?? postcode;
  return {
    start: Math.min(postcode.start, town.start),
    end: Math.max(postcode.end, town.end),
  };
}

/** "3511 AB 14" and "220, LA1 1AA": where a postcode is a street, it may stand in for the name. */
export function housesByPostcode(
  context: SearchContext,
  areas: Reading[]
): Candidate[] {
  const { index, query } = context;
  const houses = streetPostcodesIn(query.tokens).flatMap(({ code, ...span }) =>
    index.streetsWithPostcode(code).flatMap((row) => {
      const towns = index
        .spots(row)
        .flatMap(({ locality }) => index.locality(locality).local);
      return housesOn(context, {
        ...withTown(
          span,
          areas.filter((area) => towns.includes(area.row.text))
        ),
        cost: 0,
        unfinished: false,
        mistyped: false,
        row,
        name: nameOf(row.kind, row.text),
      }).filter(
        ({ spot }) => spot.postcodeIsOwn && postcodeKey(spot.postcode) === code
      );
    })
  );
  // Unknown words may be another street's name, and two streets may share the postcode.
  return houses.map((house) => ({
    ...house,
    fit: {
      ...house.fit,
      elsewhere:
        house.fit.elsewhere ||
        house.fit.strays > 0 ||
        houses.some(
          ({ reading, spot }) =>
            reading.row.id !== house.reading.row.id &&
            !isSamePoint(spot, house.spot)
        ),
    },
  }));
}
