import type { Language } from '../../core/language.ts';
import type { Mail } from '../../core/mailer.ts';
import type { PasswordLinkPurpose, PasswordMailRequest } from './jobs.ts';

interface MailText {
  subject: string;
  instruction: string;
  footer: string;
}

const GREETINGS: Record<Language, string> = { en: 'Hello', vi: 'Xin chào' };

const MAIL_TEXTS: Record<Language, Record<PasswordLinkPurpose, MailText>> = {
  en: {
    reset: {
      subject: 'Reset your Rostra password',
      instruction: 'Open this link within 1 hour to choose a new password:',
      footer: 'If you did not ask for this, ignore this message. Your password stays the same.',
    },
    invitation: {
      subject: 'Your Rostra account is ready',
      instruction: 'Open this link within 7 days to choose your password:',
      footer: 'Then sign in to the Rostra app with this e-mail address.',
    },
  },
  vi: {
    reset: {
      subject: 'Đặt lại mật khẩu Rostra',
      instruction: 'Hãy mở liên kết này trong vòng 1 giờ để đặt mật khẩu mới:',
      footer: 'Nếu bạn không yêu cầu, hãy bỏ qua thư này. Mật khẩu của bạn không thay đổi.',
    },
    invitation: {
      subject: 'Tài khoản Rostra của bạn đã sẵn sàng',
      instruction: 'Hãy mở liên kết này trong vòng 7 ngày để đặt mật khẩu:',
      footer: 'Sau đó đăng nhập ứng dụng Rostra bằng địa chỉ e-mail này.',
    },
  },
};

export function buildPasswordMail(
  recipient: { email: string; fullName: string },
  { purpose, language }: PasswordMailRequest,
  link: string,
): Mail {
  const { subject, instruction, footer } = MAIL_TEXTS[language][purpose];
  const greeting = `${GREETINGS[language]} ${recipient.fullName},`;
  return { to: recipient.email, subject, text: [greeting, instruction, link, footer].join('\n\n') };
}
