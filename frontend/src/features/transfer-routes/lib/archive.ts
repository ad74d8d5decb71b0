// A tar file, one entry in memory at a time. Unlike ZIP it has no limit at 4 GB, which a month of photos can pass.
// The tar libraries need Node's streams or the whole archive in memory.
import { Buffer } from 'buffer';

const BLOCK = 512;
const END_BYTES = 2 * BLOCK;
/** Where each field of a header begins. */
const AT = { mode: 100, size: 124, time: 136, sum: 148, type: 156, magic: 257 };
/** The last entry, as `sha256sum` writes it. */
const CHECKSUMS = 'SHA256SUMS';
/** Several times the largest route. */
const MAX_ENTRY_BYTES = 64 * 2 ** 20;

export type Sha256 = (bytes: Uint8Array) => Promise<ArrayBuffer>;
export type AddEntry = (
  name: string,
  content: string | Uint8Array
) => Promise<void>;
export type ReadEntry = (name: string) => Promise<Uint8Array>;

export interface Source {
  /** Shorter where the file ends. */
  read(offset: number, length: number): Promise<Uint8Array>;
}

export interface Entry {
  name: string;
  offset: number;
  size: number;
}

export class DamagedFileError extends Error {
  constructor() {
    super('The file is damaged or incomplete. Copy or send it again.');
  }
}

export function textOf(bytes: Uint8Array): string {
  return new TextDecoder().decode(bytes);
}

function paddingAfter(size: number): number {
  return (BLOCK - (size % BLOCK)) % BLOCK;
}

function headerOf(name: string, size: number): Uint8Array {
  const header = Buffer.alloc(BLOCK);
  const octal = (value: number, digits: number): string =>
    `${value.toString(8).padStart(digits, '0')}\0`;
  header.write(name);
  header.write(octal(0o644, 7), AT.mode);
  header.write(octal(size, 11), AT.size);
  header.write(octal(Math.floor(Date.now() / 1000), 11), AT.time);
  header.write('0', AT.type);
  header.write('ustar\x0000', AT.magic);
  header.fill(' ', AT.sum, AT.type);
  const sum = header.reduce((total, byte) => total + byte, 0);
  header.write(octal(sum, 6), AT.sum);
  return header;
}

function checksumLine(name: string, hash: ArrayBuffer): string {
  return `${Buffer.from(new Uint8Array(hash)).toString('hex')}  ${name}\n`;
}

export async function writeArchive(
  append: (bytes: Uint8Array) => Promise<void>,
  sha256: Sha256,
  fill: (add: AddEntry) => Promise<void>
): Promise<void> {
  let checksums = '';
  const add: AddEntry = async (name, content) => {
    const bytes =
      typeof content === 'string' ? new TextEncoder().encode(content) : content;
    if (bytes.length > MAX_ENTRY_BYTES)
      throw new Error(`${name} is too large to be read back.`);
    checksums += checksumLine(name, await sha256(bytes));
    const size = bytes.length;
    const entry = new Uint8Array(BLOCK + size + paddingAfter(size));
    entry.set(headerOf(name, size));
    entry.set(bytes, BLOCK);
    await append(entry);
  };
  await fill(add);
  await add(CHECKSUMS, checksums);
  await append(new Uint8Array(END_BYTES));
}

/** Null where no entry begins. */
export async function entryAt(
  source: Source,
  offset: number
): Promise<Entry | null> {
  const header = await source.read(offset, BLOCK);
  const [name] = textOf(header.subarray(0, AT.mode)).split('\0');
  const size = parseInt(textOf(header.subarray(AT.size, AT.time)), 8);
  return size >= 0 && size <= MAX_ENTRY_BYTES
    ? { name, offset: offset + BLOCK, size }
    : null;
}

export async function contentOf(
  source: Source,
  entry: Entry | undefined
): Promise<Uint8Array> {
  const bytes = entry && (await source.read(entry.offset, entry.size));
  if (!bytes || bytes.length !== entry.size) throw new DamagedFileError();
  return bytes;
}

/** Checks every entry before it gives any. Names are only ever keys. */
export async function openArchive(
  source: Source,
  sha256: Sha256,
  onChecked: (bytes: number) => Promise<void>
): Promise<ReadEntry> {
  const entries = new Map<string, Entry>();
  let checksums = '';
  let entry = await entryAt(source, 0);
  while (entry && entry.name !== CHECKSUMS) {
    const { name, offset, size } = entry;
    entries.set(name, entry);
    checksums += checksumLine(
      name,
      await sha256(await contentOf(source, entry))
    );
    await onChecked(offset + size);
    entry = await entryAt(source, offset + size + paddingAfter(size));
  }
  if (!entry || textOf(await contentOf(source, entry)) !== checksums)
    throw new DamagedFileError();
  return (name) => contentOf(source, entries.get(name));
}
