import {
  between,
  defaultStopDetails,
  validateStop,
} from '@route-optimizer/core/model';
import type { ComponentProps, ReactElement } from 'react';
import type { PreviewStates } from '@/shared/lib/previewState';
import { formOfStop, stopOfForm } from '../model/stopForm';
import { StopEditorScreen } from './StopEditorScreen';

const EMPTY = formOfStop(defaultStopDetails(5), 'km');
const FAULTY = {
  ...EMPTY,
  hours: between('10:00', '09:30'),
  serviceMin: '300',
};
const ADDRESS = '1200 North Industrial Park Boulevard, Building C, Unit 14';

function ignore(): void {}

function screen(
  props: Partial<ComponentProps<typeof StopEditorScreen>>
): ReactElement {
  return (
    <StopEditorScreen
      stop={null}
      form={EMPTY}
      errors={{}}
      routeDate="2027-03-02"
      otherVisits={[]}
      near={null}
      busy={false}
      onChange={ignore}
      onPressSave={ignore}
      onPressBack={ignore}
      {...props}
    />
  );
}

export const states: PreviewStates = {
  empty: () => screen({}),
  faulty: () =>
    screen({ form: FAULTY, errors: validateStop(stopOfForm(FAULTY)) }),
  'not-found': () =>
    screen({
      stop: {
        kind: 'visit',
        address: ADDRESS,
        location: { status: 'failed' },
      },
      form: {
        ...EMPTY,
        address: ADDRESS,
        label: 'Wholesale bakery, goods entrance',
        externalId: 'A-20417',
        hours: between('22:00', '02:00', 1),
        task: 'collection',
        shipment: 'S-7',
        priority: 'high',
        tags: ['chilled', 'tail lift', 'signature of the manager on duty'],
        note: 'Ring at the second gate.',
      },
      onPressMovePin: ignore,
      onPressRemove: ignore,
    }),
};
