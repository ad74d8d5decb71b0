export { dailyTotals, dayDriven, type Totals, totalsOf } from './analytics';
export { completedRoutes, findTags, tagsInUse } from './filter';
export {
  type Habits,
  habitsOf,
  ROUTES_REMEMBERED,
  withLearnedPace,
} from './habits';
export { type TalliedRoute, tallyOf } from './tally';
