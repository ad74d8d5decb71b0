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

async function dataUriOf(routeId: string, name: string): Promise<string> {
  const file = await (
    await (await folderOf(routeId)).getFileHandle(name)
  ).getFile();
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
    const content = await (await fetch(sourceUri)).blob();
    const handle = await (
      await folderOf(routeId, true)
    ).getFileHandle(name, { create: true });
    await content.stream().pipeTo(await handle.createWritable());
  },
  uriOf: dataUriOf,
  remove: (routeId, name) =>
    folderOf(routeId)
      .then((folder) => folder.removeEntry(name))
      .catch(ignoreMissing),
  removeFolder: (routeId) =>
    photoRoot()
      .then((root) => root.removeEntry(routeId, { recursive: true }))
      .catch(ignoreMissing),
};
