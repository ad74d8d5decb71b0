export { dailyTotals, dayDriven, totalsOf } from './analytics';
export type { DayTotals, Totals } from './analytics';
export { csvHeader, csvRows } from './csv';
export { completedRoutes, findTags, tagsInUse } from './filter';
export type { HistoryFilter } from './filter';
export { tallyOf } from './tally';
export type { RouteTally, TalliedRoute } from './tally';
export { type Figure, figuresOf, routeFiguresOf } from './figures';
