export { planCommand } from './planCommand';
export { printable } from './printPlan';
