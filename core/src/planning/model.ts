/** `2027-03-02` */
export type IsoDate = string;
/** An instant, with `Z` or an offset. */
export type IsoInstant = string;
/** `HH:MM` on a local clock. */
export type ClockTime = string;

export interface Point {
  lat: number;
  lon: number;
}

export type RouteStatus = 'draft' | 'optimized' | 'active' | 'completed';
export type RouteGoal = 'finish-sooner' | 'drive-less';

export type Traffic = 'live' | 'typical' | 'none';
export type WeatherKind = 'rain' | 'fog' | 'snow' | 'ice' | 'storm';

/** What a timed route says about itself. */
export interface RouteReport {
  traffic: Traffic;
  /** Null when the weather slows nothing. A factor of 1.25 adds 25% to the drive. */
  weather: { kind: WeatherKind | null; factor: number } | null;
  /** The drive in the order entered, or null where that is not known from real roads. */
  entered: { km: number; driveMin: number } | null;
  /** Late stops that would be late even if they went first. */
  outOfReachIds: string[];
  /** A later departure that removes waiting at the first stop and makes nothing late. */
  laterDepartTime: ClockTime | null;
}

/** A leg and the work at its end. `drive` is in seconds, and the rest in seconds since 1970. */
export interface Drive {
  leftAt: number;
  drive: number;
  arrivedAt: number;
  doneAt: number;
}

/** The part before this one of a split route, as it was when this one was planned. */
export interface Predecessor {
  routeId: string;
  finishAt: IsoInstant;
  /** The date that the split gave to windows without one. */
  windowDate: IsoDate;
  /** Of all the earlier parts. They count towards the driver's hours. */
  drives: Drive[];
}

export interface Route {
  id: string;
  name: string;
  date: IsoDate;
  /** Local to the start. */
  departTime: ClockTime;
  /** `date` and `departTime` in the start's zone, or in UTC until the start is located. */
  departAt: IsoInstant;
  status: RouteStatus;
  goal: RouteGoal;
  vehicleProfileId: string;
  startStopId: string;
  endStopId: string | null;
  returnToStart: boolean;
  follows?: Predecessor;
  totalKm: number;
  driveMin: number;
  serviceMin: number;
  finishAt: IsoInstant | null;
  /** The drive to the end address or back to the start. */
  finalLeg: Leg | null;
  report: RouteReport | null;
  /** Outlives a return to draft, so that the next Optimize starts from the order found. */
  optimizedAt: IsoInstant | null;
  /** The visits as they were listed before the first Optimize. */
  enteredIds: string[];
  startedAt: IsoInstant | null;
  completedAt: IsoInstant | null;
  finishedEarly: boolean;
  createdAt: IsoInstant;
  updatedAt: IsoInstant;
}

export type StopKind = 'start' | 'end' | 'visit';
export type GeocodeStatus = 'pending' | 'ok' | 'ambiguous' | 'failed';
export type Priority = 'low' | 'normal' | 'high';
export type Placement = 'first' | 'any' | 'last';
export type StopStatus =
  'pending' | 'arrived' | 'delivered' | 'failed' | 'skipped';
export type RoadProblem =
  'off_map' | 'far_from_road' | 'no_road' | 'cut_off' | 'toll_only';

export interface Suggestion extends Point {
  address: string;
  exact: boolean;
}

/** Local to the stop. Either end may be empty. */
export interface TimeWindow {
  windowStart: ClockTime | null;
  windowEnd: ClockTime | null;
  /** Null means the route's date. */
  windowDate: IsoDate | null;
  windowEndsNextDay: boolean;
  /** The window is opening hours that repeat every day. */
  windowDaily: boolean;
}

/** What a user types or imports for a stop. */
export interface StopDetails extends TimeWindow {
  address: string;
  label: string;
  externalId: string;
  priority: Priority;
  placement: Placement;
  serviceMin: number;
  tags: string[];
  note: string;
}

export interface StopLocation {
  lat: number | null;
  lon: number | null;
  geocodeStatus: GeocodeStatus;
  /** What an ambiguous stop offers to pick from. */
  suggestions: Suggestion[];
}

export interface Rest {
  kind: 'break' | 'daily' | 'weekly';
  startAt: IsoInstant;
  endAt: IsoInstant;
}

export interface Leg {
  km: number;
  driveMin: number;
  /** Not yet routed: shown as "about". */
  estimated: boolean;
  rests: Rest[];
}

/** In a draft, `sequence`, `leg`, `eta` and the lateness are those of the last Optimize. */
export interface Stop extends StopDetails, StopLocation {
  id: string;
  routeId: string;
  kind: StopKind;
  roadProblem: RoadProblem | null;
  /** The number on the pin and the parcel, from 1. It is fixed once the route starts. */
  sequence: number | null;
  /** The drive that arrives here. */
  leg: Leg | null;
  /** Written with the stop's own offset, so its text holds the local day and time. */
  eta: IsoInstant | null;
  waitMin: number;
  late: boolean;
  lateMin: number;
  status: StopStatus;
  /** Whether the driver really arrived in time. Null until attempted, and without a window. */
  onTime: boolean | null;
  failReason: string | null;
  arrivedAt: IsoInstant | null;
  completedAt: IsoInstant | null;
}

/** A route with its stops: the unit that rules change and storage saves. Never mutated. */
export interface Plan {
  route: Route;
  start: Stop;
  /** In driving order. */
  visits: Stop[];
  end: Stop | null;
}

export type VehicleType = 'car' | 'van' | 'truck';

/** What routing needs to know of a vehicle. */
export interface VehicleLimits {
  type: VehicleType;
  maxSpeedKmh: number | null;
  heightM: number | null;
  weightT: number | null;
  avoidTolls: boolean;
}

export type DriverHours =
  | { kind: 'none' | 'eu' | 'us' }
  | {
      kind: 'workday';
      dayStart: ClockTime;
      dayEnd: ClockTime;
      lunchAt: ClockTime;
      lunchMin: number;
    };

export interface VehicleProfile extends VehicleLimits {
  id: string;
  name: string;
  hours: DriverHours;
}

export interface Proof {
  id: string;
  stopId: string;
  /** Names relative to the photo folder, which iOS moves on every update. */
  photoUris: string[];
  signatureSvg: string | null;
  recipientName: string;
  comment: string;
  capturedAt: IsoInstant;
  lat: number | null;
  lon: number | null;
}

export type ImportSource =
  'image' | 'voice' | 'csv' | 'xlsx' | 'contacts' | 'paste';

export interface ImportBatch {
  id: string;
  routeId: string;
  source: ImportSource;
  rowCount: number;
  acceptedCount: number;
  createdAt: IsoInstant;
}

export type Units = 'km' | 'mi';
