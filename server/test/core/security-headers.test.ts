import { expect, test } from 'vitest';

import { setUpTestServer } from '../support/server.ts';

const server = setUpTestServer();

test.each(['/health', '/me', '/unknown'])(
  'the response to %s has the security headers',
  async (url) => {
    const { headers } = await server.app.inject({ url });
    expect(headers).toMatchObject({
      'content-security-policy': expect.stringContaining("default-src 'self'"),
      'x-content-type-options': 'nosniff',
    });
  },
);
