import { isAxiosError } from 'axios';
import type {
  Failure,
  FailureCode,
} from './generated/routeOptimizerAPI.schemas';

/** Every failed call ends as this. `no_response` and `refused` are for replies that are not our envelope. */
export class ApiError extends Error {
  constructor(
    readonly code: FailureCode | 'no_response' | 'refused' | 'cancelled',
    message: string,
    readonly retryAfterMs: number | null = null
  ) {
    super(message);
  }
}

export function toApiError(error: unknown): ApiError {
  if (!isAxiosError<Partial<Failure>>(error))
    return new ApiError('no_response', String(error));
  if (error.code === 'ERR_CANCELED')
    return new ApiError('cancelled', 'The call was cancelled.');
  if (!error.response)
    return new ApiError('no_response', 'The server did not answer.');
  const { data, status, headers } = error.response;
  const retryAfterSeconds = Number(headers['retry-after']);
  return new ApiError(
    data?.code ?? 'refused',
    data?.message ?? `The server answered with status ${status}.`,
    Number.isFinite(retryAfterSeconds) ? retryAfterSeconds * 1000 : null
  );
}
