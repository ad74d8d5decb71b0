import type {
  RoadProblem,
  Stop,
  StopLocation,
  Units,
} from '@route-optimizer/core/model';
import { describeRoadProblem } from '@route-optimizer/core/wording';

/** What is wrong with a stop, and the way out. */
export interface Trouble {
  title: string;
  message: string;
  /** Another vehicle, or allowing tolls, may settle it. */
  vehicleMatters: boolean;
}

const ROAD_TROUBLES: Record<
  RoadProblem['reason'],
  (region: string, cause: string) => Trouble
> = {
  off_map: (region) => ({
    title: `Outside ${region}`,
    message:
      'This server has no roads there. Correct the address, or connect to a server that covers it.',
    vehicleMatters: false,
  }),
  far_from_road: () => ({
    title: 'Far from any road',
    message: 'Move the pin to where the vehicle can stop.',
    vehicleMatters: false,
  }),
  no_road: () => ({
    title: 'No road leads here',
    message:
      'There may be a sea between it and the other stops. Move the pin, or plan it in a route of its own.',
    vehicleMatters: false,
  }),
  cut_off: (_, cause) => ({
    title: 'No road for this vehicle',
    message: `${cause}. Move the pin to the nearest open road, or check the vehicle’s limits.`,
    vehicleMatters: true,
  }),
  toll_only: () => ({
    title: 'Only reached by a toll road',
    message: 'Allow tolls for this vehicle, or move the pin.',
    vehicleMatters: true,
  }),
};

/** Says so when a stop is somewhere other than its text, read to the letter, would put it. */
export function locationNote(location: StopLocation): string | null {
  if (location.status !== 'ok') return null;
  const { isCorrected, readAs } = location;
  if (isCorrected) return readAs ? `Corrected to ${readAs}` : 'Corrected pin';
  return readAs ? `Read as ${readAs}` : null;
}

/** Null while the stop is being looked up. `regionName` is unknown until the server has answered. */
export function troubleOf(
  { location }: Pick<Stop, 'location'>,
  regionName: string | undefined,
  units: Units
): Trouble | null {
  const region = regionName ?? "the server's region";
  if (location.status === 'pending') return null;
  if (location.status === 'ok')
    return location.roadProblem
      ? ROAD_TROUBLES[location.roadProblem.reason](
          region,
          describeRoadProblem(location.roadProblem, units)
        )
      : null;
  if (location.status === 'failed')
    return {
      title: `Not found in ${region}`,
      message:
        'It is misspelt, not on the map yet, or outside the region that this server covers.',
      vehicleMatters: false,
    };
  return location.suggestions.filter(({ exact }) => exact).length > 1
    ? {
        title: 'Several places match',
        message: 'Pick the one that you mean.',
        vehicleMatters: false,
      }
    : {
        title: `No exact match in ${region}`,
        message:
          'Pick one if it is right. If not, the address may be outside the region that this server covers.',
        vehicleMatters: false,
      };
}
