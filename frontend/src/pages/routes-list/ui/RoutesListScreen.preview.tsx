import { type TalliedRoute, tallyOf } from '@route-optimizer/core/history';
import type { RouteStatus } from '@route-optimizer/core/model';
import { shiftDate } from '@route-optimizer/core/time';
import { draftPlan } from '@route-optimizer/core/planningFixtures';
import type { PreviewStates } from '@/shared/lib/previewState';
import { RoutesListScreen } from './RoutesListScreen';

const OPEN: RouteStatus[] = ['active', 'optimized', 'draft'];
const NAMES = [
  'Harbour round',
  'Deliveries to the eastern districts, the airport hotels and the new exhibition centre',
];

function ignore(): void {}

const common = {
  units: 'km',
  isDemo: false,
  onPressNew: ignore,
  onPressRetry: ignore,
  onPressRoute: ignore,
  onPressDelete: ignore,
} as const;

function manyRoutes(): TalliedRoute[] {
  const plan = draftPlan();
  return Array.from({ length: 1000 }, (_, index) => {
    const status = OPEN[index] ?? 'completed';
    return {
      route: {
        ...plan.route,
        id: `route-${index}`,
        name: NAMES[index % NAMES.length],
        date: shiftDate(plan.route.date, -index),
      },
      tally: {
        ...tallyOf(plan),
        status,
        km: 84.2 + 1100 * (index % 2),
        visits: 200,
        ...(status === 'active' && { done: 74, delivered: 74 }),
        ...(status === 'completed' && {
          delivered: 193,
          failed: 4,
          skipped: 3,
        }),
      },
    };
  });
}

export const states: PreviewStates = {
  empty: () => <RoutesListScreen {...common} routes={[]} />,
  demo: () => <RoutesListScreen {...common} routes={[]} isDemo />,
  loading: () => <RoutesListScreen {...common} />,
  failed: () => (
    <RoutesListScreen {...common} failure="The database is locked." />
  ),
  full: () => <RoutesListScreen {...common} routes={manyRoutes()} />,
};
