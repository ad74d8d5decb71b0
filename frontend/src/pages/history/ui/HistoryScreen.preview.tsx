import {
  tagsInUse,
  type TalliedRoute,
  tallyOf,
} from '@route-optimizer/core/history';
import { shiftDate } from '@route-optimizer/core/time';
import {
  draftPlan,
  optimized,
  testContext,
} from '@route-optimizer/core/planningFixtures';
import { driven, parcelRound } from '@route-optimizer/core/runningFixtures';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import type { PreviewStates } from '@/shared/lib/previewState';
import { Skeleton } from '@/shared/ui/Skeleton';
import { historyViewOf, type HistoryChoice } from '../model/historyView';
import { EmptyHistoryScreen, HistoryScreen } from './HistoryScreen';

const TODAY = '2027-03-02';
const DAYS_AGO = [0, 1, 4, 5, 6, 7, 11, 12, 14, 19];

function ignore(): void {}

async function roundOf(daysAgo: number): Promise<TalliedRoute> {
  const sketch = {
    ...parcelRound(4 + (daysAgo % 7)),
    name: 'Parcels',
    date: shiftDate(TODAY, -daysAgo),
  };
  const plan = driven(
    await optimized(draftPlan(sketch, testContext(`day-${daysAgo}`)))
  );
  return { route: plan.route, tally: tallyOf(plan) };
}

function Sample({ first }: { first: HistoryChoice }): ReactElement {
  const [choice, setChoice] = useState(first);
  const { data: routes } = useQuery({
    queryKey: ['preview-history'],
    queryFn: () => Promise.all(DAYS_AGO.map(roundOf)),
  });
  if (!routes) return <Skeleton />;
  return (
    <HistoryScreen
      completed={routes}
      view={historyViewOf(routes, choice, TODAY, 'km')}
      filters={{
        choice,
        tags: tagsInUse(routes),
        today: TODAY,
        onChoose: setChoice,
      }}
      units="km"
      exportButton={null}
      onPressRoute={ignore}
    />
  );
}

export const states: PreviewStates = {
  empty: () => <EmptyHistoryScreen onPressRoutes={ignore} />,
  month: () => <Sample first={{ period: { kind: 'month' }, tag: null }} />,
  'no-match': () => (
    <Sample
      first={{
        period: { kind: 'dates', from: '2026-01-01', to: '2026-01-31' },
        tag: 'fragile',
      }}
    />
  ),
};
