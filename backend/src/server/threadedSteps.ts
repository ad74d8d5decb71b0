import { geocodingBuildStep } from '../geocoding';
import { tilesBuildStep } from '../tiles';

/** The steps that compute in JavaScript, and so get a thread each. */
export const THREADED_STEPS = {
  addresses: geocodingBuildStep,
  tiles: tilesBuildStep,
};
