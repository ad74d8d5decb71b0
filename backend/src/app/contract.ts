import { Ajv, type ErrorObject, type ValidateFunction } from 'ajv';
import { fullFormats } from 'ajv-formats/dist/formats.js';
import { ApiError } from '../common';
import type { operations } from '../generated';
import document from '../generated/openapi.json';

interface OperationObject {
  operationId: string;
  parameters?: { name: string; schema: object }[];
  requestBody?: { content: Partial<Record<string, { schema: object }>> };
}

export interface Operation {
  id: keyof operations;
  method: string;
  /** In Fastify's form, with `:name` for a parameter. */
  url: string;
  paramsSchema?: object;
  bodySchema?: object;
}

const PATHS: Record<string, Record<string, OperationObject>> = document.paths;

export const OPERATIONS: Operation[] = Object.entries(PATHS).flatMap(
  ([path, methods]) =>
    Object.entries(methods).map(
      ([method, { operationId, parameters, requestBody }]) => ({
        id: operationId as Operation['id'],
        method: method.toUpperCase(),
        url: path.replace(/\{(\w+)\}/g, ':$1'),
        paramsSchema: parameters && {
          type: 'object',
          properties: Object.fromEntries(
            parameters.map(({ name, schema }) => [name, schema])
          ),
        },
        bodySchema: requestBody?.content['application/json']?.schema,
      })
    )
);

const RFC_3339 = fullFormats['date-time'] as {
  validate: (text: string) => boolean;
};

function createAjv(coerceTypes: boolean): Ajv {
  return new Ajv({
    coerceTypes,
    validateSchema: false,
    keywords: ['components'],
    // The standard allows leap seconds, which no Date can hold.
    formats: {
      'date-time': (text) =>
        RFC_3339.validate(text) && !Number.isNaN(Date.parse(text)),
    },
  });
}

// Coercion in a body would turn a null latitude into the equator.
const VALIDATORS = { body: createAjv(false), params: createAjv(true) };

function refusal({
  instancePath,
  keyword,
  params,
  message,
}: ErrorObject): ApiError {
  const path = instancePath.slice(1).replaceAll('/', '.');
  const explanations: Partial<Record<string, string>> = {
    additionalProperties: `has no field called ${String(params.additionalProperty).slice(0, 40)}`,
    enum: `must be one of ${params.allowedValues?.map(String).join(', ')}`,
    format:
      'must be an instant such as 2027-03-02T08:00:00Z, with Z or an offset',
    maxItems: `must have at most ${params.limit} items`,
    maxLength: `must have at most ${params.limit} characters`,
  };
  const field = {
    path,
    message: explanations[keyword] ?? message ?? 'is not valid',
  };
  return new ApiError(
    'invalid_request',
    `${path || 'The body'} ${field.message}.`,
    {
      fields: [field],
    }
  );
}

/** Checks a value against a schema, which may refer to the OpenAPI file's components. */
export function validatorFor(
  schema: object,
  part: keyof typeof VALIDATORS = 'body'
): (value: unknown) => ApiError | undefined {
  let validate: ValidateFunction | undefined;
  return (value) => {
    // Compiled on first use, to keep start-up short.
    validate ??= VALIDATORS[part].compile({
      ...schema,
      components: document.components,
    });
    return validate(value) ? undefined : refusal(validate.errors![0]);
  };
}
