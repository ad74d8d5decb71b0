import { CAR, TRUCK } from '../format';

// The bit fields of Valhalla 3.9's graph tiles, as valhalla/baldr/*.h declares them.

export const HEADER_BYTES = 272;
export const NODE_BYTES = 32;
export const TRANSITION_BYTES = 8;
export const EDGE_BYTES = 48;
export const LIMIT_BYTES = 16;
export const RESTRICTION_BYTES = 24;
export const ID_BYTES = 8;

export const USE = {
  ramp: 1,
  turnChannel: 2,
  track: 3,
  alley: 5,
  livingStreet: 10,
  service: 11,
  ferry: 41,
  railFerry: 42,
};
export const NODE_TYPE = { gate: 1, bollard: 2, tollBooth: 3, border: 10 };

export class BitRecord {
  constructor(
    readonly view: DataView,
    readonly at: number
  ) {}

  /** At most 25 bits. */
  bits(start: number, width: number): number {
    return (
      (this.view.getUint32(this.at + (start >> 3), true) >>> (start & 7)) &
      ((1 << width) - 1)
    );
  }

  flag(bit: number): boolean {
    return this.bits(bit, 1) === 1;
  }

  /** Valhalla's access mask as CAR and TRUCK. */
  modes(start: number): number {
    return (this.flag(start) ? CAR : 0) | (this.flag(start + 3) ? TRUCK : 0);
  }
}

// prettier-ignore
export class TileNode extends BitRecord {
  get access(): number { return this.modes(52); }
  get firstEdge(): number { return this.bits(64, 21); }
  get edgeCount(): number { return this.bits(85, 7); }
  get type(): number { return this.bits(117, 4); }
  get density(): number { return this.bits(121, 4); }
  get hasSignal(): boolean { return this.flag(125); }
  get firstTransition(): number { return this.bits(128, 21); }
  get transitionCount(): number { return this.bits(149, 3); }
  get roadCount(): number { return this.bits(168, 3) + 1; }
  get drivesOnRight(): boolean { return this.flag(171); }
  get hasAccessTag(): boolean { return this.flag(172); }
  get isPrivate(): boolean { return this.flag(173); }
  heading(road: number): number { return road > 7 ? 0 : Math.round((this.bits(192 + 8 * road, 8) * 359) / 255); }
}

/** A `road` is a position among the roads of a junction. Only the first eight have turn data. */
// prettier-ignore
export class TileEdge extends BitRecord {
  get followsWay(): boolean { return this.flag(61); }
  get infoOffset(): number { return this.bits(64, 25); }
  get kmh(): number { return this.bits(128, 8); }
  get truckKmh(): number { return this.bits(152, 8); }
  get use(): number { return this.bits(168, 6); }
  get density(): number { return this.bits(178, 4); }
  /** From 0 for motorways to 7 for service roads. */
  get roadClass(): number { return this.bits(182, 3); }
  /** From 0 for smooth to 7 for impassable. */
  get surface(): number { return this.bits(185, 3); }
  get isToll(): boolean { return this.flag(188); }
  get isRoundabout(): boolean { return this.flag(189); }
  get isTruckRoute(): boolean { return this.flag(190); }
  get access(): number { return this.modes(192); }
  get isInsideJunction(): boolean { return this.flag(240); }
  get isDeadEnd(): boolean { return this.flag(245); }
  get metres(): number { return this.bits(288, 24); }
  get roadAtStart(): number { return this.bits(352, 7); }
  get roadAtEnd(): number { return this.bits(359, 7); }
  get isShortcut(): boolean { return this.flag(380); }
  get isNamed(): boolean { return this.flag(382); }
  get isLink(): boolean { return this.flag(383); }
  isForResidents(mode: number): boolean { return this.flag(mode === TRUCK ? 252 : 126); }
  forbidsTurnTo(road: number): boolean { return road < 8 && this.flag(46 + road); }
  sharesNameWith(road: number): boolean { return road < 8 && this.flag(160 + road); }
  /** Clockwise in eighths, from 0 for straight on. */
  turnFrom(road: number): number { return road < 8 ? this.bits(256 + 3 * road, 3) : 0; }
  passesRoadOnLeft(road: number): boolean { return road < 8 && this.flag(280 + road); }
  passesRoadOnRight(road: number): boolean { return road < 8 && this.flag(344 + road); }
  /** From 0 to 7: how likely a stop is when coming from that road. */
  stopImpact(road: number): number { return road < 8 ? this.bits(320 + 3 * road, 3) : 0; }
}
