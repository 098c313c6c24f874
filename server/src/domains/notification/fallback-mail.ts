import type { Language } from '../../core/language.ts';
import type { Mail } from '../../core/mailer.ts';
import type { NotificationText } from './kinds/definition.ts';

const MAIL_TEXTS: Record<Language, { mergedSubject: string; footer: string }> = {
  en: {
    mergedSubject: 'updates in Rostra',
    footer: 'Open Rostra for the details. You can turn these e-mails off in its Settings.',
  },
  vi: {
    mergedSubject: 'thông báo mới trong Rostra',
    footer: 'Hãy mở Rostra để xem chi tiết. Bạn có thể tắt loại e-mail này trong Cài đặt.',
  },
};

export function buildFallbackMail(to: string, language: Language, texts: NotificationText[]): Mail {
  const { mergedSubject, footer } = MAIL_TEXTS[language];
  const [firstText] = texts;
  return {
    to,
    subject: firstText && texts.length === 1 ? firstText.title : `${texts.length} ${mergedSubject}`,
    text: [...texts.map(({ title, body }) => `${title}\n${body}`), footer].join('\n\n'),
  };
}
