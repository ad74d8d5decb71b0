import { InvalidArgumentError, Option } from 'commander';

function parseServer(text: string): string {
  if (!/^https?:\/\//i.test(text) || !URL.canParse(text))
    throw new InvalidArgumentError('Give a URL such as http://localhost:8790.');
  return text;
}

export function serverOption(): Option {
  return new Option('--server <url>', 'a running "route-optimizer serve"')
    .argParser(parseServer)
    .makeOptionMandatory();
}

export function tokenOption(): Option {
  return new Option('--token <token>', 'for a server started with --lan').env(
    'ROUTE_OPTIMIZER_TOKEN'
  );
}
