export { gatherRoadLines } from './api/roadLines';
export {
  onSetback,
  useOptimizerState,
  type OptimizerState,
} from './model/optimizerState';
export { useOptimizer, type Optimizer } from './model/useOptimizer';
export { useRoadPrefetch } from './model/useRoadPrefetch';
export { useRouteLines } from './model/useRouteLines';
export { OptimizeStatus, OptimizeStatusView } from './ui/OptimizeStatus';
export { moveToRoute } from './model/moveToRoute';
export { describeSetback } from './model/setbackNotice';
export { ShareOffer } from './ui/ShareOffer';
