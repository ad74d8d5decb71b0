export { PrintButton } from './ui/PrintButton';
