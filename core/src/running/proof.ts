import { greatCircleKm, type Point } from '../geo';
import {
  attemptsAt,
  type Plan,
  pointOf,
  type Proof,
  stateOf,
  type Stop,
} from '../model';
import { isOpen, openVisits } from './progress';

export const MAX_PROOF_PHOTOS = 3;
/** In points of the screen: about a centimetre of line. */
const SHORTEST_SIGNATURE = 60;
/** Leaves room for a long drive, a large building and a poor fix. */
const NEAR_DOOR_KM = 0.2;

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
  return (
    photoUris.length > 0 || isSignature(signatureSvg) || comment.trim() !== ''
  );
}

/** A pad that was untouched, tapped or brushed still gives an SVG, but one with next to no line. */
export function isSignature(svg: string | null): boolean {
  let length = 0;
  // The pad writes a short curve for each move of the finger, and a circle for a tap.
  for (const curve of svg?.match(/\sd="[^"]*"/g) ?? []) {
    const numbers = (curve.match(/-?[\d.]+/g) ?? []).map(Number);
    const [endX, endY] = numbers.slice(-2);
    length += Math.hypot(endX - numbers[0], endY - numbers[1]);
  }
  return length >= SHORTEST_SIGNATURE;
}

/** How far a position is from a stop's door, or null when it is near or the door is not located. */
export function kmFromDoor(position: Point, stop: Stop): number | null {
  const door = pointOf(stop);
  const km = door ? greatCircleKm(position, door) : 0;
  return km > NEAR_DOOR_KM ? km : null;
}

/** The attempts that a step has ended, each of which can have a proof. */
export function attemptsEnded(
  before: Plan,
  after: Plan
): Pick<Proof, 'stopId' | 'attempt'>[] {
  return openVisits(before)
    .filter(({ id }) => !isOpen(stateOf(after, id)))
    .map(({ id }) => ({ stopId: id, attempt: attemptsAt(after, id).length }));
}
