import {
  between,
  BUILT_IN_VEHICLES,
  type VehicleProfile,
} from '@route-optimizer/core/model';
import { METRIC } from '@route-optimizer/core/wording';
import {
  BERLIN,
  draftPlan,
  fakePorts,
  north,
  optimized,
  type PlanSketch,
} from '@route-optimizer/core/planningFixtures';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import {
  OptimizeStatusView,
  type OptimizerState,
} from '@/features/optimize-route';
import type { PreviewStates } from '@/shared/lib/previewState';
import { Button } from '@/shared/ui/Button';
import { Skeleton } from '@/shared/ui/Skeleton';
import type { MoveBarProps } from './MoveBar';
import { OptimizedRouteScreen } from './OptimizedRouteScreen';

interface SampleProps {
  sketch: PlanSketch;
  vehicle?: VehicleProfile;
  lastMove?: MoveBarProps;
  work?: 'idle' | 'working' | 'failed';
}

const NO_LINES: string[] = [];

function ignore(): void {}

function Sample({
  sketch,
  vehicle = BUILT_IN_VEHICLES.car,
  lastMove,
  work = 'idle',
}: SampleProps): ReactElement {
  const { data: plan } = useQuery({
    queryKey: ['preview-route', sketch, vehicle],
    queryFn: async () =>
      (await optimized(draftPlan(sketch), fakePorts(), { vehicle })).plan,
  });
  if (!plan) return <Skeleton />;
  const state: OptimizerState = {
    kind: work,
    cancel: ignore,
    setback: { kind: 'no-connection', cause: 'The server did not answer.' },
    request: { kind: 'optimize' },
    basis: plan,
  };
  return (
    <OptimizedRouteScreen
      plan={plan}
      vehicle={vehicle}
      formats={METRIC}
      lines={NO_LINES}
      lastMove={lastMove ?? null}
      onMove={() => false}
      onPressOffer={ignore}
      onPressEditStop={ignore}
      onPressBack={ignore}
    >
      <OptimizeStatusView plan={plan} state={state} optimizer={{ run: ignore }}>
        <Button label="Start route" onPress={ignore} />
      </OptimizeStatusView>
    </OptimizedRouteScreen>
  );
}

const SHORT: PlanSketch = { visits: [north(15), north(5), north(10)] };

const FULL: PlanSketch = {
  name: 'Tuesday’s parcels for the northern and eastern districts',
  returnToStart: true,
  visits: Array.from({ length: 200 }, (_, index) => ({
    label: `Wholesale Flowers and Garden Supplies, loading bay ${index + 1}`,
    lat: BERLIN.lat + (Math.sin(index) * index) / 4000,
    lon: BERLIN.lon + (Math.cos(index) * index) / 2500,
    serviceMin: 1,
  })),
};

const LATE: PlanSketch = {
  visits: [
    { ...north(45), hours: between(null, '08:30'), priority: 'high' },
    { ...north(50), hours: between('11:00', null) },
  ],
};

const HAUL: PlanSketch = {
  visits: [north(400), { ...north(900), hours: between('08:00', '17:00') }],
};

export const states: PreviewStates = {
  short: () => <Sample sketch={SHORT} />,
  full: () => <Sample sketch={FULL} />,
  late: () => <Sample sketch={LATE} />,
  'several-days': () => (
    <Sample
      sketch={HAUL}
      vehicle={{ ...BUILT_IN_VEHICLES.truck, hours: { kind: 'eu' } }}
    />
  ),
  moved: () => (
    <Sample
      sketch={SHORT}
      lastMove={{
        title: 'Stop 3 is now stop 1',
        message: '+2.4 km · +6 min driving',
        onPressUndo: ignore,
        onDismiss: ignore,
      }}
    />
  ),
  working: () => <Sample sketch={SHORT} work="working" />,
  offline: () => <Sample sketch={SHORT} work="failed" />,
};
