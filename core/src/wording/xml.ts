import escapeHtml from 'escape-html';

/** XML has no way to write these. */
const CONTROLS = /[^\t\n\r -\ufffd]/g;

export function xmlText(text: string): string {
  return escapeHtml(text.replace(CONTROLS, ' '));
}
