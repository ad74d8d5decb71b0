/// <reference lib="dom.asynciterable" />
import {
  FILE_KINDS,
  fileNameOf,
  OUTBOX_FOLDER,
  OUTBOX_HOLDS_MS,
  type OutgoingFile,
} from './outgoingFile';

async function outbox(): Promise<FileSystemDirectoryHandle> {
  const root = await navigator.storage.getDirectory();
  return root.getDirectoryHandle(OUTBOX_FOLDER, { create: true });
}

/** Each file is named by the time at which it was made. */
export async function tidyOutbox(): Promise<void> {
  const folder = await outbox();
  for await (const name of folder.keys())
    if (Number(name) < Date.now() - OUTBOX_HOLDS_MS)
      await folder.removeEntry(name);
}

/** Downloads the file from the browser's private disk, since a Blob of it would sit in memory. */
export async function shareFile(outgoing: OutgoingFile): Promise<void> {
  await tidyOutbox();
  const folder = await outbox();
  const file = await folder.getFileHandle(String(Date.now()), { create: true });
  const stream = await file.createWritable();
  try {
    await outgoing.write((bytes) => stream.write(bytes as BufferSource));
    await stream.close();
  } catch (error) {
    await stream.abort();
    await folder.removeEntry(file.name);
    throw error;
  }
  const type = FILE_KINDS[outgoing.kind].mimeType;
  Object.assign(document.createElement('a'), {
    href: URL.createObjectURL(new Blob([await file.getFile()], { type })),
    download: fileNameOf(outgoing),
  }).click();
}

export async function saveFile(outgoing: OutgoingFile): Promise<boolean> {
  await shareFile(outgoing);
  return false;
}
