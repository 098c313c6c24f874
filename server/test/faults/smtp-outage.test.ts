import { beforeEach, describe, expect, test, vi } from 'vitest';

import { createSmtpMailer } from '../../src/core/mailer.ts';
import { createNotification } from '../factories/notification.ts';
import { createStaff } from '../factories/staff.ts';
import { setUpTestServer } from '../support/server.ts';
import { startSmtpServer } from '../support/smtp-server.ts';

const server = setUpTestServer();
let lecturer;

beforeEach(async () => {
  server.context.logger.level = 'silent';
  lecturer = await createStaff(server.database);
});

function runJobsWithSmtp(smtpUrl: string) {
  const { sendMail } = createSmtpMailer(smtpUrl, 'rostra@example.edu');
  vi.spyOn(server.context.mailer, 'sendMail').mockImplementation(sendMail);
  return server.runDelayedJobs();
}

describe.each(['refusing', 'hanging'])('after the SMTP server has been %s', (mode) => {
  async function expectOneDeliveryAfterOutage() {
    const smtp = await startSmtpServer(mode);
    await runJobsWithSmtp(`${smtp.url}?greetingTimeout=300`);
    expect(smtp).toMatchObject({ connectionCount: 1, deliveries: [] });

    smtp.mode = 'accepting';
    // `runOnce` resolves before the failed job is unlocked.
    await vi.waitFor(async () => {
      await runJobsWithSmtp(smtp.url);
      expect(smtp.deliveries).toMatchObject([{ recipients: [lecturer.email] }]);
    }, 60_000);
  }

  test('a reset link is mailed once', async () => {
    const response = await server.anonymous.post('/auth/reset', { email: lecturer.email });
    expect(response.status).toBe(204);
    await expectOneDeliveryAfterOutage();
  });

  test('a notification is mailed once', async () => {
    await createNotification(server.context, lecturer);
    await expectOneDeliveryAfterOutage();
  });
});
