export {
  commitProofs,
  draftQuery,
  locateProof,
  readDraft,
  readProofs,
  reopenProofs,
  saveDraft,
  selectDrafts,
  showDrafts,
  type ProofDraft,
  type ProofDrafts,
} from './api/proofStore';
export { keepPhoto, photoThumbnail } from './api/photos';
export { FigureGrid } from './ui/FigureGrid';
export { ProofPhoto } from './ui/ProofPhoto';
export { Signature } from './ui/Signature';
