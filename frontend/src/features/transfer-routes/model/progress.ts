/** Takes the share that is done, from 0 to 1. It lets the screen draw, and throws once the user has cancelled. */
export type Report = (share: number) => Promise<void>;
