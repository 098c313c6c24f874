import { useTranslation } from 'react-i18next';

import type { LocalFile } from '@/core/services';
import { useSetAvatar } from '@/domains/staff/profileQueries';

import { useToast } from '../ui/Toast';

interface ProfilePhotoSave {
  isSaving: boolean;
  /** Reports the outcome in a toast. A null `photo` removes the avatar. */
  savePhoto: (photo: LocalFile | null) => void;
}

export function useProfilePhotoSave(): ProfilePhotoSave {
  const { t } = useTranslation();
  const toast = useToast();
  const { mutate: setAvatar, isPending } = useSetAvatar();
  return {
    isSaving: isPending,
    savePhoto: (photo) =>
      setAvatar(photo, {
        onSuccess: () =>
          toast.showSuccess(t(photo ? 'profile.photo.saved' : 'profile.photo.removed')),
        onError: toast.showError,
      }),
  };
}
