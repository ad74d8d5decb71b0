import type { AttemptRow } from '@route-optimizer/core/wording';
import escapeHtml from 'escape-html';
import { palettes } from '@/shared/config';

/** Data URIs by the photos' names, since a printed page cannot read the app's files. A lost one is missing. */
export type Photos = ReadonlyMap<string, string>;

export const MARGIN_POINTS = 40;
export const RULE = `0.5pt solid ${palettes.light.field}`;

const STYLE = `
  @page { margin: ${MARGIN_POINTS}pt }
  body { font: 10pt/1.35 system-ui, sans-serif; color: ${palettes.light.ink}; overflow-wrap: anywhere }
  h1 { font-size: 18pt; margin: 0 }
  p { margin: 2pt 0; white-space: pre-wrap }`;

export function page(title: string, style: string, body: string): string {
  const heading = escapeHtml(title);
  return `<!doctype html><html lang="en"><meta charset="utf-8"><title>${heading}</title><style>${STYLE}${style}</style><h1>${heading}</h1>${body}</html>`;
}

export function line(...parts: (string | null | undefined)[]): string {
  const text = parts.filter(Boolean).join(' · ');
  return text && `<p>${escapeHtml(text)}</p>`;
}

function image(uri: string, alt: string): string {
  return `<img alt="${alt}" src="${escapeHtml(uri)}">`;
}

/** All that is known of an attempt, but for how and when it ended. */
export function evidenceHtml(
  { facts, remarks, proof }: AttemptRow,
  photos: Photos
): string {
  const signature = proof?.signatureSvg;
  return [
    line(...remarks),
    line(...facts),
    ...(proof?.photoUris ?? []).map((name) => {
      const uri = photos.get(name);
      return uri ? image(uri, 'Photo') : line('A photo could not be read.');
    }),
    signature &&
      image(`data:image/svg+xml,${encodeURIComponent(signature)}`, 'Signature'),
  ].join('');
}
