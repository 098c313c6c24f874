import type { Reminder, Services, SystemNotifications, TapLink } from '@/core/services';
import { darkColors, fontFamilies, radii } from '@/tokens';

export const APP_FRAME_ID = 'app-frame';

const BANNER_DURATION_MS = 6000;
const BANNER_STYLE = `position: absolute; inset: 8px 8px auto; z-index: 10; padding: 12px 16px; border: 0;
  border-radius: ${radii.tile}px; background: ${darkColors.inset}; color: ${darkColors.text};
  box-shadow: ${darkColors.cardShadow}; font: 13px/1.5 ${fontFamilies.semiBold}; text-align: left;
  white-space: pre-line; cursor: pointer`;
const REMINDER_POLL_INTERVAL_MS = 1000;
/** A reminder that the dev clock has jumped further past than this is dropped. */
const MAX_REMINDER_DELAY_MS = 60_000;

const tapListeners = new Set<(link: TapLink) => void>();
let currentBanner: HTMLElement | undefined;

function showBanner(notification: TapLink & { title: string; body: string }): void {
  const banner = document.createElement('button');
  banner.textContent = `${notification.title}\n${notification.body}`;
  banner.ariaLabel = `System notification: ${notification.title}`;
  banner.style.cssText = BANNER_STYLE;
  banner.onclick = () => {
    banner.remove();
    tapListeners.forEach((listener) => listener(notification));
  };
  currentBanner?.remove();
  currentBanner = banner;
  document.getElementById(APP_FRAME_ID)?.append(banner);
  setTimeout(() => banner.remove(), BANNER_DURATION_MS);
}

/** Draws the banner that the phone's system would show. Reminders follow the dev clock. */
export function createBrowserNotifications(clock: Services['clock']): SystemNotifications {
  let pendingReminders: Reminder[] = [];

  setInterval(() => {
    const now = clock.now();
    for (const reminder of pendingReminders) {
      const delayMs = now.getTime() - reminder.remindAt.getTime();
      if (delayMs >= 0 && delayMs < MAX_REMINDER_DELAY_MS) showBanner(reminder);
    }
    pendingReminders = pendingReminders.filter(({ remindAt }) => remindAt > now);
  }, REMINDER_POLL_INTERVAL_MS);

  return {
    requestPermission: () => Promise.resolve(),
    isPermissionGranted: () => Promise.resolve(true),
    presentNotification: (notification) => Promise.resolve(showBanner(notification)),

    watchTaps(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },

    replaceReminders(kind, reminders) {
      const otherReminders = pendingReminders.filter(({ reminderKind }) => reminderKind !== kind);
      pendingReminders = [...otherReminders, ...reminders];
      return Promise.resolve();
    },

    clearNotifications() {
      pendingReminders = [];
      return Promise.resolve(currentBanner?.remove());
    },
  };
}
