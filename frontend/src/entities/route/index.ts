export {
  changePlan,
  deleteRoute,
  editContext,
  finishDeletions,
  loadPlan,
  routesQuery,
  savePlans,
} from './api/planStore';
export { storeImportBatch } from './api/importBatches';
export { loadedQuery, markLoaded, markUnloaded } from './api/loadedStops';
export { readPlansAhead } from './api/readAhead';
export { loadRoadTable, writeRoadTable } from './api/roadTable';
export { findCompletedStops } from './api/stopSearch';
export { useFleet } from './model/useFleet';
export { useRoutes } from './model/useRoutes';
export { PlanGate } from './ui/PlanGate';
export { markForDeletion, mergeRoute, type Merged } from './api/mergeRoute';
export { readExtraNames } from './api/extraNames';
