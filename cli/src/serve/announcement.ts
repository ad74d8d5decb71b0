import { networkInterfaces } from 'node:os';
import type { RunningServer } from '@route-optimizer/backend';

/** This machine's addresses on its networks, home-network ones first. */
export function lanAddresses(): string[] {
  return Object.values(networkInterfaces())
    .flatMap((addresses = []) => addresses)
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address)
    .sort(
      (a, b) =>
        Number(b.startsWith('192.168.')) - Number(a.startsWith('192.168.'))
    );
}

function regionLine({ status: { region, sources } }: RunningServer): string {
  if (sources.geocoding === 'stand-in')
    return 'Serving the stand-in: made-up positions and straight lines, for tests.';
  return region.demo
    ? `Serving ${region.name}, a made-up demo town. For real addresses, add --region FILE_OR_URL.`
    : `Serving ${region.name}. Map data © OpenStreetMap contributors.`;
}

/** What the operator reads once the server is up. The token is shown on a terminal, never in a log. */
export function announcement(
  server: RunningServer,
  isTerminal: boolean
): string[] {
  const { url, port, lan, listensOnNetwork } = server;
  if (!lan) return [regionLine(server), `Ready at ${url}`];
  return [
    regionLine(server),
    `Every call needs the token in ${lan.tokenPath}`,
    ...(listensOnNetwork ? lanAddresses() : []).map(
      (address) => `On your network: http://${address}:${port}`
    ),
    `Ready at ${url}${isTerminal ? `/#token=${lan.token}` : ''}`,
  ];
}
