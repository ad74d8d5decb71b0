import polyline from '@mapbox/polyline';
import { sum } from 'd3-array';
import type { LonLat } from '../../../common';
import type { Step } from '../../../generated';
import type { RoadPath } from '../../roadEngine';
import { metresIn, secondsIn, urbanIn } from '../costing/weight';
import { NONE, type Network } from '../format';
import { lonLatOf } from '../geometry';
import { streetOf } from '../topology';
import type { Route } from './findRoute';
import type { Kerbside } from './Kerbside';
import { listTurns, type Instruction } from './listTurns';
import type { RoadShapes } from './RoadShapes';

const DECIMALS = 6;

function stepAt(
  place: LonLat,
  instruction: Omit<Instruction, 'at'>,
  metres: number
): Step {
  const [lon, lat] = place.map((degrees) => Number(degrees.toFixed(DECIMALS)));
  return { ...instruction, metres: Math.round(metres), lat, lon };
}

/** A gap in the map is drawn straight. */
function beyondGap({ stop }: Kerbside): LonLat[] {
  return stop.island === NONE ? [] : [lonLatOf(stop)];
}

function listSteps(
  network: Network,
  route: Route,
  pieces: LonLat[][],
  line: LonLat[]
): Step[] {
  const { from, to, traversals } = route;
  const edges = traversals.map(({ edge }) => edge);
  const streetAt = ({ stop }: Kerbside): string =>
    stop.island === NONE ? streetOf(network, 2 * stop.segment) : '';
  const turns = listTurns(network, edges);
  const steps: Step[] = [];
  let metresLeft = metresIn(route.extent);
  [
    { at: 0, turn: 'depart' as const, street: streetAt(from) },
    ...turns,
  ].forEach(({ at, ...instruction }, index) => {
    const next = turns.at(index);
    const driven = sum(
      traversals.slice(at, next?.at),
      ({ edge, start, end }) =>
        (end - start) * network.segments.metres[edge >> 1]
    );
    const metres = next
      ? driven + (index === 0 ? metresIn(from.stretch.extent) : 0)
      : Math.max(0, metresLeft);
    metresLeft -= metres;
    steps.push(
      stepAt(index === 0 ? line[0] : pieces[at][0], instruction, metres)
    );
  });
  const end = line[line.length - 1];
  if (to.isWalked)
    steps.push(stepAt(end, { turn: 'walk', street: '' }, to.stop.metres));
  steps.push(
    stepAt(
      to.isWalked ? lonLatOf(to.stop) : end,
      { turn: 'arrive', street: streetAt(to) },
      0
    )
  );
  return steps;
}

export function describeRoute(
  network: Network,
  shapes: RoadShapes,
  route: Route
): RoadPath {
  const pieces = route.traversals.map(({ edge, start, end }) =>
    shapes.trace(edge, start, end)
  );
  const line = [
    ...beyondGap(route.from),
    ...pieces.flatMap((piece, at) => (at === 0 ? piece : piece.slice(1))),
    ...beyondGap(route.to),
  ];
  if (line.length === 1) line.push(line[0]);
  const seconds = secondsIn(route.cost);
  return {
    seconds,
    metres: metresIn(route.extent),
    urban: urbanIn(route.extent, seconds),
    line: polyline.fromGeoJSON(
      { type: 'LineString', coordinates: line },
      DECIMALS
    ),
    steps: listSteps(network, route, pieces, line),
  };
}
