// npm start: the backend with the browser build, and with --lan the app for a phone too.
import { renderUnicodeCompact } from 'uqr';
import {
  commandWithServeOptions,
  lanAddresses,
  parsePort,
  runServer,
  stopSignal,
  type ServeFlags,
} from '../cli/src/serve';
import { runExpo, updateBrowserBuild, WEB_DIR } from './browserBuild';

const EXPO_PORT = 8081;

function serveToPhones(
  port: number,
  expoPort: number,
  token: string,
  signal: AbortSignal
): void {
  const [address] = lanAddresses();
  const host = process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? address;
  if (!host) {
    process.stderr.write(
      'This machine is on no network, so no phone can reach it.\n'
    );
    return;
  }
  const expo = runExpo(['start', '--go', '--port', String(expoPort)], {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: {
      EXPO_PUBLIC_SERVER_URL: `http://${host}:${port}`,
      REACT_NATIVE_PACKAGER_HOSTNAME: host,
    },
  });
  signal.addEventListener('abort', () => expo.kill());
  expo.on('exit', () => {
    if (!signal.aborted)
      process.stderr.write(
        'Expo has stopped. If its port is in use, choose another with --expo-port.\n'
      );
  });
  // Expo gives its bundle to anyone on the network, so the token travels in the link instead.
  const link = `exp://${host}:${expoPort}/--/?token=`;
  process.stdout.write(
    process.stdout.isTTY
      ? `\nScan this with a phone that has Expo Go:\n${renderUnicodeCompact(link + token, { border: 2 })}\n`
      : `In Expo Go, open ${link} followed by the token.\n`
  );
}

async function start(
  { expoPort, ...flags }: ServeFlags & { expoPort: number },
  command: ReturnType<typeof commandWithServeOptions>
): Promise<void> {
  const signal = stopSignal();
  const web = updateBrowserBuild(signal).then(() => WEB_DIR);
  // The server reports a failure, once its region is safely built.
  web.catch(() => undefined);
  const server = await runServer(command, { ...flags, web }, signal);
  if (flags.lan && server.lan)
    serveToPhones(server.port, expoPort, server.lan.token, signal);
}

// npm runs scripts in the checkout, and paths are meant from where the user typed them.
process.chdir(process.env.INIT_CWD ?? '.');
await commandWithServeOptions('npm start --')
  .option(
    '--expo-port <number>',
    'with --lan, where phones load the app from',
    parsePort,
    EXPO_PORT
  )
  .action(start)
  .parseAsync();
