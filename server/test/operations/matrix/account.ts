import { PNG_BYTES } from '../../factories/file.ts';
import { PASSWORD } from '../../factories/staff.ts';
import {
  ACTIVE_STAFF,
  ALL_BUT_DEACTIVATED,
  ALL_ROLES,
  allowRoles,
  APPROVAL,
  HR,
  OWNER,
} from './entry.ts';

export function buildAccountEntries(ids, { email, refreshToken, passwordToken, fileId }) {
  const newPassword = 'another long password';
  return {
    getHealth: allowRoles(ALL_ROLES),
    logIn: allowRoles(ALL_BUT_DEACTIVATED, {}, { email, password: PASSWORD }),
    refreshSession: allowRoles(ALL_BUT_DEACTIVATED, {}, { refreshToken }),
    logOut: allowRoles(ALL_ROLES, {}, { refreshToken }),
    requestPasswordReset: allowRoles(ALL_ROLES, {}, { email }),
    confirmPasswordReset: {
      ...allowRoles(ALL_BUT_DEACTIVATED, {}, { token: passwordToken, password: newPassword }),
      errorCodes: { deactivated: 'password_token_invalid' },
    },
    changePassword: allowRoles(ACTIVE_STAFF, {}, { currentPassword: PASSWORD, newPassword }),
    getAccount: allowRoles(ACTIVE_STAFF),
    getHome: allowRoles(ACTIVE_STAFF),
    uploadFile: { roles: ACTIVE_STAFF, file: { name: 'Photo.png', bytes: PNG_BYTES } },

    getProfile: allowRoles(ACTIVE_STAFF),
    setAvatar: allowRoles(ACTIVE_STAFF, {}, { fileId }),
    removeAvatar: allowRoles(ACTIVE_STAFF),
    downloadAvatar: allowRoles(ACTIVE_STAFF, { id: ids.owner }),
    listColleagues: allowRoles(ACTIVE_STAFF),
    listUnitNames: allowRoles(ACTIVE_STAFF),
    listPendingProfileChanges: allowRoles(HR),
    submitProfileChange: {
      ...allowRoles(ACTIVE_STAFF, {}, { fields: { degree: 'MSc' } }),
      errorCodes: { owner: 'profile_change_pending' },
    },
    withdrawProfileChange: allowRoles(OWNER, { id: ids.profileChange }),
    decideProfileChange: allowRoles(HR, { id: ids.profileChange }, APPROVAL),

    listNotifications: allowRoles(ACTIVE_STAFF),
    markNotificationRead: allowRoles(OWNER, { id: ids.notification }),
    markAllNotificationsRead: allowRoles(ACTIVE_STAFF),
    getNotificationPreferences: allowRoles(ACTIVE_STAFF),
    updateNotificationPreferences: allowRoles(ACTIVE_STAFF, {}, { isEmailEnabled: false }),
    registerDevice: allowRoles(ACTIVE_STAFF, {}, { pushChannelId: 'channel', platform: 'ios' }),
    // An authenticated call that is not a WebSocket upgrade is invalid input.
    openPushSocket: {
      roles: ACTIVE_STAFF,
      errorCodes: Object.fromEntries(ACTIVE_STAFF.map((role) => [role, 'invalid_input'])),
    },
  };
}
