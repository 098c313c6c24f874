import { z } from 'zod';

import { defineNotificationKind, type NotificationKind } from './definition.ts';

export const profileChangeSubmittedKind = defineNotificationKind({
  name: 'profile_change_submitted',
  refType: 'profile_change',
  isMailed: true,
  parametersSchema: z.object({ staffName: z.string() }),
  renderText: ({ staffName }, { language }) =>
    ({
      en: { title: 'Profile change to verify', body: `${staffName} asks to update their profile.` },
      vi: { title: 'Thay đổi hồ sơ cần xác minh', body: `${staffName} đề nghị cập nhật hồ sơ.` },
    })[language],
});

export const profileChangeVerifiedKind = defineNotificationKind({
  name: 'profile_change_verified',
  refType: 'profile',
  isMailed: true,
  parametersSchema: z.object({ verifierName: z.string() }),
  renderText: ({ verifierName }, { language }) =>
    ({
      en: { title: 'Profile updated', body: `${verifierName} verified your changes.` },
      vi: {
        title: 'Hồ sơ đã được cập nhật',
        body: `${verifierName} đã xác minh thay đổi của bạn.`,
      },
    })[language],
});

export const profileChangeRejectedKind = defineNotificationKind({
  name: 'profile_change_rejected',
  refType: 'profile',
  isMailed: true,
  parametersSchema: z.object({ verifierName: z.string(), comment: z.string() }),
  renderText: ({ verifierName, comment }, { language }) => ({
    title: { en: 'Profile change rejected', vi: 'Thay đổi hồ sơ bị từ chối' }[language],
    body: `${verifierName}: ${comment}`,
  }),
});

export const profileNotificationKinds: NotificationKind[] = [
  profileChangeSubmittedKind,
  profileChangeVerifiedKind,
  profileChangeRejectedKind,
];
