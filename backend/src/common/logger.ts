/** Messages reach the operator's log, so they hold no address, coordinate, image or token. */
export interface Logger {
  info: (message: string) => void;
  warn: (message: string) => void;
}
