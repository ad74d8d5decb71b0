import { Buffer } from 'buffer';
import { utils, write, type WorkBook } from 'xlsx';
import type { Reading } from './candidate';
import { importFile } from './files/importFile';

export function readLines(...lines: string[]): Promise<Reading> {
  return importFile(Buffer.from(lines.join('\n')));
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
