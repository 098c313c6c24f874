import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '@/core/runtime';
import type { LocalFile } from '@/core/services';

const SELFIE_QUERY_KEY = ['draftSelfie'];

interface Selfie {
  photo: LocalFile | null;
  isCameraDenied: boolean;
  takePhoto: () => Promise<void>;
  removePhoto: () => void;
}

/** The selfie for the next check-in, shared by every screen that can check in. */
export function useSelfie(): Selfie {
  const { camera } = useServices();
  const queryClient = useQueryClient();
  const { data: isCameraDenied = false, refetch: refetchPermission } = useQuery({
    queryKey: ['cameraPermission'],
    queryFn: () => camera.isPermissionDenied(),
    staleTime: 0,
    meta: { isPersisted: false },
  });
  // Starts as the photo that was being taken if Android killed the app, and is never refetched.
  const { data: photo = null } = useQuery({
    queryKey: SELFIE_QUERY_KEY,
    queryFn: () => camera.recoverPendingPhoto('selfie'),
    staleTime: 'static',
    meta: { isPersisted: false },
  });

  return {
    photo,
    isCameraDenied,
    removePhoto: () => queryClient.setQueryData(SELFIE_QUERY_KEY, null),
    takePhoto: async () => {
      const result = await camera.takePhoto('selfie');
      if (typeof result === 'object') queryClient.setQueryData(SELFIE_QUERY_KEY, result);
      await refetchPermission();
    },
  };
}
