import { defineConfig } from 'orval';

export default defineConfig({
  kinline: {
    input: './server/openapi.json',
    output: {
      target: './app/src/api/generated/kinline.ts',
      mode: 'tags',
      client: 'axios-functions',
      clean: true,
      override: { mutator: { path: './app/src/api/httpClient.ts', name: 'sendRequest' } },
    },
  },
});
