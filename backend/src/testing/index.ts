import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startServer, type RunningServer, type ServerOptions } from '../server';

export { valhallaConfig } from '../roads/testing/valhallaConfig';
export {
  buildValhallaTiles,
  valhallaServer,
} from '../roads/testing/valhallaServer';

/**
 * A real server on a free port, on the demo town unless told otherwise. The test files of one run
 * share a parent process, and so a cache: the first builds a region and the others wait for it.
 */
export function startTestServer(
  options: ServerOptions = {}
): Promise<RunningServer> {
  const cacheDir = join(
    tmpdir(),
    'route-optimizer-tests',
    String(process.ppid)
  );
  return startServer({ cacheDir, ...options });
}
