export { printRoute } from './model/printRoute';
export { ShareProofButton } from './ui/ShareProofButton';
