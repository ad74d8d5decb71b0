/** Each route's photos, by relative name. */
export interface FileStore {
  /** Takes a temporary file, such as the camera's, into the route's folder. */
  keep(routeId: string, name: string, sourceUri: string): Promise<void>;
  /** For an image view. It holds only until the app restarts. */
  uriOf(routeId: string, name: string): Promise<string>;
  remove(routeId: string, name: string): Promise<void>;
  removeFolder(routeId: string): Promise<void>;
}

export const PHOTO_FOLDER = 'photos';
