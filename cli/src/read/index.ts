export { readCommand } from './readCommand';
export { readBytes, readOrders } from './readOrders';
export { encodingOption } from './encodingOption';
