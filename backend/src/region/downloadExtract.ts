import { createWriteStream } from 'node:fs';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import axios from 'axios';
import { SetupError, type BuildInput } from '../common';

const SILENCE_TIMEOUT_MS = 60_000;

export async function downloadExtract(
  url: URL,
  {
    extractPath,
    onProgress,
    signal,
  }: Pick<BuildInput, 'extractPath' | 'onProgress' | 'signal'>
): Promise<void> {
  try {
    const { data } = await axios.get<Readable>(url.href, {
      responseType: 'stream',
      timeout: SILENCE_TIMEOUT_MS,
      onDownloadProgress: ({ progress = 0 }) => onProgress(progress),
      signal,
    });
    await pipeline(data, createWriteStream(extractPath), { signal });
  } catch (error) {
    signal.throwIfAborted();
    // The host alone, since the rest of an address may hold a password.
    throw new SetupError(
      `The download from ${url.host} failed: ${(error as Error).message}.`
    );
  }
}
