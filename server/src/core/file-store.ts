import { createWriteStream } from 'node:fs';
import { mkdir, open, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

export interface FileStore {
  /** Stores the whole of `content` under `key`, or nothing if it throws. */
  writeFile(key: string, content: Readable, sizeBytes: number): Promise<void>;
  readFile(key: string): Promise<Readable>;
  /** Succeeds when `key` is absent. */
  deleteFile(key: string): Promise<void>;
}

export function createDiskFileStore(storageDirectory: string): FileStore {
  const getFilePath = (key: string): string => path.join(storageDirectory, key.slice(0, 2), key);
  const getTemporaryPath = (key: string): string => `${getFilePath(key)}.partial`;

  return {
    async writeFile(key, content) {
      const filePath = getFilePath(key);
      const temporaryPath = getTemporaryPath(key);
      await mkdir(path.dirname(filePath), { recursive: true });
      try {
        await pipeline(content, createWriteStream(temporaryPath, { flush: true, mode: 0o600 }));
        await rename(temporaryPath, filePath);
      } finally {
        await rm(temporaryPath, { force: true });
      }
    },
    async readFile(key) {
      const fileHandle = await open(getFilePath(key));
      return fileHandle.createReadStream();
    },
    async deleteFile(key) {
      await rm(getFilePath(key), { force: true });
      // Left behind by a process that was killed during the write.
      await rm(getTemporaryPath(key), { force: true });
    },
  };
}
