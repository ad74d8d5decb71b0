import { ApiError } from '../../../common';

/** Refuses a caller whose turn has not come in time, and then skips its work. */
export function waitAtMost<T>(
  ms: number,
  enqueue: (turn: () => Promise<T>) => Promise<T>,
  work: () => Promise<T>
): Promise<T> {
  return new Promise((resolve, reject) => {
    let late: ApiError | undefined;
    const timer = setTimeout(() => {
      late = new ApiError('busy', 'The server is busy with other routes.');
      reject(late);
    }, ms);
    enqueue(() => {
      clearTimeout(timer);
      return late ? Promise.reject(late) : work();
    })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}
