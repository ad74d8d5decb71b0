import { stopsNeedingAttention } from '@route-optimizer/core/addressing';
import {
  findStop,
  numberOf,
  type Plan,
  type Stop,
  stopsOf,
} from '@route-optimizer/core/model';

export type ReviewStep =
  | { kind: 'done' }
  | {
      kind: 'stop';
      stop: Stop;
      /** Counting this one. */
      left: number;
      /** Where Skip leads, and where the review goes once this stop is settled. */
      nextId: string | null;
    };

/**
 * The stop to show. `preferredIds` are tried in order: one that is being looked up again stays in
 * view, and one that is settled or removed gives way.
 */
export function reviewStep(
  plan: Plan,
  preferredIds: (string | null | undefined)[]
): ReviewStep {
  const troubled = stopsNeedingAttention(plan);
  const isOpen = (stop: Stop | null): stop is Stop =>
    stop !== null &&
    (troubled.includes(stop) ||
      (stop.location.status === 'pending' && stop.address !== ''));
  const stop =
    preferredIds.map((id) => (id ? findStop(plan, id) : null)).find(isOpen) ??
    troubled.at(0) ??
    stopsOf(plan).find(isOpen);
  if (!stop) return { kind: 'done' };
  const order = stopsOf(plan);
  const others = troubled.filter((other) => other !== stop);
  const next =
    others.find((other) => order.indexOf(other) > order.indexOf(stop)) ??
    others.at(0);
  return {
    kind: 'stop',
    stop,
    left: others.length + 1,
    nextId: next?.id ?? null,
  };
}

/** "Start", "End" or "Stop 4", with its label and ID. */
export function stopHeading(plan: Plan, stop: Stop): string {
  const place =
    stop.kind === 'visit'
      ? `Stop ${numberOf(plan, stop.id)}`
      : stop.kind === 'start'
        ? 'Start'
        : 'End';
  return [place, stop.label, stop.externalId].filter(Boolean).join(' · ');
}
