export { lanAddresses } from './announcement';
export { runServer, stopSignal } from './runServer';
export { serveCommand } from './serveCommand';
export { parsePort, withServeOptions, type ServeFlags } from './serveOptions';
