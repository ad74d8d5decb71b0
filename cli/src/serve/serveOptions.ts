import { isIP } from 'node:net';
import { Command, InvalidArgumentError, Option } from 'commander';
import type { ServerOptions, Vehicle } from '@route-optimizer/backend';

const DEFAULT_PORT = 8790;

export interface ServeFlags extends Omit<
  ServerOptions,
  'webDir' | 'cacheDir' | 'osrm'
> {
  osrmUrl?: string;
  osrmVehicle: Vehicle['type'];
  port: number;
  web?: string;
  cache?: string;
}

export function parsePort(text: string): number {
  if (!/^\d+$/.test(text) || Number(text) > 65535) {
    throw new InvalidArgumentError('A port is a whole number from 0 to 65535.');
  }
  return Number(text);
}

function parseUrl(text: string): string {
  if (!/^https?:\/\//i.test(text) || !URL.canParse(text)) {
    throw new InvalidArgumentError(
      'Give a URL that starts with http:// or https://.'
    );
  }
  return text;
}

function parseAddresses(text: string): string {
  if (!text.split(',').every((address) => isIP(address.trim())))
    throw new InvalidArgumentError('Give IP addresses, parted by commas.');
  return text;
}

function addOrigin(text: string, origins: string[] = []): string[] {
  return [...origins, new URL(parseUrl(text)).origin];
}

function sourceOption(flags: string, description: string): Option {
  return new Option(flags, description).conflicts('standIn');
}

function urlOption(flags: string, description: string): Option {
  return sourceOption(flags, description).argParser(parseUrl);
}

export function commandWithServeOptions(name: string): Command {
  return new Command(name)
    .addOption(
      sourceOption(
        '--region <file-or-url>',
        'an OpenStreetMap .osm.pbf extract (default: a demo town)'
      )
    )
    .addOption(sourceOption('--refresh', "download the region's URL again"))
    .option(
      '--cache <dir>',
      "where built regions are kept (default: the user's cache folder)"
    )
    .option('--port <number>', 'the port to listen on', parsePort, DEFAULT_PORT)
    .option('--lan', 'listen on the network too, and demand a token')
    .option(
      '--behind-proxy [addresses]',
      "demand a token, and take clients' addresses from a proxy on this machine or at these addresses",
      parseAddresses
    )
    .option(
      '--allow-origin <origin>',
      'let a page from this origin call the API; may be repeated',
      addOrigin
    )
    .option('--stand-in', 'serve made-up answers, for tests')
    .optionsGroup('Outside sources:')
    .addOption(
      urlOption('--photon-url <url>', 'geocode with this Photon server')
    )
    .addOption(
      urlOption('--valhalla-url <url>', 'route with this Valhalla server')
    )
    .addOption(
      urlOption('--osrm-url <url>', 'route one vehicle with this OSRM server')
    )
    .addOption(
      sourceOption(
        '--osrm-vehicle <type>',
        "the built-in vehicle that OSRM's data was prepared for"
      )
        .choices(['car', 'van', 'truck'])
        .default('car')
    )
    .addOption(
      urlOption(
        '--weather-url <url>',
        'take forecasts from this Open-Meteo server'
      )
    )
    .addOption(
      sourceOption(
        '--traffic-profile <file>',
        'typical traffic by day and hour, as JSON'
      )
    )
    .addOption(
      sourceOption('--speed-feed <file-or-url>', 'live speeds, as CSV')
    )
    .optionsGroup('Options:');
}
