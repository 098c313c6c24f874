import { randomBytes, randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';

import { expect, onTestFinished, test } from 'vitest';

import type { FileStore } from '../../src/core/file-store.ts';

export function writeBytes(store: FileStore, key: string, bytes = randomBytes(1024)) {
  return store.writeFile(key, Readable.from([bytes]), bytes.length);
}

/** The behaviour that every FileStore has. */
export function defineFileStoreTests(store: FileStore) {
  function createKey() {
    const key = randomUUID();
    onTestFinished(() => store.deleteFile(key));
    return key;
  }

  test.each([1, 20 * 1_048_576])('a file of %d bytes is read back unchanged', async (sizeBytes) => {
    const key = createKey();
    const bytes = randomBytes(sizeBytes);
    await writeBytes(store, key, bytes);
    expect(bytes.equals(await buffer(await store.readFile(key)))).toBe(true);
  });

  test('reading an absent key rejects before a stream is returned', async () => {
    await expect(store.readFile(createKey())).rejects.toThrow();
  });

  test('a write whose content stream fails stores nothing', async () => {
    async function* generateChunks() {
      yield randomBytes(65_536);
      throw new Error('Read failed');
    }
    const key = createKey();
    await expect(store.writeFile(key, Readable.from(generateChunks()), 131_072)).rejects.toThrow();
    await expect(store.readFile(key).then(buffer)).rejects.toThrow();
  });

  test('deleting a key leaves the other keys', async () => {
    const [deletedKey, otherKey] = [createKey(), createKey()];
    await writeBytes(store, deletedKey);
    await writeBytes(store, otherKey);
    await store.deleteFile(deletedKey);
    await expect(store.readFile(deletedKey)).rejects.toThrow();
    expect(await buffer(await store.readFile(otherKey))).toHaveLength(1024);
  });

  test('deleting an absent key succeeds', async () => {
    await expect(store.deleteFile(createKey())).resolves.toBeUndefined();
  });
}
