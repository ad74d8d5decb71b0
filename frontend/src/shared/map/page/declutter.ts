import type { MapPin, PinKind } from '../messages';

export interface PlacedPin extends MapPin {
  /** On the screen, in points. */
  x: number;
  y: number;
}

/** A pin shows its number or shrinks to a dot. `others` counts further stops at the same door. */
export type PinLook =
  { size: 'full'; others: number } | { size: 'dot' } | { size: 'hidden' };

/** A pin's head may cover the tail of another, but never its number. */
const PIN_HEAD = 28;
/** Past this many pins, numbers stand further apart until the streets show, or they would bury the road. */
const CROWD = 40;
const CROWDED_SPACING = 48;
const STREET_ZOOM = 15;

const RANKS: Record<PinKind, number> = {
  current: 1,
  start: 2,
  end: 2,
  late: 3,
  stop: 4,
  upcoming: 4,
  missed: 5,
  done: 6,
};

function isVisit({ kind }: MapPin): boolean {
  return kind !== 'start' && kind !== 'end';
}

/** Gives a number to as many pins as can be read, the most urgent and then the earliest first. */
export function declutter(
  pins: PlacedPin[],
  selectedId: string | null,
  zoom: number
): Map<string, PinLook> {
  function rank(pin: MapPin): number {
    return pin.id === selectedId ? 0 : RANKS[pin.kind];
  }
  const spacing =
    pins.length > CROWD && zoom < STREET_ZOOM ? CROWDED_SPACING : PIN_HEAD;
  const looks = new Map<string, PinLook>();
  const shown: { pin: PlacedPin; look: { size: 'full'; others: number } }[] =
    [];
  for (const pin of [...pins].sort((a, b) => rank(a) - rank(b))) {
    const cover = shown.find(
      (other) =>
        Math.abs(other.pin.x - pin.x) < spacing &&
        Math.abs(other.pin.y - pin.y) < spacing
    );
    if (!cover) {
      const look = { size: 'full' as const, others: 0 };
      shown.push({ pin, look });
      looks.set(pin.id, look);
    } else if (cover.pin.lat === pin.lat && cover.pin.lon === pin.lon) {
      if (isVisit(pin)) cover.look.others++;
      looks.set(pin.id, { size: 'hidden' });
    } else {
      looks.set(pin.id, { size: 'dot' });
    }
  }
  return looks;
}
