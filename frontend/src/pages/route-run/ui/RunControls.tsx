import Navigation from 'lucide-react-native/icons/navigation';
import PackageCheck from 'lucide-react-native/icons/package-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ActionBar } from '@/shared/ui/ActionBar';
import { Button } from '@/shared/ui/Button';
import type { RunView } from '../model/runView';

export interface RunControlActions {
  onPressNavigate: () => void;
  onPressArrived: () => void;
  onPressDeliver: () => void;
  onPressFail: () => void;
  onPressSkip: () => void;
  onPressReloaded: () => void;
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
  const navigate = (
    <Button
      variant="dark"
      icon={Navigation}
      label="Navigate"
      onPress={actions.onPressNavigate}
      className="flex-1"
      testID="route-run-navigate"
    />
  );
  if (phase.kind === 'reloading')
    return (
      <ActionBar>
        <View className="flex-row gap-2">
          {navigate}
          <Button
            icon={PackageCheck}
            label="Reloaded"
            onPress={actions.onPressReloaded}
            className="w-[49%]"
            testID="route-run-reloaded"
          />
        </View>
      </ActionBar>
    );
  if (phase.kind !== 'driving') {
    const isOver = phase.kind === 'completed';
    return (
      <ActionBar>
        {isOver && destination && (
          <Button
            variant="dark"
            icon={Navigation}
            label={destination.action}
            onPress={actions.onPressNavigate}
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
  const collects = phase.door.every(({ stop }) => stop.task === 'collection');
  const hasArrived = phase.door[0].status === 'arrived';

  return (
    <ActionBar>
      <View className="flex-row gap-2">
        <Button
          variant="outline"
          label="Skip"
          disabled={hasArrived}
          onPress={actions.onPressSkip}
          className="grow basis-auto"
          testID="route-run-skip"
        />
        <Button
          variant="danger"
          label="Fail"
          onPress={actions.onPressFail}
          className="grow basis-auto"
          testID="route-run-fail"
        />
        <Button
          variant="outline"
          label="Arrived"
          disabled={hasArrived}
          onPress={actions.onPressArrived}
          className="w-[49%] shrink"
          testID="route-run-arrived"
        />
      </View>
      <View className="flex-row gap-2">
        {navigate}
        <Button
          icon={PackageCheck}
          label={collects ? 'Collect' : 'Deliver'}
          onPress={actions.onPressDeliver}
          className="w-[49%]"
          testID="route-run-deliver"
        />
      </View>
    </ActionBar>
  );
}
