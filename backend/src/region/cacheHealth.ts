import { existsSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { ApiError, isSqliteError, type Logger } from '../common';
import { isIntact, SEAL } from './RegionCache';

export interface CacheHealth<Part extends string> {
  /** Rejects, with what the operator must do, if a part has been damaged since it was opened. */
  check(): Promise<void>;
  /** Runs a call on a part. Its failure may show damage that no file's size or time does. */
  reading<Result>(
    part: Part,
    call: () => Result | Promise<Result>
  ): Promise<Result>;
}

export function watchCache<Part extends string>(
  dirs: Partial<Record<Part, string>>,
  log: Logger
): CacheHealth<Part> {
  let isLogged = false;

  async function check(): Promise<void> {
    for (const [part, dir] of Object.entries(dirs) as [Part, string][]) {
      // Open files outlive a folder that is deleted whole.
      if (!existsSync(dir) || (await isIntact(dir))) continue;
      const message = `The server's cache is damaged (${part}). Restart the server, which builds that part again.`;
      if (!isLogged) log.warn(message);
      isLogged = true;
      throw new ApiError('internal', message);
    }
  }

  return {
    check,
    async reading(part, call) {
      try {
        return await call();
      } catch (error) {
        const dir = dirs[part];
        if (dir && isSqliteError(error, 'corrupt', 'notADatabase'))
          await rm(join(dir, SEAL), { force: true });
        await check();
        throw error;
      }
    },
  };
}
