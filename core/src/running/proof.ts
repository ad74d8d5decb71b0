import type { Proof } from '../model';

export const MAX_PROOF_PHOTOS = 3;

/** What the driver enters at the door. */
export type ProofEntry = Pick<
  Proof,
  'photoUris' | 'signatureSvg' | 'recipientName' | 'comment'
>;

export const EMPTY_PROOF_ENTRY: ProofEntry = {
  photoUris: [],
  signatureSvg: null,
  recipientName: '',
  comment: '',
};

/** A photo, a signature or a comment proves a delivery. A name alone does not. */
export function provesDelivery({
  photoUris,
  signatureSvg,
  comment,
}: ProofEntry): boolean {
  return photoUris.length > 0 || hasInk(signatureSvg) || comment.trim() !== '';
}

/** An untouched pad still gives an SVG, but one without strokes or dots. */
export function hasInk(signatureSvg: string | null): boolean {
  return signatureSvg !== null && /<(path|circle)\s/.test(signatureSvg);
}
