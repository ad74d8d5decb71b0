import type {
  GeocodeBatchRequest,
  GeocodeRequest,
  LegsRequest,
  Matrix,
  MatrixRequest,
  RoutedLeg,
  Status,
  Suggestions,
  TextLine,
} from '../generated';

/** What the API is served from. Requests arrive validated, and `signal` fires when the caller leaves. */
export interface Services {
  /** Rejects when the server can no longer answer rightly. */
  checkHealth?: () => Promise<void>;
  status: () => Status;
  /** A gzipped vector tile. */
  tile: (z: number, x: number, y: number) => Promise<Uint8Array | null>;
  geocode: (
    request: GeocodeRequest,
    signal: AbortSignal
  ) => Promise<Suggestions>;
  geocodeBatch: (
    request: GeocodeBatchRequest,
    signal: AbortSignal
  ) => Promise<Suggestions[]>;
  matrix: (
    request: MatrixRequest,
    signal: AbortSignal,
    client: string
  ) => Promise<Matrix>;
  legs: (
    request: LegsRequest,
    signal: AbortSignal,
    client: string
  ) => Promise<RoutedLeg[]>;
  recognize: (image: Buffer, signal: AbortSignal) => Promise<TextLine[]>;
  close: () => Promise<void>;
}
