export { planCommand } from './planCommand';
