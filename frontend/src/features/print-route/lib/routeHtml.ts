import { formatCoordinates } from '@route-optimizer/core/geo';
import {
  destinationOf,
  formatCount,
  type Plan,
  type Proof,
  routeTotalsOf,
  statusOf,
} from '@route-optimizer/core/model';
import {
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
import { palettes } from '@/shared/config';

export interface PrintedProof extends Proof {
  /** Data URIs, since a printed page cannot read the app's files. Null for a file that is lost. */
  photos: (string | null)[];
}

const STYLE = `
  @page { margin: 14mm }
  body { font: 10pt/1.35 system-ui, sans-serif; color: ${palettes.light.ink}; overflow-wrap: anywhere }
  h1 { font-size: 18pt; margin: 0 }
  p { margin: 2pt 0; white-space: pre-wrap }
  table { width: 100%; border-collapse: collapse; margin-top: 10pt }
  th, td { text-align: left; vertical-align: top; padding: 5pt 8pt 5pt 0; border-bottom: 0.5pt solid ${palettes.light.field} }
  th, td:not(.wide) { white-space: nowrap }
  tr { break-inside: avoid }
  img { height: 70pt; margin: 4pt 4pt 0 0 }`;

function line(...parts: (string | null | undefined)[]): string {
  const text = parts.filter(Boolean).join(' · ');
  return text && `<p>${escapeHtml(text)}</p>`;
}

function image(uri: string, alt: string): string {
  return `<img alt="${alt}" src="${escapeHtml(uri)}">`;
}

function proofHtml(proof: PrintedProof): string {
  const { position } = proof;
  return [
    line(
      proof.recipientName && `Received by ${proof.recipientName}`,
      proof.comment,
      position && `Recorded at ${formatCoordinates(position)}`
    ),
    ...proof.photos.map((uri) =>
      uri ? image(uri, 'Photo') : line('A photo could not be read.')
    ),
    proof.signatureSvg
      ? image(
          `data:image/svg+xml,${encodeURIComponent(proof.signatureSvg)}`,
          'Signature'
        )
      : '',
  ].join('');
}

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
  proofs: readonly PrintedProof[],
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

  function rowHtml(row: StopRow): string {
    const { stop, leg } = row;
    const own = proofs.filter(({ stopId }) => stopId === stop.id);
    const outcome = line(
      ...row.badges.map(({ label }) => label),
      row.failReason
    );
    return `${interludesHtml(row)}<tr><td><b>${row.number}</b></td>
      <td class="wide"><b>${line(stop.label, stop.address)}</b>${line(stop.externalId, formatLoad(stop.load, units), ...stop.tags, stop.note)}${outcome}${own.map(proofHtml).join('')}</td>
      <td>${escapeHtml(row.hours ?? '')}</td>
      <td>${row.time.text}</td>
      <td>${leg ? `${leg.estimated ? 'about ' : ''}${formatDistance(leg.km, units)}` : ''}</td></tr>`;
  }

  return `<!doctype html><html lang="en"><meta charset="utf-8"><title>${escapeHtml(name)}</title><style>${STYLE}</style>
    <h1>${escapeHtml(name)}</h1>
    ${line(formatFullDay(day), formatCount(stops.length, 'stop'), ...totals)}
    ${line(`Start ${start.time.text}`, plan.start.address)}
    ${line(`Finish ${finish.time.text}`, finish.leg && destinationOf(plan)?.address)}
    <table><thead><tr><th>No.</th><th>Stop</th><th>Window</th><th>${isCompleted ? 'Done' : 'ETA'}</th><th>Drive</th></tr></thead>
    <tbody>${interludesHtml(start)}${stops.map(rowHtml).join('')}${interludesHtml(finish)}</tbody></table></html>`;
}
