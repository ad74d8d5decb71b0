export { serveCommand } from './serveCommand';
