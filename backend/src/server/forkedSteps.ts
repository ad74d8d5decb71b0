import { geocodingBuildStep } from '../geocoding';
import { roadsBuildStep } from '../roads';
import { tilesBuildStep } from '../tiles';

/** The steps that compute in JavaScript, and so get a process each. */
export const FORKED_STEPS = {
  addresses: geocodingBuildStep,
  roads: roadsBuildStep,
  tiles: tilesBuildStep,
};
