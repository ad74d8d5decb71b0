export { ApiError } from './ApiError';
export type { BuildInput, BuildStep } from './buildStep';
export type { Logger } from './logger';
export {
  UNITS_PER_DEGREE,
  type LonLat,
  type OsmNode,
  type OsmRelation,
  type OsmTags,
  type OsmWay,
} from './osm/elements';
export { decodeBlock } from './osm/decodeBlock';
export { NodeStore } from './osm/NodeStore';
export { readBlobs } from './osm/readBlobs';
export { readExtract, scanExtract } from './osm/readExtract';
export { writeExtract, type Extract } from './osm/writeExtract';
export { SetupError } from './SetupError';
export {
  isSqliteError,
  openDatabase,
  type Database,
  type Statement,
} from './sqlite';
export { startWorker, startWorkerProcess } from './startWorker';
