// Rewrites src/generated from openapi.yaml.
import { readFile, writeFile } from 'node:fs/promises';
import openapiTypes, { astToString } from 'openapi-typescript';
import { parse } from 'yaml';

const source = await readFile(
  new URL('../openapi.yaml', import.meta.url),
  'utf8'
);
const types = await openapiTypes(source, {
  rootTypes: true,
  rootTypesNoSchemaPrefix: true,
});
const folder = new URL('../src/generated/', import.meta.url);
await writeFile(
  new URL('index.ts', folder),
  `// Generated from openapi.yaml by scripts/generate.ts. Do not edit.\n${astToString(types)}`
);
await writeFile(
  new URL('openapi.json', folder),
  `${JSON.stringify(parse(source), null, 2)}\n`
);
