export {
  commitProof,
  draftQuery,
  locateProof,
  readDraft,
  readProofs,
  reopenProof,
  saveDraft,
  type ProofDraft,
} from './api/proofStore';
export { keepPhoto, photoThumbnail } from './api/photos';
export { FigureGrid } from './ui/FigureGrid';
export { ProofPhoto } from './ui/ProofPhoto';
export { Signature } from './ui/Signature';
