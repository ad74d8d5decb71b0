export { SetupError, type Logger } from './common';
export type * from './generated';
export { startServer, type RunningServer, type ServerOptions } from './server';
export type { StandInBehaviour } from './stand-in';
