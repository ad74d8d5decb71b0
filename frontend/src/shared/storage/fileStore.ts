/** Each route's photos, by relative name. */
export interface FileStore {
  /** Takes a temporary file, such as the camera's, into the route's folder. */
  keep(routeId: string, name: string, sourceUri: string): Promise<void>;
  /** For an image view. It holds only until the app restarts. */
  uriOf(routeId: string, name: string): Promise<string>;
  list(routeId: string): Promise<string[]>;
  read(routeId: string, name: string): Promise<Uint8Array>;
  write(routeId: string, name: string, bytes: Uint8Array): Promise<void>;
  remove(routeId: string, name: string): Promise<void>;
  removeFolder(routeId: string): Promise<void>;
}

export const PHOTO_FOLDER = 'photos';

/** A name that can lead to no other folder. */
export const PLAIN_NAME = /^[\w-]{1,80}(\.jpg)?$/;

/** Ids and names may have come from another device. */
export function plainName(name: string): string {
  if (!PLAIN_NAME.test(name)) throw new Error(`"${name}" names no photo.`);
  return name;
}
