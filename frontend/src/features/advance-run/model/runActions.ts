import type { Proof } from '@route-optimizer/core/model';
import {
  advance,
  type RunAction,
  undo,
  undoStepOf,
} from '@route-optimizer/core/running';
import type { RoadData } from '@route-optimizer/core/schedule';
import { commitProof, reopenProof, type ProofDraft } from '@/entities/proof';
import { changePlan } from '@/entities/route';
import { userDatabase } from '@/shared/storage';
import { showUndo, writeUndo, type UndoRecord } from '../api/undoRecord';

interface Delivery {
  proof: Proof;
  draft: ProofDraft;
}

/** Saves the step, its proof and the way back in one transaction. False when the rules refuse it. */
export async function recordAction(
  routeId: string,
  action: RunAction,
  roads: RoadData,
  delivery?: Delivery
): Promise<boolean> {
  let record: UndoRecord | null = null;
  await changePlan(
    routeId,
    (plan, { now }) => {
      const next = advance(plan, action, { ...roads, now });
      if (next !== plan)
        record = { ...undoStepOf(plan, action, next), draft: delivery?.draft };
      return next;
    },
    async ({ connection, onCommit }) => {
      if (!record) return;
      if (delivery) await commitProof(connection, routeId, delivery.proof);
      await writeUndo(connection, routeId, record);
      onCommit(() => showUndo(routeId, record));
    }
  );
  return record !== null;
}

export async function undoAction(
  routeId: string,
  record: UndoRecord
): Promise<boolean> {
  const { action, draft } = record;
  let isUndone = false;
  await changePlan(
    routeId,
    (plan) => {
      const earlier = undo(plan, record);
      isUndone = earlier !== plan;
      return earlier;
    },
    async ({ connection, onCommit }) => {
      if (!isUndone) return;
      if (draft && action.kind === 'deliver')
        await reopenProof(connection, routeId, action.stopId, draft);
      await writeUndo(connection, routeId, null);
      onCommit(() => showUndo(routeId, null));
    }
  );
  return isUndone;
}

/** The step holds a copy of the whole route, which History has no use for. */
export async function dropUndo(routeId: string): Promise<void> {
  await userDatabase.write((connection) =>
    writeUndo(connection, routeId, null)
  );
  showUndo(routeId, null);
}
