import { ApiError } from '../common';
import type { MatrixRequest } from '../generated';
import { MAX_MATRIX_SIDE } from '../roads';

/** The rules of a matrix request that a schema cannot state. */
export function withinMatrixLimits(request: MatrixRequest): MatrixRequest {
  const { coordinates, sources, targets } = request;
  for (const [path, indexes = []] of Object.entries({ sources, targets })) {
    if (indexes.some((index) => index >= coordinates.length)) {
      const message = `must be positions in coordinates, below ${coordinates.length}`;
      throw new ApiError('invalid_request', `${path} ${message}.`, {
        fields: [{ path, message }],
      });
    }
  }
  if (
    (sources ?? coordinates).length * (targets ?? coordinates).length >
    MAX_MATRIX_SIDE ** 2
  ) {
    throw new ApiError(
      'too_large',
      `One call takes at most ${MAX_MATRIX_SIDE} × ${MAX_MATRIX_SIDE} pairs. Ask in blocks, with sources and targets.`
    );
  }
  return request;
}
