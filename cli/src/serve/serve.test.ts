import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { expect, onTestFinished, test, vi } from 'vitest';
import { announcement } from './announcement';
import { progressDisplay } from './progressDisplay';

function serve(...args) {
  const main = fileURLToPath(new URL('../main.ts', import.meta.url));
  const child = spawn(process.execPath, [
    '--import',
    'tsx',
    main,
    'serve',
    '--port',
    '0',
    ...args,
  ]);
  onTestFinished(() => child.kill('SIGKILL'));
  const run = { child, output: '', closed: once(child, 'close') };
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', (text) => (run.output += text));
  return run;
}

test('serves until it is asked to end, then exits by itself', async () => {
  const run = serve('--stand-in');
  const url = await vi.waitUntil(
    () => /Ready at (\S+)/.exec(run.output)?.[1],
    60_000
  );
  expect((await fetch(`${url}/status`)).status).toBe(200);
  run.child.kill('SIGTERM');
  expect(await run.closed).toEqual([0, null]);
});

test.each([
  [
    ['--region', 'missing.osm.pbf'],
    'error: There is no file at missing.osm.pbf.\n',
  ],
  [['--port', '80a'], 'A port is a whole number from 0 to 65535.\n'],
  [['--web', 'missing'], 'error: missing holds no index.html.\n'],
])('refuses %j with its cause and no stack', async (args, cause) => {
  const run = serve(...args);
  expect(await run.closed).toEqual([1, null]);
  expect(run.output.slice(-cause.length)).toBe(cause);
});

test('names the demo town as one, and shows the token on a terminal only', () => {
  const server = {
    url: 'http://localhost:8790',
    port: 8790,
    lan: { token: 'SECRET', tokenPath: '/config/token' },
    status: { region: { name: 'Wrenford', demo: true }, sources: {} },
  };
  expect(announcement(server, true)[0]).toContain('made-up demo town');
  expect(announcement(server, true).at(-1)).toBe(
    'Ready at http://localhost:8790/#token=SECRET'
  );
  expect(announcement(server, false).join()).not.toContain('SECRET');
});

test('progress takes few lines in a log', () => {
  let text = '';
  const show = progressDisplay({
    isTTY: false,
    write: (line) => (text += line),
  });
  for (let done = 0; done <= 1000; done++) show('roads', done / 1000);
  expect(text.match(/\d+%\n/g)).toEqual([
    '0%\n',
    '25%\n',
    '50%\n',
    '75%\n',
    '100%\n',
  ]);
});
