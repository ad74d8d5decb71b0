export { ProofCapturePage } from './ui/ProofCapturePage';
