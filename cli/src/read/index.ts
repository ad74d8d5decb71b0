export { readCommand } from './readCommand';
export { readOrders } from './readOrders';
export { encodingOption } from './encodingOption';
