import { builtinModules } from 'node:module';
import { join } from 'node:path';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { directionZones, sourceZones } from './scripts/importZones.js';

const SOURCE = ['{core,backend,cli,frontend}/src/**'];
const TESTS = [
  '**/*.{test,preview}.{ts,tsx}',
  '**/test[A-Z]*.{ts,tsx}',
  '**/*[fF]ixtures{.ts,.tsx,/**}',
  '**/testing/**',
];
// After other words, "#101" is a house number.
const HEX_COLOUR =
  '/(^|[:=("\\[] ?)#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})\\b/i';

const TEST_ONLY_IMPORTS = {
  regex:
    '\\.(test|preview)$|/preview/|[fF]ixtures$|/test[A-Z]\\w*$|/testing(/|$)|^@test/|^(vitest|fast-check)(/|$)',
  message: 'Previews, fixtures and mocks stay out of the product.',
};
const PLATFORM_IMPORTS = {
  // "buffer" is the npm package of that name.
  regex: `^(node:|@route-optimizer/|@?react|@?expo|axios$|(${builtinModules.filter((name) => name !== 'buffer').join('|')})$)`,
  message:
    'core is pure: no other package of ours, and no Node, React or network.',
};

// A later block replaces a rule's options instead of adding to them, so each block repeats what it keeps.
export default defineConfig([
  globalIgnores([
    '**/{dist,generated,.expo,test-results,playwright-report}/',
    'frontend/{ios,android}/',
  ]),
  expo,
  {
    settings: {
      'import/resolver': {
        typescript: {
          project: join(import.meta.dirname, 'frontend/tsconfig.json'),
        },
      },
    },
    rules: {
      // These parse every imported package, and tsc reports the same faults.
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
      'import/no-restricted-paths': ['error', { zones: directionZones }],
    },
  },
  {
    // React's and Expo's rules are slow, and concern only the app.
    ignores: ['frontend/{src,test}/**', 'frontend/index.ts'],
    rules: Object.fromEntries(
      expo
        .flatMap((block) => Object.keys(block.rules ?? {}))
        .filter((rule) => /^(react|expo)/.test(rule))
        .map((rule) => [rule, 'off'])
    ),
  },
  {
    files: ['frontend/test/**'],
    languageOptions: {
      globals: {
        jest: 'readonly',
        afterAll: 'readonly',
        beforeEach: 'readonly',
        Buffer: 'readonly',
      },
    },
  },
  {
    files: SOURCE.map((folder) => `${folder}/*.{ts,tsx}`),
    ignores: TESTS,
    rules: {
      'no-console': 'error',
      'import/no-relative-packages': 'error',
      'no-restricted-imports': ['error', { patterns: [TEST_ONLY_IMPORTS] }],
      'import/no-restricted-paths': [
        'error',
        { zones: [...directionZones, ...sourceZones] },
      ],
    },
  },
  {
    files: ['core/src/**/*.ts'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [TEST_ONLY_IMPORTS, PLATFORM_IMPORTS] },
      ],
      'no-restricted-globals': ['error', 'process', 'Buffer', 'fetch'],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Pass the clock in.' },
        { object: 'Math', property: 'random', message: 'Pass a seed in.' },
      ],
    },
  },
  {
    files: ['frontend/src/**/*.{ts,tsx}'],
    ignores: [...TESTS, 'frontend/src/shared/config/tokens.ts'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: `Literal[value=${HEX_COLOUR}], TemplateElement[value.raw=${HEX_COLOUR}]`,
          message: 'Take colours from shared/config/tokens.ts.',
        },
        {
          selector:
            'JSXAttribute ArrowFunctionExpression > BlockStatement[body.length=0]',
          message: 'Leave the handler out, so that its control is not drawn.',
        },
      ],
    },
  },
]);
