import type { Point } from '@route-optimizer/core/geo';
import type {
  EditContext,
  Failure,
  Plan,
  Proof,
} from '@route-optimizer/core/model';
import {
  advance,
  attemptsEnded,
  currentStop,
  doNext,
  provesDelivery,
  putBack,
  type RunAction,
  undo,
  undoStepOf,
  unloadingList,
} from '@route-optimizer/core/running';
import type { RoadData } from '@route-optimizer/core/schedule';
import {
  commitProofs,
  type ProofDrafts,
  reopenProofs,
  selectDrafts,
  showDrafts,
} from '@/entities/proof';
import {
  changePlan,
  editContext,
  loadRoadTable,
  markUnloaded,
  savePlans,
} from '@/entities/route';
import { getVehicle } from '@/entities/vehicle';
import { userDatabase } from '@/shared/storage';
import { showUndo, writeUndo, type UndoRecord } from '../api/undoRecord';

async function roadsOf({ route }: Plan): Promise<RoadData> {
  return {
    vehicle: getVehicle(route.vehicleProfileId),
    table: await loadRoadTable(route.id),
  };
}

/** Whatever was gathered at a door stays with the attempts that end there, delivered or not. */
function evidenceOf(
  { before, action }: UndoRecord,
  after: Plan,
  stored: ProofDrafts,
  position: Point | null,
  { now, newId }: EditContext
): { proofs: Proof[]; drafts: ProofDrafts } {
  const doorId = currentStop(before)?.id;
  const named =
    'stopId' in action
      ? [action.stopId, ...('alsoIds' in action ? (action.alsoIds ?? []) : [])]
      : [];
  const drafts: ProofDrafts = {};
  const proofs = attemptsEnded(before, after).flatMap((ended) => {
    const draftId = (named.includes(ended.stopId) && doorId) || ended.stopId;
    const draft = stored[draftId];
    if (!draft || !provesDelivery(draft)) return [];
    drafts[draftId] = draft;
    return {
      ...ended,
      id: newId(),
      photoUris: draft.photoUris,
      signatureSvg: draft.signatureSvg,
      recipientName: draft.recipientName.trim(),
      comment: draft.comment.trim(),
      capturedAt: now,
      position,
    };
  });
  return { proofs, drafts };
}

/** Saves the step, its proofs and the way back in one transaction. Null when the rules refuse it. */
export async function recordAction(
  plan: Plan,
  action: RunAction,
  position: Point | null = null
): Promise<{ plan: Plan; proofs: Proof[] } | null> {
  const routeId = plan.route.id;
  const roads = await roadsOf(plan);
  return savePlans(async (writer) => {
    const { connection, context, load, put, onCommit } = writer;
    const before = await load(routeId);
    const after = before && advance(before, action, { ...roads, ...context });
    if (!after || after === before) return null;
    const step = undoStepOf(before, action, after);
    const stored = await selectDrafts(connection, routeId);
    const { proofs, drafts } = evidenceOf(
      step,
      after,
      stored,
      position,
      context
    );
    const record = action.kind === 'start' ? null : { ...step, drafts };
    const unloadedIds = unloadingList(before)
      .map(({ id }) => id)
      .filter((id) => after.record?.leftAtDepotIds.includes(id));
    await put(after);
    await markUnloaded(writer, routeId, unloadedIds);
    await commitProofs(connection, routeId, proofs, drafts);
    await writeUndo(connection, routeId, record);
    onCommit(() => {
      showUndo(routeId, record);
      showDrafts(drafts, 'emptied');
    });
    return { plan: after, proofs };
  });
}

/** Gives the reason where the loads or the length forbid the move. */
export async function moveToFront(
  plan: Plan,
  stopId: string
): Promise<Failure | null> {
  if (await recordAction(plan, { kind: 'do-next', stopId })) return null;
  const outcome = doNext(plan, stopId, {
    ...(await roadsOf(plan)),
    ...editContext(),
  });
  return outcome.kind === 'planned' ? null : outcome;
}

export async function undoAction(record: UndoRecord): Promise<boolean> {
  const { before, drafts = {} } = record;
  const routeId = before.route.id;
  const roads = await roadsOf(before);
  return savePlans(async ({ connection, context, load, put, onCommit }) => {
    const plan = await load(routeId);
    const earlier = plan && undo(plan, record, { ...roads, ...context });
    if (!earlier || earlier === plan) return false;
    await put(earlier);
    await reopenProofs(
      connection,
      routeId,
      attemptsEnded(earlier, plan),
      drafts
    );
    await writeUndo(connection, routeId, null);
    onCommit(() => {
      showUndo(routeId, null);
      showDrafts(drafts, 'stored');
    });
    return true;
  });
}

export async function putRouteBack(plan: Plan): Promise<void> {
  const roads = await roadsOf(plan);
  await changePlan(plan.route.id, (current, context) =>
    putBack(current, { ...roads, ...context })
  );
}

/** The step holds a copy of the whole route, which History has no use for. */
export async function dropUndo(routeId: string): Promise<void> {
  await userDatabase.write((connection) =>
    writeUndo(connection, routeId, null)
  );
  showUndo(routeId, null);
}
