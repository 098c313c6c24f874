import type { AppContext } from '../../core/context.ts';
import { createJobHandler, type JobHandler } from '../../core/jobs.ts';
import { deleteExpiredAttempts } from './attempt-repository.ts';
import { sendPasswordMailJob } from './jobs.ts';
import { deleteExpiredPasswordTokens } from './password-repository.ts';
import { sendPasswordMail } from './password-service.ts';
import { deleteExpiredSessions } from './session-repository.ts';

async function purgeExpiredAuthRows({ database, clock }: AppContext): Promise<void> {
  const now = clock.now();
  await deleteExpiredSessions(database, now);
  await deleteExpiredPasswordTokens(database, now);
  await deleteExpiredAttempts(database, now);
}

export const authJobHandlers: JobHandler[] = [
  { ...createJobHandler(sendPasswordMailJob, sendPasswordMail), sendsMail: true },
  { name: 'purgeExpiredAuthRows', schedule: '40 * * * *', run: purgeExpiredAuthRows },
];
