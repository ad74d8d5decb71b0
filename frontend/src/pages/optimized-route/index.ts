export { OptimizedRoutePage } from './ui/OptimizedRoutePage';
