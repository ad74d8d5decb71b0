import { defineConfig } from 'orval';

export default defineConfig({
  cli: {
    input: {
      target: '../backend/openapi.yaml',
      filters: { tags: ['geocoding', 'region', 'roads'] },
    },
    output: {
      client: 'axios-functions',
      target: './src/api/generated/index.ts',
      clean: true,
      override: { mutator: { path: './src/api/request.ts', name: 'request' } },
    },
  },
});
