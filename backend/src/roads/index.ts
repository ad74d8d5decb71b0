export { roadsBuildStep } from './buildRoads';
export { openRoads, type Roads, type RoadsOptions } from './openRoads';
export { valhallaConfig } from './valhalla/config';
