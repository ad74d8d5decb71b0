import { locatedAt, type StopLocation } from '@route-optimizer/core/model';
import { draftPlan, north } from '@route-optimizer/core/planningFixtures';
import type { ReactElement } from 'react';
import { troubleOf } from '@/features/geocode-stops';
import type { PreviewStates } from '@/shared/lib/previewState';
import { Screen } from '@/shared/ui/Screen';
import { RetypeForm } from './RetypeForm';
import { StopReview } from './StopReview';

const ADDRESS = '1200 North Industrial Park Boulevard, Building C, Unit 14';
const SUGGESTIONS = ['Springfield', 'Chatham', 'Rochester'].map(
  (town, index) => ({
    ...north(index),
    address: `1200 North Industrial Park Boulevard, ${town}`,
    exact: true,
  })
);

function ignore(): void {}

function screen(location: StopLocation): ReactElement {
  const [visit] = draftPlan({ visits: [{ address: ADDRESS }] }).visits;
  const stop = { ...visit, location };
  return (
    <Screen title="3 to check" onPressBack={ignore}>
      <StopReview
        stop={stop}
        heading="Stop 4 · Wholesale bakery · A-20417"
        trouble={troubleOf(stop, 'Illinois', 'km')}
        onPick={ignore}
        onPressRetype={ignore}
        onPressPin={ignore}
        onPressVehicle={ignore}
        onPressRemove={ignore}
        onPressLookUpAll={
          stop.location.status === 'failed' ? ignore : undefined
        }
      />
    </Screen>
  );
}

export const states: PreviewStates = {
  ambiguous: () => screen({ status: 'ambiguous', suggestions: SUGGESTIONS }),
  'not-found': () => screen({ status: 'failed' }),
  'cut-off': () =>
    screen({ ...locatedAt(north(1)), roadProblem: { reason: 'cut_off' } }),
  retyping: () => (
    <Screen title="Stop 4" onPressBack={ignore}>
      <RetypeForm
        address=""
        near={null}
        onSubmit={ignore}
        onPressCancel={ignore}
      />
    </Screen>
  ),
};
