import escapeHtml from 'escape-html';

import type { Language } from '../../core/language.ts';
import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from './schemas.ts';

export type PasswordPageState =
  | { view: 'form'; email: string; token: string; error?: 'lengthError' | 'mismatchError' }
  | { view: 'saved' | 'expired' };

const englishText = {
  form: { title: 'Choose a password', body: 'You will use it to sign in to Rostra.' },
  saved: {
    title: 'Password saved',
    body: 'Open the Rostra app and sign in with your new password.',
  },
  expired: {
    title: 'This link has expired',
    body: 'A link works once. To get a new one, tap “Forgot password?” in the Rostra app.',
  },
  email: 'University e-mail',
  password: `New password (${MIN_PASSWORD_LENGTH} characters or more)`,
  confirmation: 'Repeat the password',
  submit: 'Save password',
  lengthError: `Use ${MIN_PASSWORD_LENGTH} to ${MAX_PASSWORD_LENGTH} characters.`,
  mismatchError: 'The two passwords are different.',
};

const PAGE_TEXTS: Record<Language, typeof englishText> = {
  en: englishText,
  vi: {
    form: { title: 'Đặt mật khẩu', body: 'Bạn sẽ dùng mật khẩu này để đăng nhập Rostra.' },
    saved: {
      title: 'Đã lưu mật khẩu',
      body: 'Hãy mở ứng dụng Rostra và đăng nhập bằng mật khẩu mới.',
    },
    expired: {
      title: 'Liên kết đã hết hạn',
      body: 'Mỗi liên kết chỉ dùng một lần. Hãy chọn “Quên mật khẩu?” trong Rostra để nhận liên kết mới.',
    },
    email: 'E-mail của trường',
    password: `Mật khẩu mới (từ ${MIN_PASSWORD_LENGTH} ký tự)`,
    confirmation: 'Nhập lại mật khẩu',
    submit: 'Lưu mật khẩu',
    lengthError: `Hãy dùng từ ${MIN_PASSWORD_LENGTH} đến ${MAX_PASSWORD_LENGTH} ký tự.`,
    mismatchError: 'Hai mật khẩu không khớp.',
  },
};

const STYLESHEET = `
  :root { color-scheme: light dark; --page: #F5F6F8; --card: #FFF; --inset: #EEF0F4;
    --text: #111827; --secondary: #5B6472; --danger: #B91C1C; }
  @media (prefers-color-scheme: dark) { :root { --page: #09090B; --card: #18181B;
    --inset: #27272A; --text: #FAFAFA; --secondary: #A1A1AA; --danger: #F87171; } }
  * { box-sizing: border-box; }
  body { margin: 0; padding: 12vh 20px 20px; background: var(--page); color: var(--text);
    font: 15px/1.5 system-ui, sans-serif; }
  main { max-width: 400px; margin: auto; padding: 24px; border-radius: 24px;
    background: var(--card); box-shadow: 0 6px 16px #0B1B3B12; }
  h1 { margin: 16px 0 4px; font-size: 26px; line-height: 1.25; letter-spacing: -0.5px; }
  p { margin: 0; color: var(--secondary); }
  label { display: block; margin-top: 16px; font-size: 13px; font-weight: 600; color: var(--secondary); }
  input { width: 100%; height: 48px; margin-top: 6px; padding: 0 14px; border: 1px solid #8886;
    border-radius: 14px; background: none; color: var(--text); font-size: 16px; }
  input[readonly] { border: 0; background: var(--inset); }
  button { width: 100%; height: 54px; margin-top: 24px; border: 0; border-radius: 16px;
    background: #1D61E7; color: #FFF; font-size: 15px; font-weight: 700; }
  [role=alert] { margin-top: 12px; color: var(--danger); font-weight: 600; }`;

const LOGO = `<svg width="52" height="52" viewBox="0 0 96 96" role="img" aria-label="Rostra">
  <rect width="96" height="96" rx="28" fill="#1D61E7"/>
  <path d="M31 71V25h16a13 13 0 0 1 0 26h-4l14 20 15-21" fill="none" stroke="#FFF" stroke-width="9"
    stroke-linecap="round" stroke-linejoin="round"/></svg>`;

function renderForm(
  state: Extract<PasswordPageState, { view: 'form' }>,
  text: typeof englishText,
): string {
  const passwordAttributes = `type="password" autocomplete="new-password" required minlength="${MIN_PASSWORD_LENGTH}"`;
  return `<form method="post">
    <input type="hidden" name="token" value="${escapeHtml(state.token)}">
    <label>${text.email}<input readonly autocomplete="username" value="${escapeHtml(state.email)}"></label>
    <label>${text.password}<input name="password" ${passwordAttributes}></label>
    <label>${text.confirmation}<input name="confirmation" ${passwordAttributes}></label>
    ${state.error ? `<p role="alert">${text[state.error]}</p>` : ''}
    <button>${text.submit}</button>
  </form>`;
}

export function renderPasswordPage(state: PasswordPageState, language: Language): string {
  const text = PAGE_TEXTS[language];
  const { title, body } = text[state.view];
  return `<!doctype html>
<html lang="${language}">
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${title} · Rostra</title>
  <style>${STYLESHEET}</style>
  <main>
    ${LOGO}
    <h1>${title}</h1>
    <p>${body}</p>
    ${state.view === 'form' ? renderForm(state, text) : ''}
  </main>
</html>`;
}
