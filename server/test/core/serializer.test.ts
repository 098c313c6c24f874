import { expect, test } from 'vitest';
import { z } from 'zod';

import { compileSerializer } from '../../src/core/serializer.ts';

const serializeResponse = compileSerializer({
  schema: z.object({ items: z.array(z.object({ name: z.string() })) }),
  method: 'GET',
  url: '/staff',
});

test('a field that the response schema lacks is not sent', () => {
  const body = serializeResponse({ items: [{ name: 'An', passwordHash: 'secret' }] });
  expect(body).toBe('{"items":[{"name":"An"}]}');
});

test('a response that breaks its schema is not sent', () => {
  expect(() => serializeResponse({ items: [{ name: null }] })).toThrow(/schema/);
});
