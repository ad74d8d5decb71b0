import type { Plan } from '../model';
import type { IsoInstant } from '../time';
import type { RunAction } from './actions';
import { retimed, type RunContext } from './progress';

/** The way back from the last action. It is plain JSON, so it can be stored. */
export interface UndoStep {
  action: RunAction;
  before: Plan;
  /** The `updatedAt` that the action left. */
  leftAt: IsoInstant;
}

export function undoStepOf(
  before: Plan,
  action: RunAction,
  after: Plan
): UndoStep {
  return { action, before, leftAt: after.route.updatedAt };
}

/** Not once the route has changed in another way, since going back would lose that change too. */
export function canUndo(plan: Plan, step: UndoStep): boolean {
  return plan.route.updatedAt === step.leftAt;
}

/** The record goes back, and the ETAs count from now. */
export function undo(plan: Plan, step: UndoStep, context: RunContext): Plan {
  return canUndo(plan, step) ? retimed(step.before, context) : plan;
}
