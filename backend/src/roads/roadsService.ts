import { setMaxListeners } from 'node:events';
import { ApiError } from '../common';
import type {
  LegsRequest,
  Matrix,
  MatrixRequest,
  RoutedLeg,
  Traffic,
  Vehicle,
} from '../generated';
import type { WeatherService } from '../weather';
import { answerLegs } from './answerLegs';
import { answerMatrix, type MatrixParts } from './answerMatrix';
import type { Job, RoadReport } from './roadEngine';
import { isFlat } from './traffic/typicalTraffic';
import { resolveVehicle } from './vehicles';

/** A fleet of 30 planning at once, each with a few calls under way. */
const MAX_OPEN_REQUESTS = 128;

export interface RoadsParts extends MatrixParts {
  /** Empty without a fresh feed. */
  reportsAt: (departMs: number) => readonly RoadReport[];
  weather: WeatherService;
}

type Call<Request, Answer> = (
  request: Request,
  signal: AbortSignal,
  client?: string
) => Promise<Answer>;

export interface RoadsService {
  matrix: Call<MatrixRequest, Matrix>;
  legs: Call<LegsRequest, RoutedLeg[]>;
  traffic: (departMs: number) => Traffic;
}

export function createRoadsService(parts: RoadsParts): RoadsService {
  const { profile, reportsAt, weather } = parts;
  let openRequests = 0;

  function admitted<Request extends { vehicle: Vehicle }, Answer>(
    answer: (
      request: Request,
      jobAt: (departMs: number) => Job
    ) => Promise<Answer>
  ): Call<Request, Answer> {
    return async (request, signal, client = '') => {
      const vehicle = resolveVehicle(request.vehicle);
      if (openRequests >= MAX_OPEN_REQUESTS)
        throw new ApiError('busy', 'The server is busy with other routes.', {
          retryAfterSeconds: 2,
        });
      // Every waiting part of a request listens for its caller leaving.
      setMaxListeners(0, signal);
      const askedMs = Date.now();
      openRequests++;
      try {
        return await answer(request, (departMs) => ({
          vehicle,
          client,
          signal,
          askedMs,
          reports: reportsAt(departMs),
          departMs,
        }));
      } finally {
        openRequests--;
      }
    };
  }

  function traffic(departMs: number): Traffic {
    if (reportsAt(departMs).length > 0) return 'live';
    return isFlat(profile) ? 'none' : 'typical';
  }

  return {
    matrix: admitted(async (request, jobAt) => {
      const departMs = Date.parse(request.departAt);
      const [matrix, outlook] = await Promise.all([
        answerMatrix(request, jobAt(departMs), parts),
        weather(request.coordinates, departMs),
      ]);
      return { ...matrix, ...outlook, traffic: traffic(departMs) };
    }),
    legs: admitted(({ legs }, jobAt) => answerLegs(legs, jobAt, parts)),
    traffic,
  };
}
