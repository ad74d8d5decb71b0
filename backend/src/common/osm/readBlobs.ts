import { open, type FileHandle } from 'node:fs/promises';
import { promisify } from 'node:util';
import { inflate } from 'node:zlib';
import Pbf from 'pbf';

// The format's own limits: https://wiki.openstreetmap.org/wiki/PBF_Format
const MAX_HEADER_BYTES = 64 * 1024;
const MAX_BLOB_BYTES = 32 * 1024 * 1024;

export interface Blob {
  type: string;
  data: Uint8Array;
  /** Where the next blob starts. */
  end: number;
  fileSize: number;
}

async function readExactly(
  file: FileHandle,
  position: number,
  length: number
): Promise<Buffer> {
  const { buffer, bytesRead } = await file.read(
    Buffer.allocUnsafe(length),
    0,
    length,
    position
  );
  if (bytesRead < length) throw new Error('it ends in the middle of a block');
  return buffer;
}

async function unpack(blob: Buffer): Promise<Uint8Array> {
  const { raw, zlib } = new Pbf(blob).readFields<{
    raw?: Uint8Array;
    zlib?: Uint8Array;
  }>((field, found, pbf) => {
    if (field === 1) found.raw = pbf.readBytes();
    if (field === 3) found.zlib = pbf.readBytes();
  }, {});
  if (raw) return raw;
  if (!zlib) throw new Error('a block is not compressed with zlib');
  return promisify(inflate)(zlib, {
    maxOutputLength: MAX_BLOB_BYTES,
    chunkSize: 1024 * 1024,
  });
}

async function readBlob(
  file: FileHandle,
  start: number,
  fileSize: number
): Promise<Blob> {
  const headerBytes = (await readExactly(file, start, 4)).readUInt32BE();
  if (headerBytes > MAX_HEADER_BYTES)
    throw new Error('a block header is missing');
  const { type, bytes } = new Pbf(
    await readExactly(file, start + 4, headerBytes)
  ).readFields(
    (field, header, pbf) => {
      if (field === 1) header.type = pbf.readString();
      if (field === 3) header.bytes = pbf.readVarint();
    },
    { type: '', bytes: 0 }
  );
  if (bytes === 0 || bytes > MAX_BLOB_BYTES)
    throw new Error('a block has an impossible size');
  const blobStart = start + 4 + headerBytes;
  const data = await unpack(await readExactly(file, blobStart, bytes));
  return { type, data, end: blobStart + bytes, fileSize };
}

/** The unpacked blocks of a .osm.pbf, in order. */
export async function* readBlobs(path: string): AsyncGenerator<Blob> {
  const file = await open(path);
  try {
    const { size } = await file.stat();
    for (let position = 0; position < size;) {
      const blob = await readBlob(file, position, size);
      position = blob.end;
      yield blob;
    }
  } finally {
    await file.close();
  }
}
