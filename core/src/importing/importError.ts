/** A file that cannot be read. Its message is written for the user and names the cause. */
export class ImportError extends Error {
  override name = 'ImportError';
}
