import { once } from 'node:events';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';

type SmtpMode = 'accepting' | 'refusing' | 'hanging';

/** Starts an SMTP server on loopback. A test changes `mode` to start or end a fault. */
export async function startSmtpServer(mode: SmtpMode = 'accepting') {
  const state = { url: '', mode, connectionCount: 0, deliveries: [] };
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onConnect(_session, callback) {
      state.connectionCount += 1;
      if (state.mode === 'accepting') callback();
      if (state.mode === 'refusing') callback(new Error('Service unavailable'));
    },
    async onData(stream, { envelope }, callback) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      state.deliveries.push({ recipients, message: await text(stream) });
      callback();
    },
  });
  // A killed client resets its connection.
  smtpServer.on('error', () => {});
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => smtpServer.close());
  state.url = `smtp://127.0.0.1:${listener.address().port}`;
  return state;
}
