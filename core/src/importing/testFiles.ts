import { Buffer } from 'buffer';
import { utils, write, type WorkBook } from 'xlsx';
import type { Reading } from './candidate';
import { importFile } from './files/importFile';
import { readPastedText } from './typedText';

/** Adds the first window's fields, and all windows as `12345 09:00-17:00+1`, to each stop. */
export function spelledOut(reading: Reading) {
  const stops = reading.stops.map((stop) => {
    const windows = stop.hours.kind === 'any' ? [] : stop.hours.windows;
    const texts = windows.map((window) => {
      const days =
        'weekdays' in window
          ? `${(window.weekdays as number[]).join('')} `
          : '';
      const { start, end, endsAfterDays } = window;
      return `${days}${start ?? ''}-${end ?? ''}${endsAfterDays ? `+${endsAfterDays}` : ''}`;
    });
    return {
      ...stop,
      windowStart: windows[0]?.start ?? null,
      windowEnd: windows[0]?.end ?? null,
      windowDate: stop.date,
      windows: texts.join(', '),
    };
  });
  return { ...reading, stops };
}

export async function readLines(...lines: string[]) {
  return spelledOut(await importFile(Buffer.from(lines.join('\n'))));
}

export async function readPasted(...lines: string[]) {
  const pasted = await readPastedText(lines.join('\n'));
  if (pasted.kind === 'table')
    throw new Error('The text was taken for a table');
  return spelledOut(pasted.reading);
}

export function bookOf(sheets: Record<string, unknown[][]>): WorkBook {
  const book = utils.book_new();
  for (const [name, rows] of Object.entries(sheets))
    utils.book_append_sheet(book, utils.aoa_to_sheet(rows), name);
  return book;
}

export function bytesOf(book: WorkBook, sharedStrings = true): Uint8Array {
  return new Uint8Array(
    write(book, {
      type: 'array',
      bookType: 'xlsx',
      bookSST: sharedStrings,
      compression: true,
    })
  );
}
