import type { Locality, Spot } from '../indexFormat';
import { remembered } from '../remembered';
import { countriesNamed, type Country } from '../text/countries';
import { hasRole, isNumeric, signatureOf, type Token } from '../text/tokens';
import type { Reading } from './readings';
import type { TokenCoverage } from './TokenCoverage';

const signature = remembered(5000, signatureOf);

/** Gives whether the query names a state or a country that the spot is not in. */
export function takeStateAndCountry(
  tokens: Token[],
  coverage: TokenCoverage,
  spot: Spot,
  locality: Locality,
  country: Country,
  reading: Reading
): boolean {
  const mappedNames = [...locality.wider, ...locality.local].map(signature);
  const ownStates = (): Country['states'] =>
    country.states.filter(
      (state) =>
        state.names.some((name) => mappedNames.includes(name)) ||
        (spot.postcode !== '' && state.postcodes?.test(spot.postcode))
    );
  let abroad = false;
  for (let start = 0; start < tokens.length; start += 1)
    for (let end = start + tokens[start].runs.length; end > start; end -= 1) {
      if (isNumeric(tokens[start]) || !coverage.isFree({ start, end }))
        continue;
      const { key } = tokens[start].runs[end - start - 1];
      const state = country.states.find(({ names }) => names.includes(key));
      const countries = countriesNamed(key);
      if (!state && countries.length === 0) continue;
      const isOwn =
        countries.includes(country.code) ||
        (country.code === '' && key.length > 3) ||
        (state !== undefined &&
          (ownStates().includes(state) || ownStates().length === 0));
      // "In", "or" and "Georgia" are also plain words, so only their place makes them a state.
      const standsAsOne =
        start >= reading.end &&
        (!coverage.free[end] || tokens[end].gap === ',') &&
        (tokens[start].gap === ',' || !coverage.free[start - 1]) &&
        key.length > 1 &&
        !(
          hasRole(tokens[start], 'unit') &&
          end < tokens.length &&
          tokens[end].gap !== ','
        );
      const isCode = key.length <= 3 && !state && !/^(usa|uk)$/.test(key);
      // Ahead of the right state, it was a town's name: "Jamaica, NY", "Washington, DC".
      if (state && ownStates().includes(state)) abroad = false;
      if (isOwn) coverage.take({ start, end });
      else if (standsAsOne && !isCode) abroad = true;
    }
  return abroad;
}
