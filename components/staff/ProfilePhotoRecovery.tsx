import { type ReactNode, useEffect, useEffectEvent } from 'react';

import { useServices } from '@/core/runtime';

import { useToast } from '../ui/Toast';
import { useProfilePhotoSave } from './useProfilePhotoSave';

/** At start-up, saves the avatar that was being taken when Android killed the app. */
export function ProfilePhotoRecovery(): ReactNode {
  const { camera } = useServices();
  const toast = useToast();
  const { savePhoto } = useProfilePhotoSave();
  const recoverPhoto = useEffectEvent(() => {
    camera
      .recoverPendingPhoto('avatar')
      .then((photo) => photo && savePhoto(photo), toast.showError);
  });
  useEffect(() => recoverPhoto(), []);
  return null;
}
