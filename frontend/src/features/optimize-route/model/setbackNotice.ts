import {
  formatCount,
  type Plan,
  statusOf,
  type Units,
} from '@route-optimizer/core/model';
import { describeFailure } from '@route-optimizer/core/wording';
import type { Setback } from './optimizerState';

type Remedy = { label: string } & (
  { kind: 'retry' } | { kind: 'split' } | { kind: 'fix'; stopId: string }
);

interface SetbackNotice {
  title: string;
  message: string;
  remedy?: Remedy;
}

function fix(stopId: string | null | undefined): Remedy | undefined {
  return stopId ? { kind: 'fix', label: 'Open the stop', stopId } : undefined;
}

/** What went wrong, and the one tap that leads on. */
export function describeSetback(
  setback: Setback,
  plan: Plan,
  units: Units
): SetbackNotice {
  const retry: Remedy = { kind: 'retry', label: 'Retry' };
  if (setback.kind === 'outdated') {
    return {
      title: 'The route changed meanwhile',
      message: 'That result was dropped, and your order is kept.',
      remedy: retry,
    };
  }
  const message = describeFailure(setback, plan, units);
  switch (setback.kind) {
    case 'no-connection':
      return {
        title: 'Needs connection',
        message: `${setback.cause} Your order is kept.`,
        remedy: retry,
      };
    case 'too-long':
      return {
        title: 'Too long for one route',
        message,
        remedy:
          statusOf(plan) === 'active'
            ? undefined
            : { kind: 'split', label: 'Split it for me' },
      };
    case 'leg-too-long':
      return { title: 'Too long for one route', message };
    case 'road-problems': {
      const count = setback.problems.length;
      return {
        title: `${formatCount(count, 'stop')} cannot be reached`,
        message,
        remedy: fix(setback.problems[0].stopId),
      };
    }
    case 'no-road':
      return {
        title: 'No road between these stops',
        message,
        remedy: fix(setback.stopIds[0]),
      };
    case 'server-error':
      return { title: 'The server cannot plan this route', message };
    case 'far-stops':
      return {
        title: 'Far from the other stops',
        message,
        remedy: fix(setback.stopIds[0]),
      };
    case 'too-big':
      return {
        title: 'Too much for the vehicle',
        message,
        remedy: fix(setback.stopIds[0]),
      };
    case 'no-room':
      return { title: 'Not everything fits', message };
    case 'overload':
    case 'not-collected':
    case 'not-aboard':
      return { title: 'The loads do not allow this order', message };
    case 'blocked':
      return {
        title: 'Not ready to optimize',
        message,
        remedy: fix(setback.blocker.stopId),
      };
  }
}
