export { normalizeCommand } from './normalizeCommand';
