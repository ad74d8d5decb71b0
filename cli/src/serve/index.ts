export { lanAddresses } from './announcement';
export { runServer, stopSignal } from './runServer';
export { serveCommand } from './serveCommand';
export {
  commandWithServeOptions,
  parsePort,
  type ServeFlags,
} from './serveOptions';
