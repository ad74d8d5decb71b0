import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Signpost from 'lucide-react-native/icons/signpost';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { FigureGrid } from '@/entities/proof';
import { Button } from '@/shared/ui/Button';
import type { RunView } from '../model/runView';
import { ContactButtons } from './ContactButtons';
import { CurrentStopCard } from './CurrentStopCard';
import { ReloadCard } from './ReloadCard';

export interface RunTopActions {
  onPressStop: (stopId: string) => void;
  onPressTurns: () => void;
  onPressScan: () => void;
  onPressLoading: () => void;
  onPressAddStop: () => void;
  onPressReoptimize: () => void;
  onPressPutBack: () => void;
  onPressFinish: () => void;
  onPressReport: () => void;
}

interface RunTopProps {
  view: RunView;
  isLocating: boolean;
  actions: RunTopActions;
}

function Tool(props: ComponentProps<typeof Button>): ReactElement {
  return <Button compact variant="outline" className="grow" {...props} />;
}

/** The step that is due, and what can be done about it and the rest. */
export function RunTop({
  view,
  isLocating,
  actions,
}: RunTopProps): ReactElement {
  const { phase } = view;
  const turns = view.hasDriveAhead && (
    <Tool
      icon={Signpost}
      label="Turns"
      onPress={actions.onPressTurns}
      testID="route-run-turns"
    />
  );
  if (phase.kind === 'completed')
    return (
      <>
        <FigureGrid figures={phase.figures} />
        <View className="flex-row flex-wrap gap-2">
          <Tool
            label="See the report and proofs"
            onPress={actions.onPressReport}
            testID="route-run-report"
          />
          {turns}
        </View>
      </>
    );
  const contact =
    phase.kind === 'driving' && phase.door.find(({ stop }) => stop.phone);
  return (
    <>
      {phase.kind === 'reloading' && <ReloadCard reload={phase} />}
      {phase.kind === 'driving' && (
        <CurrentStopCard door={phase.door} onPress={actions.onPressStop} />
      )}
      <View className="flex-row flex-wrap gap-2">
        {contact && <ContactButtons row={contact} />}
        {turns}
        {phase.kind === 'driving' && view.hasParcels && (
          <Tool
            icon={ScanBarcode}
            label="Scan"
            onPress={actions.onPressScan}
            testID="route-run-scan"
          />
        )}
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Tool
          label="Add stop"
          onPress={actions.onPressAddStop}
          testID="route-run-add-stop"
        />
        {view.upcoming.length > 0 && (
          <Tool
            label="Re-optimize the rest"
            busy={isLocating}
            onPress={actions.onPressReoptimize}
            testID="route-run-reoptimize"
          />
        )}
        {phase.kind !== 'emptied' && (
          <Tool
            variant="danger"
            label="Finish early"
            onPress={actions.onPressFinish}
            testID="route-run-finish"
          />
        )}
        {view.hasParcels && view.isLoading && (
          <Tool
            label="Loading list"
            onPress={actions.onPressLoading}
            testID="route-run-loading"
          />
        )}
        {view.canPutBack && (
          <Tool
            label="Put the route back"
            onPress={actions.onPressPutBack}
            testID="route-run-put-back"
          />
        )}
      </View>
    </>
  );
}
