import { dayDriven, routeFiguresOf } from '@route-optimizer/core/history';
import {
  describeRest,
  destinationOf,
  formatCoordinates,
  formatCount,
  formatDistance,
  formatFullDay,
  formatDuration,
  formatEta,
  formatWindow,
  pointOf,
  type IsoInstant,
  type Leg,
  type Plan,
  type Proof,
  type Stop,
  type Units,
} from '@route-optimizer/core/planning';
import escapeHtml from 'escape-html';
import { outcomesOf } from '@/entities/proof';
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
  const position = pointOf(proof);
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

/** The route on paper: the plan to drive by, or once it is completed, what happened and its proofs. */
export function routeHtml(
  plan: Plan,
  proofs: readonly PrintedProof[],
  units: Units
): string {
  const { route, start, visits } = plan;
  const isCompleted = route.status === 'completed';
  const destination = destinationOf(plan);
  const day = dayDriven(route);
  const timeOf = (instant: IsoInstant | null): string =>
    instant ? formatEta(instant, day) : '';
  const totals = isCompleted
    ? routeFiguresOf(plan, units).map(({ label, text }) => `${label}: ${text}`)
    : [
        formatDistance(route.totalKm, units),
        `${formatDuration(route.driveMin)} driving`,
        `${formatDuration(route.serviceMin)} at stops`,
      ];

  /** Rests are planned and not recorded, so a completed route has none. */
  function restsHtml(leg: Leg | null): string {
    return (isCompleted ? [] : (leg?.rests ?? []))
      .map(
        (rest) =>
          `<tr><td></td><td colspan="4"><i>${describeRest(rest)}</i></td></tr>`
      )
      .join('');
  }

  function rowHtml(stop: Stop): string {
    const proof = proofs.find(({ stopId }) => stopId === stop.id);
    const outcome = line(
      ...outcomesOf(stop).map(({ label }) => label),
      stop.failReason
    );
    return `${restsHtml(stop.leg)}<tr><td><b>${stop.sequence ?? ''}</b></td>
      <td class="wide"><b>${line(stop.label, stop.address)}</b>${line(stop.externalId, ...stop.tags, stop.note)}${outcome}${proof ? proofHtml(proof) : ''}</td>
      <td>${escapeHtml(formatWindow(stop) ?? '')}</td>
      <td>${timeOf(stop.arrivedAt ?? stop.eta)}</td>
      <td>${stop.leg ? formatDistance(stop.leg.km, units) : ''}</td></tr>`;
  }

  return `<!doctype html><html lang="en"><meta charset="utf-8"><title>${escapeHtml(route.name)}</title><style>${STYLE}</style>
    <h1>${escapeHtml(route.name)}</h1>
    ${line(formatFullDay(day), formatCount(visits.length, 'stop'), ...totals)}
    ${line(`Start ${timeOf(route.startedAt ?? route.departAt)}`, start.address)}
    ${line(`Finish ${timeOf(route.finishAt)}`, route.finalLeg && destination?.address)}
    <table><thead><tr><th>No.</th><th>Stop</th><th>Window</th><th>${isCompleted ? 'Arrived' : 'ETA'}</th><th>Drive</th></tr></thead>
    <tbody>${visits.map(rowHtml).join('')}${restsHtml(route.finalLeg)}</tbody></table></html>`;
}
