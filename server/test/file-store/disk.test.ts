import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { afterAll } from 'vitest';

import { createDiskFileStore } from '../../src/core/file-store.ts';
import { defineFileStoreTests } from './contract.ts';

const storageDirectory = await mkdtemp(path.join(tmpdir(), 'rostra-test-'));
afterAll(() => rm(storageDirectory, { recursive: true }));

defineFileStoreTests(createDiskFileStore(storageDirectory));
