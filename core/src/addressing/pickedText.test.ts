import { expect, it } from 'vitest';
import { textAfterPick } from './pickedText';

const TOWN = 'Pikesville, MD 21208';
const CARLA = `12 Carla Road, ${TOWN}`;
const LINDEN = 'Lindenstraße 5, 10969 Berlin';

it.each([
  ['12 car', CARLA, CARLA],
  ['12 Carla Rd, pik', CARLA, CARLA],
  ['12 carla road 212', CARLA, CARLA],
  ['12 Calra Raod, Pikesvile', CARLA, CARLA],
  ['12 Calra Rd Apt B', CARLA, `12 Carla Road, Apt B, ${TOWN}`],
  ['12 Carla Rd Apt P', CARLA, `12 Carla Road, Apt P, ${TOWN}`],
  ['12 Carla Rd, Apt 12, Pikesville', CARLA, `12 Carla Road, Apt 12, ${TOWN}`],
  ['12 Carla Road #2', CARLA, `12 Carla Road, #2, ${TOWN}`],
  ['Flat 3, 12 Carlla Road', CARLA, `Flat 3, ${CARLA}`],
  ['Pat Doe, 12 Carla', CARLA, `Pat Doe, ${CARLA}`],
  ['3/12 Calra Road', CARLA, `3/${CARLA}`],
  ['14 Calra Road', CARLA, `14 Carla Road, ${TOWN}`],
  ['14 Calra Rd', `Carla Road, ${TOWN}`, `14 Carla Road, ${TOWN}`],
  [
    'Lindenstrase 5, 2. OG links',
    LINDEN,
    'Lindenstraße 5, 2. OG links, 10969 Berlin',
  ],
  ['Lindenstr. 5/3 Berlin', LINDEN, 'Lindenstraße 5/3, 10969 Berlin'],
])('%s, with %s picked', (typed, suggested, expected) => {
  expect(textAfterPick(typed, suggested)).toBe(expected);
});
