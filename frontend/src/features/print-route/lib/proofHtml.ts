import type { Plan, Proof, Stop } from '@route-optimizer/core/model';
import { clockOf, dateOf } from '@route-optimizer/core/time';
import {
  type AttemptRow,
  attemptRowsOf,
  formatClock,
  formatFullDay,
  formatHours,
  formatLoad,
  type Formats,
} from '@route-optimizer/core/wording';
import { evidenceHtml, line, page, RULE, type Photos } from './html';

const STYLE = `
  body { font-size: 11pt }
  h1 { margin-bottom: 10pt }
  h2 { font-size: 13pt; margin: 0 }
  section { border-top: ${RULE}; margin-top: 14pt; padding-top: 10pt; break-inside: avoid }
  img { max-width: 48%; max-height: 220pt; margin: 6pt 1% 0 0; vertical-align: top }
  img[alt=Signature] { height: 130pt; object-fit: contain; border: ${RULE} }`;

/** For the stop's customer, so it has no other stop, and neither the office's notes nor its planned times. */
export function proofHtml(
  plan: Plan,
  stop: Stop,
  proofs: readonly Proof[],
  photos: Photos,
  formats: Formats
): string {
  const record = plan.record && { ...plan.record, promised: null };
  const rows = attemptRowsOf({ ...plan, record }, stop, proofs, formats);
  const hours = formatHours(stop.hours, formats);

  function attemptHtml(row: AttemptRow, index: number): string {
    const { attempt, badges } = row;
    const at =
      attempt.status === 'arrived' ? attempt.arrival.at : attempt.completedAt;
    return `<section><h2>${line(...badges.map(({ label }) => label))}</h2>
      ${line(rows.length > 1 ? `Attempt ${index + 1} of ${rows.length}` : null, `${formatFullDay(dateOf(at))}, ${formatClock(clockOf(at), formats)} local time`)}
      ${evidenceHtml(row, photos)}</section>`;
  }

  return page(
    `Proof of ${stop.task}`,
    STYLE,
    `<b>${line(stop.label)}${line(stop.address)}</b>
    ${line(stop.externalId && `ID ${stop.externalId}`, formatLoad(stop.load, formats.units), hours && `Window ${hours}`)}
    ${rows.map(attemptHtml).join('')}`
  );
}
