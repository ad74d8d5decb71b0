import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ApiError, type Logger } from '../common';
import type { Failure } from '../generated';

export const MAX_BODY_BYTES = 2 ** 20;

function toApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) return error;
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    return new ApiError(
      'too_large',
      `A request body may have at most ${MAX_BODY_BYTES / 2 ** 20} MB.`
    );
  }
  if (error.code === 'FST_ERR_CTP_INVALID_MEDIA_TYPE') {
    return new ApiError(
      'invalid_request',
      'Send the body as application/json.'
    );
  }
  const isCallersFault = (error.statusCode ?? 500) < 500;
  return isCallersFault
    ? new ApiError('invalid_request', error.message)
    : new ApiError('internal', 'The server failed. Its log has this trace id.');
}

/** The frames alone: a library's message may quote the request. */
function withoutMessage({ name, message, stack = '' }: Error): string {
  const frames = stack
    .replace(message, '')
    .split('\n')
    .filter((line) => /^\s+at /.test(line));
  return [name, ...frames].join('\n');
}

/** Answers any error with the Failure envelope, and logs it by route pattern and code only. */
export function sendFailure(
  log: Logger,
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply
): FastifyReply {
  const { code, message, fields, status, retryAfterSeconds } =
    toApiError(error);
  const callerLeft = reply.raw.destroyed;
  if (!callerLeft && code !== 'not_found') {
    const line = `${request.method} ${request.routeOptions.url ?? '-'} ${status} ${code} ${request.id}`;
    log.warn(code === 'internal' ? `${line} ${withoutMessage(error)}` : line);
  }
  if (status === 429 || status === 503)
    reply.header('retry-after', retryAfterSeconds);
  // Closing on a caller that is still sending can lose the answer, so the rest is read and dropped.
  if (status === 413) reply.removeHeader('connection');
  if (status === 401) reply.header('www-authenticate', 'Bearer');
  const failure: Failure = { code, message, traceId: request.id, fields };
  return reply.code(status).send(failure);
}
