import { renderHook } from '@testing-library/react-native';

import { useIdempotentBody } from './useIdempotentBody';

async function countDistinctKeys(attempts) {
  const { result } = renderHook(useIdempotentBody);
  const keys = new Set();
  for (const { body, hasTimedOut } of attempts) {
    const sendBody = async ({ idempotencyKey }) => {
      keys.add(idempotencyKey);
      if (hasTimedOut) throw new Error('Timeout');
    };
    await result.current(body, sendBody).catch(() => {});
  }
  return keys.size;
}

test('a retry of a failed body repeats its key', async () => {
  expect(
    await countDistinctKeys([{ body: { text: 'a' }, hasTimedOut: true }, { body: { text: 'a' } }]),
  ).toBe(1);
});

test('an edited body gets a new key', async () => {
  expect(
    await countDistinctKeys([{ body: { text: 'a' }, hasTimedOut: true }, { body: { text: 'b' } }]),
  ).toBe(2);
});

test('the same body after a success gets a new key', async () => {
  expect(await countDistinctKeys([{ body: { text: 'a' } }, { body: { text: 'a' } }])).toBe(2);
});
