import type { Failure } from '../generated';

const HTTP_STATUS: Record<Failure['code'], number> = {
  invalid_request: 400,
  unauthorized: 401,
  forbidden_origin: 403,
  not_found: 404,
  too_large: 413,
  unreadable_image: 422,
  unsupported_vehicle: 422,
  rate_limited: 429,
  internal: 500,
  busy: 503,
  upstream_down: 503,
};

interface ApiErrorOptions extends ErrorOptions {
  fields?: Failure['fields'];
  retryAfterSeconds?: number;
}

/** Becomes the Failure envelope. Its message goes to the caller and never into the log. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly status: number;
  readonly fields: Failure['fields'];
  /** Sent with 429 and 503 only. */
  readonly retryAfterSeconds: number;

  constructor(
    readonly code: Failure['code'],
    message: string,
    options: ApiErrorOptions = {}
  ) {
    super(message, options);
    this.status = HTTP_STATUS[code];
    this.fields = options.fields;
    this.retryAfterSeconds = options.retryAfterSeconds ?? 1;
  }
}
