import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: './server/openapi.json',
  output: 'core/api/generated',
  parser: { filters: { orphans: false } },
  plugins: [
    '@hey-api/typescript',
    '@hey-api/sdk',
    { name: '@hey-api/client-axios', throwOnError: true },
    '@tanstack/react-query',
  ],
});
