import { expect, test } from 'vitest';

import { createSmtpMailer } from '../../src/core/mailer.ts';
import { startSmtpServer } from '../support/smtp-server.ts';

async function deliverMail(mail) {
  const { url, deliveries } = await startSmtpServer();
  await createSmtpMailer(url, 'rostra@example.edu').sendMail(mail);
  return deliveries[0];
}

test('mail reaches the SMTP server', async () => {
  const delivery = await deliverMail({
    to: 'anh@example.edu',
    subject: 'Reset',
    text: 'Open the link',
  });
  expect(delivery).toEqual({
    recipients: ['anh@example.edu'],
    message: expect.stringContaining('Open the link'),
  });
});

test('a line break in the subject adds no header', async () => {
  const { message } = await deliverMail({
    to: 'anh@example.edu',
    subject: 'Reset\r\nCc: other@example.edu',
    text: '',
  });
  expect(message).not.toMatch(/^Cc:/m);
});
