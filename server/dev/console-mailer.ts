import type { Mailer } from '../src/core/mailer.ts';

export const consoleMailer: Mailer = {
  sendMail({ to, subject, text }) {
    console.log(`\n--- Mail to ${to}: ${subject} ---\n${text}\n---\n`);
    return Promise.resolve();
  },
};
