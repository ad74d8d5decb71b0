import Navigation from 'lucide-react-native/icons/navigation';
import PackageCheck from 'lucide-react-native/icons/package-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ActionBar } from '@/shared/ui/ActionBar';
import { Button } from '@/shared/ui/Button';
import type { RunView } from '../model/runView';

export interface RunControlActions {
  onPressNavigate: (stopId: string) => void;
  onPressArrived: (stopId: string) => void;
  onPressDeliver: (stopId: string) => void;
  onPressFail: (stopId: string) => void;
  onPressSkip: (stopId: string) => void;
  onPressNavigateToEnd: () => void;
  onPressFinish: () => void;
  onPressDone: () => void;
}

interface RunControlsProps {
  view: RunView;
  actions: RunControlActions;
}

/** The buttons keep their places from stop to stop, for a thumb that does not look. */
export function RunControls({
  view: { phase, destination },
  actions,
}: RunControlsProps): ReactElement {
  if (phase.kind !== 'driving') {
    const isOver = phase.kind === 'completed';
    return (
      <ActionBar>
        {isOver && destination && (
          <Button
            variant="dark"
            icon={Navigation}
            label={destination.action}
            onPress={actions.onPressNavigateToEnd}
            testID="route-run-navigate-end"
          />
        )}
        <Button
          label={isOver ? 'Done' : 'Complete the route'}
          onPress={isOver ? actions.onPressDone : actions.onPressFinish}
          testID="route-run-done"
        />
      </ActionBar>
    );
  }
  const { id, status } = phase.stop;
  const hasArrived = status === 'arrived';

  return (
    <ActionBar>
      <View className="flex-row gap-2">
        <Button
          variant="outline"
          label="Skip"
          disabled={hasArrived}
          onPress={() => actions.onPressSkip(id)}
          className="grow basis-auto"
          testID="route-run-skip"
        />
        <Button
          variant="danger"
          label="Fail"
          onPress={() => actions.onPressFail(id)}
          className="grow basis-auto"
          testID="route-run-fail"
        />
        <Button
          variant="outline"
          label="Arrived"
          disabled={hasArrived}
          onPress={() => actions.onPressArrived(id)}
          className="w-[49%] shrink"
          testID="route-run-arrived"
        />
      </View>
      <View className="flex-row gap-2">
        <Button
          variant="dark"
          icon={Navigation}
          label="Navigate"
          onPress={() => actions.onPressNavigate(id)}
          className="flex-1"
          testID="route-run-navigate"
        />
        <Button
          icon={PackageCheck}
          label="Deliver"
          onPress={() => actions.onPressDeliver(id)}
          className="w-[49%]"
          testID="route-run-deliver"
        />
      </View>
    </ActionBar>
  );
}
