import { defineConfig } from 'orval';

export default defineConfig({
  app: {
    input: '../backend/openapi.yaml',
    output: {
      mode: 'tags',
      client: 'axios-functions',
      target: './src/shared/api/generated',
      clean: true,
      override: {
        mutator: { path: './src/shared/api/request.ts', name: 'request' },
      },
    },
  },
});
