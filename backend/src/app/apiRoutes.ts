import { gunzipSync } from 'node:zlib';
import multipart from '@fastify/multipart';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { ApiError } from '../common';
import type {
  GeocodeBatchRequest,
  GeocodeRequest,
  LegsRequest,
  MatrixRequest,
} from '../generated';
import { MAX_IMAGE_BYTES, serverStopping } from '../recognition';
import { OPERATIONS, validatorFor, type Operation } from './contract';
import { withinMatrixLimits } from './matrixLimits';
import type { Services } from './services';

/** Uploads are held whole in memory, so their number is capped before they are read. */
const MAX_UPLOADS_AT_ONCE = 6;

type Handler = (
  request: FastifyRequest,
  reply: FastifyReply
) => Promise<unknown>;

function whileCallerWaits(reply: FastifyReply): AbortSignal {
  const controller = new AbortController();
  reply.raw.once('close', () => {
    if (!reply.raw.writableFinished) controller.abort();
  });
  return controller.signal;
}

async function sendTile(
  services: Services,
  request: FastifyRequest,
  reply: FastifyReply
): Promise<FastifyReply> {
  const { z, x, y } = request.params as Record<'z' | 'x' | 'y', number>;
  if (Math.max(x, y) >= 2 ** z) {
    throw new ApiError(
      'invalid_request',
      `x and y must be below ${2 ** z} at zoom ${z}.`
    );
  }
  const tile = await services.tile(z, x, y);
  if (!tile) return reply.code(204).send();
  reply.type('application/x-protobuf');
  return request.headers['accept-encoding']?.includes('gzip')
    ? reply.header('content-encoding', 'gzip').send(tile)
    : reply.send(gunzipSync(tile));
}

async function readImage(request: FastifyRequest): Promise<Buffer> {
  const expected =
    'Send multipart/form-data with one file, in a field named "image".';
  try {
    const part = await request.file();
    if (part?.fieldname === 'image') return await part.toBuffer();
  } catch (error) {
    if (
      error instanceof request.server.multipartErrors.RequestFileTooLargeError
    ) {
      throw new ApiError(
        'too_large',
        `An image may have at most ${MAX_IMAGE_BYTES / 2 ** 20} MB.`
      );
    }
    throw new ApiError('invalid_request', expected, { cause: error });
  }
  throw new ApiError('invalid_request', expected);
}

function createHandlers(
  services: Services,
  uploads: Set<AbortController>
): Record<Operation['id'], Handler> {
  return {
    async getStatus() {
      await services.checkHealth?.();
      return services.status();
    },
    getTile: async (request, reply) => sendTile(services, request, reply),
    geocode: ({ body }, reply) =>
      services.geocode(body as GeocodeRequest, whileCallerWaits(reply)),
    geocodeBatch: ({ body }, reply) =>
      services.geocodeBatch(
        body as GeocodeBatchRequest,
        whileCallerWaits(reply)
      ),
    getMatrix: ({ body, ip }, reply) =>
      services.matrix(
        withinMatrixLimits(body as MatrixRequest),
        whileCallerWaits(reply),
        ip
      ),
    getLegs: ({ body, ip }, reply) =>
      services.legs(body as LegsRequest, whileCallerWaits(reply), ip),
    async recognizeText(request, reply) {
      if (uploads.size >= MAX_UPLOADS_AT_ONCE) {
        throw new ApiError(
          'busy',
          'The server is receiving other images. Try again in a moment.'
        );
      }
      const upload = new AbortController();
      const signal = AbortSignal.any([upload.signal, whileCallerWaits(reply)]);
      uploads.add(upload);
      try {
        return await services.recognize(await readImage(request), signal);
      } finally {
        uploads.delete(upload);
      }
    },
  };
}

/** Serves every operation of the OpenAPI file, validated by that file's schemas. */
export async function serveOperations(
  api: FastifyInstance,
  services: Services
): Promise<void> {
  await api.register(multipart, {
    limits: {
      fileSize: MAX_IMAGE_BYTES,
      files: 1,
      fields: 4,
      fieldSize: 1024,
      parts: 5,
    },
  });
  const uploads = new Set<AbortController>();
  // Other calls are short enough to finish while the server closes.
  api.addHook('preClose', async () => {
    for (const upload of uploads) upload.abort(serverStopping());
  });
  const handlers = createHandlers(services, uploads);
  for (const { id, method, url, paramsSchema, bodySchema } of OPERATIONS) {
    const checkParams = paramsSchema && validatorFor(paramsSchema, 'params');
    const checkBody = bodySchema && validatorFor(bodySchema);
    api.route({
      method,
      url,
      exposeHeadRoute: false,
      async handler(request, reply) {
        const refusal =
          checkParams?.(request.params) ?? checkBody?.(request.body);
        if (refusal) throw refusal;
        return handlers[id](request, reply);
      },
    });
  }
}
