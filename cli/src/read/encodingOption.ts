import { CODE_PAGES } from '@route-optimizer/core/importing';
import { Option } from 'commander';

export function encodingOption(): Option {
  return new Option(
    '--encoding <name>',
    'of a CSV file that is not Unicode (default: windows-1252)'
  ).choices(Object.keys(CODE_PAGES));
}
