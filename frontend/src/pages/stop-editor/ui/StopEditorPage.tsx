import { anchorOf } from '@route-optimizer/core/addressing';
import {
  canEditStop,
  defaultStopDetails,
  findStop,
  MAX_VISITS,
  type Plan,
  removeStop,
  statusOf,
  type Stop,
  stopName,
  validateStop,
} from '@route-optimizer/core/model';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useState, type ReactElement } from 'react';
import { changePlan, PlanGate } from '@/entities/route';
import { useSettings } from '@/entities/settings';
import { undoCorrection, useGeocodePending } from '@/features/geocode-stops';
import { useServerStatus } from '@/shared/api';
import { useFormExit } from '@/shared/lib/useFormExit';
import { useAppNavigation, type ScreenParams } from '@/shared/navigation';
import { Notice } from '@/shared/ui/Notice';
import { attempt, confirm } from '@/shared/ui/prompts';
import { Screen } from '@/shared/ui/Screen';
import { FULL_ROUTE, saveNewStop, saveStop } from '../api/saveStop';
import { formOfStop, hasChanges, stopOfForm } from '../model/stopForm';
import { InsertOffer } from './InsertOffer';
import { StopEditorScreen } from './StopEditorScreen';

interface EditorProps {
  plan: Plan;
  stop: Stop | null;
  justAdded?: Stop;
  /** Takes the place of going back. */
  onSaved?: () => void;
  /** Follows a save that asks for a fresh form. */
  onAddAnother?: () => void;
}

function Editor({
  plan,
  stop,
  justAdded,
  onSaved,
  onAddAnother,
}: EditorProps): ReactElement {
  const { id: routeId, date } = plan.route;
  const navigation = useAppNavigation();
  const { defaultServiceMin, units } = useSettings();
  const regionName = useServerStatus().data?.region.name;
  useGeocodePending(plan);
  const saved = stop ?? defaultStopDetails(defaultServiceMin);
  const [form, setForm] = useState(() => formOfStop(saved, units));
  const [showsErrors, setShowsErrors] = useState(false);
  const isChanged = hasChanges(form, saved);
  const { busy, finish } = useFormExit(isChanged);
  const errors = validateStop(stopOfForm(form));
  const isValid = Object.keys(errors).length === 0;

  function save(next?: () => void): void {
    if (!isValid) setShowsErrors(true);
    else if (stop) finish(() => saveStop(stop, form));
    else finish(() => saveNewStop(routeId, form), next);
  }

  // Saved first, since an address saved afterwards would lose the pin.
  async function movePin(pinned: Stop): Promise<void> {
    if (isChanged) {
      if (!isValid) return setShowsErrors(true);
      if (!(await attempt(() => saveStop(pinned, form)))) return;
      setForm({ ...form, picked: undefined });
    }
    navigation.navigate('PinEditor', { routeId, stopId: pinned.id });
  }

  async function remove(removed: Stop): Promise<void> {
    const agreed = await confirm({
      title: 'Remove this stop?',
      message: stopName(removed),
      confirmLabel: 'Remove',
    });
    if (agreed)
      finish(() =>
        changePlan(routeId, (current, context) =>
          removeStop(current, removed.id, context)
        )
      );
  }

  // On the road a stop is skipped instead, so that the record stays whole.
  const canRemove = stop && stop.kind !== 'start' && !plan.record;
  return (
    <StopEditorScreen
      stop={stop}
      justAdded={justAdded && stopName(justAdded)}
      form={form}
      errors={showsErrors ? errors : {}}
      routeDate={date}
      otherVisits={plan.visits.filter(({ id }) => id !== stop?.id)}
      near={anchorOf(plan)}
      regionName={regionName}
      busy={busy}
      onChange={(changes) => setForm((current) => ({ ...current, ...changes }))}
      onPressSave={() => save(onSaved)}
      onPressAddAnother={onAddAnother && (() => save(onAddAnother))}
      onPressBack={navigation.goBack}
      onPressMovePin={stop ? () => void movePin(stop) : undefined}
      onPressUndoCorrection={
        stop ? () => void attempt(() => undoCorrection(stop)) : undefined
      }
      onPressRemove={canRemove ? () => void remove(stop) : undefined}
    />
  );
}

function Refusal(words: { title: string; message: string }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Screen title="Stop" onPressBack={navigation.goBack}>
      <Notice
        {...words}
        kind="error"
        icon={MapPinOff}
        actions={[{ label: 'Back to the route', onPress: navigation.goBack }]}
        testID="stop-editor-refusal"
      />
    </Screen>
  );
}

function StopEditing({
  plan,
  stopId,
}: {
  plan: Plan;
  stopId?: string;
}): ReactElement {
  // The form's own save or removal must not change which screen this is.
  const [opened] = useState(plan);
  const [offersInsert, setOffersInsert] = useState(false);
  const [addedCount, setAddedCount] = useState(0);
  if (statusOf(opened) === 'completed')
    return (
      <Refusal
        title="This route is completed"
        message="Its stops are a record now, and cannot be changed."
      />
    );
  if (stopId && !canEditStop(plan, stopId))
    return (
      <Refusal
        title="This stop is finished"
        message="It is part of the record now, and cannot be changed."
      />
    );
  if (stopId) {
    const stop = findStop(plan, stopId) ?? findStop(opened, stopId);
    return stop ? (
      <Editor plan={plan} stop={stop} />
    ) : (
      <Refusal
        title="This stop is gone"
        message="It has been removed from the route."
      />
    );
  }
  if (opened.visits.length >= MAX_VISITS)
    return <Refusal title="This route is full" message={FULL_ROUTE} />;
  const added =
    offersInsert && plan.visits.find(({ id }) => !findStop(opened, id));
  if (added) return <InsertOffer plan={plan} stop={added} />;
  const hasRoomForTwo = opened.visits.length + addedCount + 1 < MAX_VISITS;
  return (
    <Editor
      key={addedCount}
      justAdded={addedCount > 0 ? plan.visits.at(-1) : undefined}
      plan={plan}
      stop={null}
      onAddAnother={
        statusOf(opened) === 'draft' && hasRoomForTwo
          ? () => setAddedCount(addedCount + 1)
          : undefined
      }
      onSaved={
        statusOf(opened) === 'optimized'
          ? () => setOffersInsert(true)
          : undefined
      }
    />
  );
}

export function StopEditorPage({
  routeId,
  stopId,
}: ScreenParams['StopEditor']): ReactElement {
  return (
    <PlanGate routeId={routeId}>
      {(plan) => <StopEditing plan={plan} stopId={stopId} />}
    </PlanGate>
  );
}
