export { roadsBuildStep } from './buildRoads';
export { openRoads, type Roads, type RoadsOptions } from './openRoads';
export { valhallaConfig } from './valhalla/config';
export { FULL_CAPABILITIES, MAX_MATRIX_SIDE } from './capabilities';
export { cellOf, emptyTable } from './roadEngine';
export { encodeTable } from './tables';
