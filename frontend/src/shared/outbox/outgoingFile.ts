export const FILE_KINDS = {
  routes: { mimeType: 'application/octet-stream', UTI: 'public.data' },
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  xlsx: {
    mimeType:
      'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    UTI: 'org.openxmlformats.spreadsheetml.sheet',
  },
  gpx: { mimeType: 'application/gpx+xml', UTI: 'com.topografix.gpx' },
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
};

export type Append = (bytes: Uint8Array) => Promise<void>;

/** A file that leaves the app. It is written piece by piece, so its size costs no memory. */
export interface OutgoingFile {
  /** Any text, from which the name is made. */
  title: string;
  kind: keyof typeof FILE_KINDS;
  write(append: Append): Promise<void>;
}

export const OUTBOX_FOLDER = 'outbox';
/** The receiving app may still be reading a file after the share sheet has closed. */
export const OUTBOX_HOLDS_MS = 3_600_000;
/** A name holds 255 bytes, and a character takes up to four. */
const MAX_NAME_CHARACTERS = 60;

export function fileNameOf({ title, kind }: OutgoingFile): string {
  const plain = title
    .replace(/[^\w()\u00a1-\u1fff\u2070-\uffff-]+/g, ' ')
    .trim();
  const stem = Array.from(plain).slice(0, MAX_NAME_CHARACTERS).join('');
  return `${stem || 'Route'}.${kind}`;
}
