import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { parseS3Options } from '../../src/core/config.ts';
import { createS3FileStore } from '../../src/core/s3-file-store.ts';
import { defineFileStoreTests, writeBytes } from './contract.ts';

const options = parseS3Options(process.env);

defineFileStoreTests(createS3FileStore(options));

test('a refused write rejects with the status and the S3 error code', async () => {
  const store = createS3FileStore({ ...options, secretAccessKey: 'incorrect' });
  await expect(writeBytes(store, randomUUID())).rejects.toThrow('403 (SignatureDoesNotMatch)');
});
