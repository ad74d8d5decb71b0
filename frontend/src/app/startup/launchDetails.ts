/** How the app was opened. */
export interface Launch {
  /** A link named the first screen. */
  deepLinked: boolean;
  /** The server's token, where the link carried it. */
  token: string | null;
  /** Why storage cannot be used here, in words for the user. */
  obstacle: string | null;
}
