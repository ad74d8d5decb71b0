import {
  destinationOf,
  formatCount,
  type Plan,
  type Proof,
  routeTotalsOf,
  statusOf,
} from '@route-optimizer/core/model';
import {
  type AttemptRow,
  attemptRowsOf,
  describeExtra,
  formatDistance,
  formatDuration,
  formatFullDay,
  formatLoad,
  type Formats,
  itineraryOf,
  type ItineraryRow,
  routeFiguresOf,
  type StopRow,
} from '@route-optimizer/core/wording';
import escapeHtml from 'escape-html';
import { evidenceHtml, line, page, RULE, type Photos } from './html';

const STYLE = `
  table { width: 100%; border-collapse: collapse; margin-top: 10pt }
  th, td { text-align: left; vertical-align: top; padding: 5pt 8pt 5pt 0; border-bottom: ${RULE} }
  th, td:not(.wide) { white-space: nowrap }
  tr { break-inside: avoid }
  img { height: 70pt; margin: 4pt 4pt 0 0 }`;

function interludesHtml({ interludes }: ItineraryRow): string {
  return interludes
    .map(
      ({ text }) =>
        `<tr><td></td><td colspan="4"><i>${escapeHtml(text)}</i></td></tr>`
    )
    .join('');
}

/** The route on paper: the plan to drive by, or once it is completed, what happened and its proofs. */
export function routeHtml(
  plan: Plan,
  proofs: readonly Proof[],
  photos: Photos,
  formats: Formats
): string {
  const { units } = formats;
  const { name } = plan.route;
  const isCompleted = statusOf(plan) === 'completed';
  const { day, start, stops, finish } = itineraryOf(plan, formats);
  const { km, drive, service } = routeTotalsOf(plan);
  const totals = isCompleted
    ? routeFiguresOf(plan, units).map(({ label, text }) => `${label}: ${text}`)
    : [
        formatDistance(km, units),
        `${formatDuration(drive)} driving`,
        `${formatDuration(service)} at stops`,
      ];

  function attemptHtml(row: AttemptRow): string {
    const [outcome, ...marks] = row.badges.map(({ label }) => label);
    return line(`${outcome} ${row.time}`, ...marks) + evidenceHtml(row, photos);
  }

  function rowHtml(row: StopRow): string {
    const { stop, leg } = row;
    const attempts = attemptRowsOf(plan, stop, proofs, formats).map(
      attemptHtml
    );
    const ahead = row.status === 'pending' ? row.badges : [];
    const forDriver = isCompleted
      ? ''
      : line(stop.phone, ...stop.extras.map(describeExtra));
    return `${interludesHtml(row)}<tr><td><b>${row.number}</b></td>
      <td class="wide"><b>${line(stop.label, stop.address)}</b>${line(stop.externalId, formatLoad(stop.load, units), ...stop.tags, stop.note)}${forDriver}${attempts.join('')}${line(...ahead.map(({ label }) => label))}</td>
      <td>${escapeHtml(row.hours ?? '')}</td>
      <td>${row.time.text}</td>
      <td>${leg ? `${leg.estimated ? 'about ' : ''}${formatDistance(leg.km, units)}` : ''}</td></tr>`;
  }

  return page(
    name,
    STYLE,
    `${line(formatFullDay(day), formatCount(stops.length, 'stop'), ...totals)}
    ${line(`Start ${start.time.text}`, plan.start.address)}
    ${line(`Finish ${finish.time.text}`, finish.leg && destinationOf(plan)?.address)}
    <table><thead><tr><th>No.</th><th>Stop</th><th>Window</th><th>${isCompleted ? 'Done' : 'ETA'}</th><th>Drive</th></tr></thead>
    <tbody>${interludesHtml(start)}${stops.map(rowHtml).join('')}${interludesHtml(finish)}</tbody></table>`
  );
}
