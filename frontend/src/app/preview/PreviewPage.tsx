import type { ReactElement } from 'react';
import type { PreviewStates } from '@/shared/lib/previewState';
import { useAppNavigation } from '@/shared/navigation';
import { ListRow } from '@/shared/ui/ListRow';
import { Screen, ScreenScroll } from '@/shared/ui/Screen';

const fixtures = require.context('../../pages', true, /\.preview\.tsx$/);

/** Every state by `slice/name`. */
const STATES: PreviewStates = Object.fromEntries(
  fixtures
    .keys()
    .flatMap((path) =>
      Object.entries(fixtures<{ states: PreviewStates }>(path).states).map(
        ([name, draw]) => [`${path.split('/')[1]}/${name}`, draw]
      )
    )
);

/** Development only: draws any screen in any named state, without storage or the network. */
export function PreviewPage({ state = '' }: { state?: string }): ReactElement {
  const navigation = useAppNavigation();
  const State = STATES[state];
  if (State) return <State />;
  return (
    <Screen title="Screen states" onPressBack={navigation.goBack}>
      <ScreenScroll>
        {Object.keys(STATES).map((name) => (
          <ListRow
            key={name}
            title={name}
            testID="preview-state"
            onPress={() => navigation.push('Preview', { state: name })}
          />
        ))}
      </ScreenScroll>
    </Screen>
  );
}
