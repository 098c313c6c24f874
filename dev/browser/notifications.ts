import type { NotificationLink, SystemNotifications } from '@/core/services';
import { darkColors, fontFamilies, radii } from '@/tokens';

export const APP_FRAME_ID = 'app-frame';

const BANNER_DURATION_MS = 6000;
const BANNER_STYLE = `position: absolute; inset: 8px 8px auto; z-index: 10; padding: 12px 16px; border: 0;
  border-radius: ${radii.tile}px; background: ${darkColors.inset}; color: ${darkColors.text};
  box-shadow: ${darkColors.cardShadow}; font: 13px/1.5 ${fontFamilies.semiBold}; text-align: left;
  white-space: pre-line; cursor: pointer`;

const tapListeners = new Set<(link: NotificationLink) => void>();
let currentBanner: HTMLElement | undefined;

/** Draws the banner that the phone's system would show. */
export const notifications: SystemNotifications = {
  requestPermission: () => Promise.resolve(),
  isPermissionGranted: () => Promise.resolve(true),

  presentNotification(notification) {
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
    return Promise.resolve();
  },

  watchTaps(listener) {
    tapListeners.add(listener);
    return () => tapListeners.delete(listener);
  },

  clearNotifications: () => Promise.resolve(currentBanner?.remove()),
};
