import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { FastifyInstance } from 'fastify';
import { runOnce } from 'graphile-worker';
import { afterAll, afterEach, beforeAll, beforeEach, inject, vi } from 'vitest';

import { createDevConfig, createDevContext } from '../../dev/context.ts';
import { dropDatabase } from '../../dev/databases.ts';
import { buildApp } from '../../src/app.ts';
import type { AppContext } from '../../src/core/context.ts';
import type { Mail } from '../../src/core/mailer.ts';
import type { StaffRow } from '../../src/database/schema/staff.ts';
import { issueTokens } from '../../src/domains/auth/authentication.ts';
import { createSession } from '../../src/domains/auth/session-service.ts';
import { buildWorkerOptions } from '../../src/worker.ts';
import { createUniversity } from '../factories/calendar.ts';
import { type ApiClient, createApiClient } from './api-client.ts';
import { createTestDatabase, deleteAllRows } from './databases.ts';
import { DEFAULT_CAMPUS_TIME, parseCampusTime } from './time.ts';

export class TestServer {
  app!: FastifyInstance;
  context!: AppContext;
  /** A client without an access token. */
  anonymous!: ApiClient;
  sentMails: Mail[] = [];
  private databaseName = '';
  private currentTime = parseCampusTime(DEFAULT_CAMPUS_TIME);

  get database() {
    return this.context.database;
  }

  /** Freezes the server's clock at `campusTime`. */
  setTime(campusTime: string) {
    this.currentTime = parseCampusTime(campusTime);
  }

  /** Returns a client whose access token stays valid when the clock moves. */
  async signIn(member: StaffRow) {
    const session = await createSession(this.context, member);
    return createApiClient(this.app, () => ({
      authorization: `Bearer ${issueTokens(this.app, this.context, session).accessToken}`,
    }));
  }

  /** Runs the due jobs until the queue has none. */
  runJobs() {
    return runOnce(buildWorkerOptions(this.context));
  }

  async skipJobDelays() {
    await this.database.$client.query(
      'update graphile_worker._private_jobs set run_at = now() where run_at > now()',
    );
  }

  /** Also runs the jobs that are delayed or waiting for a retry. */
  async runDelayedJobs() {
    await this.skipJobDelays();
    await this.runJobs();
  }

  async countStoredFiles() {
    const entries = await readdir(this.context.config.STORAGE_DIRECTORY, {
      recursive: true,
      withFileTypes: true,
    });
    return entries.filter((entry) => entry.isFile()).length;
  }

  async startApp(templateName = inject('templateName')) {
    this.databaseName = await createTestDatabase(templateName);
    const config = {
      ...createDevConfig(this.databaseName),
      STORAGE_DIRECTORY: await mkdtemp(path.join(tmpdir(), 'rostra-test-')),
    };
    this.context = {
      ...createDevContext(config, { now: () => this.currentTime }),
      mailer: { sendMail: async (mail) => void this.sentMails.push(mail) },
    };
    this.app = await buildApp(this.context);
    await this.app.ready();
    this.anonymous = createApiClient(this.app);
  }

  async resetState() {
    this.setTime(DEFAULT_CAMPUS_TIME);
    this.sentMails = [];
    const { STORAGE_DIRECTORY } = this.context.config;
    for (const entryName of await readdir(STORAGE_DIRECTORY)) {
      await rm(path.join(STORAGE_DIRECTORY, entryName), { recursive: true });
    }
    await deleteAllRows(this.database);
    await createUniversity(this.database);
  }

  async stopApp() {
    await this.app.close();
    this.context.logger.level = 'silent';
    await this.database.$client.end();
    await dropDatabase(this.databaseName);
    await rm(this.context.config.STORAGE_DIRECTORY, { recursive: true });
  }
}

/** Gives a test file its own app and database, emptied before each test. */
export function setUpTestServer() {
  const server = new TestServer();
  beforeAll(() => server.startApp());
  beforeEach(() => server.resetState());
  afterEach(() => void vi.restoreAllMocks());
  afterAll(() => server.stopApp());
  return server;
}
