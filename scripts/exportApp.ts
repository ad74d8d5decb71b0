// exportApp.ts web|phones: the browser build, or proof that the Android and iOS bundles build.
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { runExpo, updateBrowserBuild } from './browserBuild';

async function exportForPhones(): Promise<void> {
  const folder = mkdtempSync(join(tmpdir(), 'phone-bundles-'));
  const expo = runExpo(
    [
      'export',
      '--platform=android',
      '--platform=ios',
      `--output-dir=${folder}`,
      // The Hermes compiler has no build for Linux on Arm.
      ...(process.arch === 'arm64' ? ['--no-bytecode'] : []),
    ],
    { stdio: 'inherit' }
  );
  const [code] = await once(expo, 'exit');
  rmSync(folder, { recursive: true, force: true });
  process.exitCode = code ?? 1;
}

await (process.argv[2] === 'phones' ? exportForPhones() : updateBrowserBuild());
