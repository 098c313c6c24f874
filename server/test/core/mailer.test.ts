import { once } from 'node:events';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';
import { expect, test } from 'vitest';

import { createSmtpMailer } from '../../src/core/mailer.ts';

async function deliverMail(mail) {
  let delivery;
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, callback) {
      delivery = {
        recipients: envelope.rcptTo.map(({ address }) => address),
        message: await text(stream),
      };
      callback();
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const mailer = createSmtpMailer(
    `smtp://127.0.0.1:${listener.address().port}`,
    'rostra@example.edu',
  );
  await mailer.sendMail(mail).finally(() => smtpServer.close());
  return delivery;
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
