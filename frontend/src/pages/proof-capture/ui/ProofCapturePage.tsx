import { usePreventRemove } from '@react-navigation/native';
import type { Point } from '@route-optimizer/core/geo';
import {
  attemptsAt,
  findStop,
  numberOf,
  type Plan,
  type Proof,
  stateOf,
  type Stop,
  stopName,
} from '@route-optimizer/core/model';
import { isOpen, provesDelivery } from '@route-optimizer/core/running';
import { useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { openSettings } from 'expo-linking';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { locateProof, draftQuery, type ProofDraft } from '@/entities/proof';
import { loadRoadTable, PlanGate } from '@/entities/route';
import { useVehicle } from '@/entities/vehicle';
import { recordAction } from '@/features/advance-run';
import { freshPosition } from '@/shared/lib/freshPosition';
import { useCameraAccess } from '@/shared/lib/useCameraAccess';
import { useAppNavigation, type ScreenParams } from '@/shared/navigation';
import { Banner } from '@/shared/ui/Banner';
import { attempt, describeFailure } from '@/shared/ui/prompts';
import { Screen, ScreenScroll } from '@/shared/ui/Screen';

import { useProofDraft } from '../model/useProofDraft';
import { CameraStep } from './CameraStep';
import { ProofCaptureScreen } from './ProofCaptureScreen';
import { SignatureStep } from './SignatureStep';

/** A later fix would be taken down the road. */
const POSITION_WAIT_MS = 30_000;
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
  const vehicle = useVehicle(plan.route.vehicleProfileId);
  const camera = useCameraAccess();
  const { draft, failure, change, settled, addPhoto, removePhoto } =
    useProofDraft(routeId, stop.id, stored);
  const [step, setStep] = useState<'form' | 'camera' | 'signature'>('form');
  const [triedEmpty, setTriedEmpty] = useState(false);
  // Read while the proof is being made, so that Save does not wait for it.
  useEffect(
    () => void loadRoadTable(routeId).catch(() => undefined),
    [routeId]
  );
  const showForm = (): void => setStep('form');
  usePreventRemove(step !== 'form', showForm);

  const position = useRef<Point | null>(null);
  useEffect(
    () =>
      void freshPosition(POSITION_WAIT_MS).then(
        (fix) => (position.current = fix)
      ),
    []
  );

  // Leaves a screen that was restored after a kill in the moment of saving.
  const isSettled = !isOpen(stateOf(plan, stop.id));
  useEffect(() => {
    if (isSettled) navigation.popTo('RouteRun', { routeId });
  }, [isSettled, navigation, routeId]);

  async function save(): Promise<void> {
    if (!provesDelivery(draft)) return setTriedEmpty(true);
    const proof: Proof = {
      id: randomUUID(),
      stopId: stop.id,
      attempt:
        attemptsAt(plan, stop.id).filter((made) => !isOpen(made)).length + 1,
      photoUris: draft.photoUris,
      signatureSvg: draft.signatureSvg,
      recipientName: draft.recipientName.trim(),
      comment: draft.comment.trim(),
      capturedAt: new Date().toISOString(),
      position: position.current,
    };
    const roads = {
      vehicle,
      table: await loadRoadTable(routeId),
    };
    // The rules refuse the second of a double tap.
    if (
      !(await recordAction(
        routeId,
        { kind: 'deliver', stopId: stop.id },
        roads,
        { proof, draft }
      ))
    )
      return;
    navigation.popTo('RouteRun', { routeId });
    if (proof.position === null)
      void attempt(() => locateLater(proof), 'Could not save the position');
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
        onClose={() => void settled().then(showForm)}
      />
    );
  const unsaved = failure
    ? { title: 'Not saved yet', message: describeFailure(failure) }
    : null;
  return (
    <ProofCaptureScreen
      routeId={routeId}
      stop={{
        title: `${numberOf(plan, stop.id)} · ${stopName(stop)}`,
        detail: [stop.label && stop.address, stop.externalId]
          .filter(Boolean)
          .join(' · '),
      }}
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
      onPressBack={() => navigation.popTo('RouteRun', { routeId })}
    />
  );
}

async function locateLater(proof: Proof): Promise<void> {
  const fix = await freshPosition(POSITION_WAIT_MS);
  if (fix) await locateProof(proof, fix);
}
