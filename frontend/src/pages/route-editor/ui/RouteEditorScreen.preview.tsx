import {
  between,
  BUILT_IN_VEHICLES,
  MAX_VISITS,
  type NewStop,
  type Plan,
  setStart,
} from '@route-optimizer/core/model';
import { draftPlan, NOW } from '@route-optimizer/core/planningFixtures';
import type { ReactElement } from 'react';
import type { PreviewStates } from '@/shared/lib/previewState';
import { useRouteForm } from '../model/useRouteForm';
import { RouteEditorScreen } from './RouteEditorScreen';

const LONG_ADDRESS =
  'Rue du Faubourg Saint-Antoine, Bâtiment C, troisième étage, 75011 Paris';
const KINDS: Partial<NewStop>[] = [
  { label: 'Boulangerie et Pâtisserie des Quatre Saisons', priority: 'high' },
  { hours: between('09:00', '11:30'), tags: ['fragile', 'chilled'] },
  { location: { status: 'failed' } },
  { label: 'Clinic', location: { status: 'ambiguous', suggestions: [] } },
  { address: '4 Mill Lane', externalId: 'A-1042', placement: 'last' },
];

function ignore(): void {}

function Editor({ plan }: { plan: Plan }): ReactElement {
  return (
    <RouteEditorScreen
      plan={plan}
      form={useRouteForm(plan)}
      vehicles={Object.values(BUILT_IN_VEHICLES)}
      onMove={async () => false}
      onPressStop={ignore}
      onPressAdd={ignore}
      onPressImport={ignore}
      onPressOptimize={ignore}
      onPressKeepOrder={ignore}
      onPressShare={ignore}
      onPressResult={ignore}
      onPressDelete={ignore}
      onPressBack={ignore}
    />
  );
}

export const states: PreviewStates = {
  empty: () => (
    <Editor plan={setStart(draftPlan(), { address: '' }, { now: NOW })} />
  ),
  'round-trip': () => (
    <Editor plan={draftPlan({ returnToStart: true, visits: [{}, {}, {}] })} />
  ),
  full: () => (
    <Editor
      plan={draftPlan({
        name: 'Deliveries to the eastern districts and the airport hotels',
        visits: Array.from({ length: MAX_VISITS }, (_, index) => ({
          address: `${index + 1} ${LONG_ADDRESS}`,
          serviceMin: 5,
          ...KINDS[index % KINDS.length],
        })),
      })}
    />
  ),
};
