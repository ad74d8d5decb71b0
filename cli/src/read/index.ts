export { readCommand } from './readCommand';
export { readOrders } from './readOrders';
