import { usePreventRemove } from '@react-navigation/native';
import {
  findStop,
  type Plan,
  type Proof,
  type Stop,
} from '@route-optimizer/core/model';
import {
  currentStop,
  provesDelivery,
  type RunAction,
} from '@route-optimizer/core/running';
import {
  describeDistanceFromDoor,
  describeParcel,
  numberedName,
} from '@route-optimizer/core/wording';
import { useQuery } from '@tanstack/react-query';
import { openSettings } from 'expo-linking';
import { useEffect, useState, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { locateProof, draftQuery, type ProofDraft } from '@/entities/proof';
import { loadRoadTable, PlanGate } from '@/entities/route';
import { useSettings } from '@/entities/settings';
import {
  FailDialog,
  recordAction,
  useParcelChoice,
} from '@/features/advance-run';
import { useCameraAccess } from '@/shared/lib/useCameraAccess';
import { freshPosition, PRECISE_METRES, usePosition } from '@/shared/position';
import { useAppNavigation, type ScreenParams } from '@/shared/navigation';
import { Banner } from '@/shared/ui/Banner';
import { attempt, describeFailure } from '@/shared/ui/prompts';
import { Screen, ScreenScroll } from '@/shared/ui/Screen';
import { toast } from '@/shared/ui/toast';
import { useProofDraft } from '../model/useProofDraft';
import { CameraStep } from './CameraStep';
import { ProofCaptureScreen } from './ProofCaptureScreen';
import { SignatureStep } from './SignatureStep';

/** A later fix would be taken down the road. */
const POSITION_WAIT_MS = 15_000;
const NO_PROOF = {
  title: 'Add a photo, a signature or a comment',
  message: 'A name alone is not proof of delivery.',
};

export function ProofCapturePage({
  routeId,
  stopId,
}: ScreenParams['ProofCapture']): ReactElement {
  const navigation = useAppNavigation();
  const stored = useQuery({
    ...draftQuery(routeId, stopId),
    // The form holds its own changes.
    notifyOnChangeProps: ['status', 'error'],
  });
  const waiting = (
    <Screen
      title="Proof of delivery"
      onPressBack={() => navigation.popTo('RouteRun', { routeId })}
    >
      <ScreenScroll>
        {stored.isError && (
          <Banner
            title="Could not open the proof"
            message={describeFailure(stored.error)}
            action={{ label: 'Retry', onPress: () => void stored.refetch() }}
          />
        )}
      </ScreenScroll>
    </Screen>
  );
  return (
    <PlanGate routeId={routeId}>
      {(plan) => {
        const stop = findStop(plan, stopId);
        return stop && stored.data ? (
          <Capture plan={plan} stop={stop} stored={stored.data} />
        ) : stored.isPending ? (
          // For a frame or two, which a header would only lengthen.
          <View className="flex-1 bg-surface" />
        ) : (
          waiting
        );
      }}
    </PlanGate>
  );
}

function Capture({
  plan,
  stop,
  stored,
}: {
  plan: Plan;
  stop: Stop;
  stored: ProofDraft;
}): ReactElement {
  const routeId = plan.route.id;
  const navigation = useAppNavigation();
  const { units } = useSettings();
  const camera = useCameraAccess();
  const position = usePosition();
  const { draft, failure, change, flush, addPhoto, removePhoto } =
    useProofDraft(routeId, stop.id, stored);
  const { parcels, field } = useParcelChoice(
    plan,
    'This proof covers',
    'proof-parcel'
  );
  const [step, setStep] = useState<'form' | 'camera' | 'signature'>('form');
  const [isFailing, setFailing] = useState(false);
  const [triedEmpty, setTriedEmpty] = useState(false);
  // Read while the proof is being made, so that Save does not wait for it.
  useEffect(
    () => void loadRoadTable(routeId).catch(() => undefined),
    [routeId]
  );
  const showForm = (): void => setStep('form');
  usePreventRemove(step !== 'form', showForm);
  const leave = (): void => navigation.popTo('RouteRun', { routeId });

  // Leaves a screen that was restored after a kill in the moment of saving.
  const isSettled = currentStop(plan)?.id !== stop.id;
  useEffect(() => {
    if (isSettled) navigation.popTo('RouteRun', { routeId });
  }, [isSettled, navigation, routeId]);

  async function locateLater(proofs: Proof[]): Promise<void> {
    const fix = await freshPosition(POSITION_WAIT_MS, PRECISE_METRES);
    if (!fix) return;
    for (const proof of proofs) await locateProof(proof, fix);
    const far = describeDistanceFromDoor(fix, stop, units);
    if (far) toast(`That proof was taken ${far}`);
  }

  async function end(action: RunAction): Promise<void> {
    await flush();
    // The rules refuse the second of a double tap.
    const step = await recordAction(plan, action, position);
    if (!step) return;
    leave();
    if (!position && step.proofs.length > 0)
      void attempt(
        () => locateLater(step.proofs),
        'Could not save the position'
      );
  }

  async function save(): Promise<void> {
    if (!provesDelivery(draft)) setTriedEmpty(true);
    else if (parcels) await end({ kind: 'deliver', ...parcels });
  }

  function accept(signatureSvg: string): void {
    change({ signatureSvg });
    void attempt(flush).then(showForm);
  }

  async function openCamera(): Promise<void> {
    if (await camera.request()) setStep('camera');
  }

  if (step === 'camera')
    return <CameraStep onCapture={addPhoto} onClose={showForm} />;
  if (step === 'signature')
    return (
      <SignatureStep
        signed={draft}
        onChange={change}
        onAccept={accept}
        onClose={showForm}
      />
    );
  const unsaved = failure
    ? { title: 'Not saved yet', message: describeFailure(failure) }
    : null;
  return (
    <>
      <ProofCaptureScreen
        title={`Proof of ${stop.task}`}
        routeId={routeId}
        stop={{
          title: numberedName(plan, stop),
          detail: [stop.label && stop.address, describeParcel(stop, units)]
            .filter(Boolean)
            .join(' · '),
        }}
        parcels={field}
        distance={describeDistanceFromDoor(position, stop, units)}
        draft={draft}
        cameraRefused={camera.refused}
        problem={triedEmpty && !provesDelivery(draft) ? NO_PROOF : unsaved}
        onChange={change}
        onPressAddPhoto={() =>
          void attempt(openCamera, 'Could not open the camera')
        }
        onPressRemovePhoto={(name) =>
          void attempt(() => removePhoto(name), 'Could not remove the photo')
        }
        onPressSign={() => setStep('signature')}
        onPressSettings={
          Platform.OS === 'web'
            ? undefined
            : () => void attempt(openSettings, 'Could not open settings')
        }
        onPressSave={() => void attempt(save, 'The stop is not delivered yet')}
        onPressFail={() => setFailing(true)}
        onPressBack={() => void attempt(flush).then(leave)}
      />
      {isFailing && (
        <FailDialog
          plan={plan}
          hasEvidence={provesDelivery(draft)}
          ticked={parcels}
          onConfirm={(action) => void attempt(() => end(action))}
          onDismiss={() => setFailing(false)}
        />
      )}
    </>
  );
}
