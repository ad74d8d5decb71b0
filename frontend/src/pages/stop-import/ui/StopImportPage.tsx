import { usePreventRemove } from '@react-navigation/native';
import { formatCount, type Plan } from '@route-optimizer/core/model';
import { openSettings } from 'expo-linking';
import { useRef, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { PlanGate } from '@/entities/route';
import { useSettings } from '@/entities/settings';
import { useAppNavigation, type ScreenParams } from '@/shared/navigation';
import { attempt } from '@/shared/ui/prompts';
import { toast } from '@/shared/ui/toast';
import { saveImport } from '../api/saveImport';
import type { ImportChoice, Imported } from '../model/selection';
import { useImportFlow } from '../model/useImportFlow';
import { ImportPreview } from './ImportPreview';
import { StopImportScreen } from './StopImportScreen';

export function StopImportPage({
  routeId,
}: ScreenParams['StopImport']): ReactElement {
  return (
    <PlanGate routeId={routeId}>
      {(plan) => <StopImport plan={plan} />}
    </PlanGate>
  );
}

function confirmation({ added, dropped, plans }: Imported): string {
  const further = plans
    .slice(1)
    .map(({ route, visits }) => `${visits.length} in "${route.name}"`);
  return [
    `${formatCount(added, 'stop')} added`,
    ...further,
    dropped > 0 && `${formatCount(dropped, 'row')} dropped`,
  ]
    .filter(Boolean)
    .join(', ');
}

function StopImport({ plan }: { plan: Plan }): ReactElement {
  const navigation = useAppNavigation();
  const { defaultServiceMin } = useSettings();
  const flow = useImportFlow();
  const isSaved = useRef(false);

  // The system's back gesture goes back one step, as the header's button does.
  usePreventRemove(flow.steps.length > 0, ({ data }) => {
    if (isSaved.current) navigation.dispatch(data.action);
    else void flow.back();
  });

  async function add(
    choice: Omit<ImportChoice, 'defaultServiceMin'>
  ): Promise<void> {
    if (isSaved.current) return;
    await attempt(async () => {
      toast(
        confirmation(
          await saveImport(plan.route.id, { ...choice, defaultServiceMin })
        )
      );
      isSaved.current = true;
      navigation.goBack();
    }, 'Could not add the stops');
  }

  return (
    <StopImportScreen
      flow={flow}
      renderPreview={(step) => (
        <ImportPreview
          plan={plan}
          step={step}
          unticked={flow.unticked}
          setUnticked={flow.setUnticked}
          onAdd={add}
        />
      )}
      onPressBack={() => navigation.goBack()}
      onPressSettings={
        Platform.OS === 'web'
          ? undefined
          : () => void attempt(openSettings, 'Could not open settings')
      }
    />
  );
}
