import { BERLIN, north } from '@route-optimizer/core/planningFixtures';
import type { ComponentProps, ReactElement } from 'react';
import type { PreviewStates } from '@/shared/lib/previewState';
import { PinEditorScreen } from './PinEditorScreen';

function ignore(): void {}

function screen(
  props: Partial<ComponentProps<typeof PinEditorScreen>>
): ReactElement {
  return (
    <PinEditorScreen
      address="1200 North Industrial Park Boulevard, Building C, Unit 14, Springfield, IL 62704"
      isLocated
      firstView={[BERLIN]}
      busy={false}
      onSave={ignore}
      onPressBack={ignore}
      {...props}
    />
  );
}

export const states: PreviewStates = {
  located: () => screen({}),
  corrected: () => screen({ onPressReset: ignore }),
  'not-found': () =>
    screen({ isLocated: false, firstView: [BERLIN, north(20)] }),
};
