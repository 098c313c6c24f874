import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: './server/openapi.json',
  output: 'core/api/generated',
  plugins: [
    '@hey-api/typescript',
    '@hey-api/sdk',
    { name: '@hey-api/client-axios', throwOnError: true },
    {
      name: '@tanstack/react-query',
      infiniteQueryOptions: false,
      infiniteQueryKeys: false,
      mutationOptions: false,
    },
  ],
});
