import { SetupError } from '../../../common';
import { HIERARCHY_TABLES, NETWORK_TABLES } from '../format';
import {
  hasTables,
  loadNetwork,
  readTables,
  writeNetwork,
  writeTables,
} from '../storage';
import { buildHierarchy } from './buildHierarchy';
import { buildNetwork } from './buildNetwork';
import { dissect } from './dissect';
import { between, inSteps } from './progress';
import type { ReadInput } from './readRoads';

const NETWORK_DONE = 0.25;
const DISSECTION_DONE = 0.85;

/** Writes the index in three stages, and skips those that a stopped build has finished. */
export async function buildGraph(input: ReadInput): Promise<void> {
  const dir = input.outputDir;
  const onProgress = inSteps(input.onProgress);
  const isRead = hasTables(dir, NETWORK_TABLES);
  const network = isRead
    ? loadNetwork(dir)
    : await buildNetwork({
        ...input,
        onProgress: between(onProgress, 0, NETWORK_DONE),
      });
  if (!network) throw new SetupError('The extract has no road to drive on.');
  if (!isRead) writeNetwork(dir, network);

  if (!hasTables(dir, ['dissection']))
    writeTables(dir, {
      dissection: dissect(
        network,
        between(onProgress, NETWORK_DONE, DISSECTION_DONE)
      ),
    });

  if (!hasTables(dir, HIERARCHY_TABLES)) {
    const { dissection } = readTables(dir, ['dissection']);
    writeTables(
      dir,
      buildHierarchy(
        network,
        dissection,
        between(onProgress, DISSECTION_DONE, 1)
      )
    );
  }
}
