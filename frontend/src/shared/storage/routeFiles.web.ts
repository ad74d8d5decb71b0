/// <reference lib="dom.asynciterable" />
import { PHOTO_FOLDER, type FileStore } from './fileStore';

async function photoRoot(): Promise<FileSystemDirectoryHandle> {
  return (await navigator.storage.getDirectory()).getDirectoryHandle(
    PHOTO_FOLDER,
    { create: true }
  );
}

async function folderOf(
  routeId: string,
  create = false
): Promise<FileSystemDirectoryHandle> {
  return (await photoRoot()).getDirectoryHandle(routeId, { create });
}

async function fileOf(routeId: string, name: string): Promise<File> {
  return (await (await folderOf(routeId)).getFileHandle(name)).getFile();
}

async function write(
  routeId: string,
  name: string,
  content: Blob | Uint8Array
): Promise<void> {
  const folder = await folderOf(routeId, true);
  const file = await folder.getFileHandle(name, { create: true });
  const stream = await file.createWritable();
  await stream.write(content as Blob | BufferSource);
  await stream.close();
}

async function dataUriOf(routeId: string, name: string): Promise<string> {
  const file = await fileOf(routeId, name);
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(file);
  });
}

function ignoreMissing(error: unknown): void {
  if (!(error instanceof DOMException && error.name === 'NotFoundError'))
    throw error;
}

export const routeFiles: FileStore = {
  async keep(routeId, name, sourceUri) {
    await write(routeId, name, await (await fetch(sourceUri)).blob());
  },
  uriOf: dataUriOf,
  async list(routeId) {
    const folder = await folderOf(routeId).catch(ignoreMissing);
    const names: string[] = [];
    // A write that was cut short leaves an empty file.
    for await (const name of folder ? folder.keys() : [])
      if ((await fileOf(routeId, name)).size > 0) names.push(name);
    return names;
  },
  read: async (routeId, name) =>
    new Uint8Array(await (await fileOf(routeId, name)).arrayBuffer()),
  write,
  remove: (routeId, name) =>
    folderOf(routeId)
      .then((folder) => folder.removeEntry(name))
      .catch(ignoreMissing),
  removeFolder: (routeId) =>
    photoRoot()
      .then((root) => root.removeEntry(routeId, { recursive: true }))
      .catch(ignoreMissing),
};
