import { Image, type ImageProps } from 'expo-image';
import { type ReactNode, useMemo } from 'react';

import { useSessionTokens } from '@/core/hooks/useSessionTokens';
import { useServices } from '@/core/runtime';

interface RemoteImageProps extends Omit<ImageProps, 'source'> {
  /** An API path whose content never changes. */
  path: string;
}

export function RemoteImage({ path, ...props }: RemoteImageProps): ReactNode {
  const { apiUrl } = useServices();
  const accessToken = useSessionTokens()?.accessToken;
  const source = useMemo(
    () =>
      accessToken && {
        uri: `${apiUrl}${path}`,
        cacheKey: path,
        headers: { Authorization: `Bearer ${accessToken}` },
      },
    [apiUrl, path, accessToken],
  );
  return <Image source={source} recyclingKey={path} {...props} />;
}
