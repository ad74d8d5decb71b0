export { dailyTotals, dayDriven, type Totals, totalsOf } from './analytics';
export { completedRoutes, findTags, tagsInUse } from './filter';
export { type TalliedRoute, tallyOf } from './tally';
