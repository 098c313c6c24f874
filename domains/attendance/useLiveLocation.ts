import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import type { Campus } from '@/core/api/generated';
import { useIsForeground } from '@/core/hooks/useAppStatus';
import { useServices } from '@/core/runtime';
import type { LocationAccess, Position } from '@/core/services';

import { type CampusDistance, measureNearestCampus } from './distance';

/** Android's quick settings switch location on without the app leaving the foreground. */
const ACCESS_POLL_INTERVAL_MS = 2000;

export interface LiveLocation {
  /** Undefined until the permission has been read. */
  access: LocationAccess | undefined;
  /** True when the user must change a permission or a setting before recording attendance. */
  isBlocked: boolean;
  distance: CampusDistance | null;
  requestAccess: () => void;
}

/** Watches the position while `campuses` is not empty and the screen is in view. */
export function useLiveLocation(campuses: Campus[]): LiveLocation {
  const { location } = useServices();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const [position, setPosition] = useState<Position | null>(null);
  const { data: access, refetch: refetchAccess } = useQuery({
    queryKey: ['locationAccess'],
    queryFn: () => location.getAccess(),
    staleTime: 0,
    refetchInterval: ({ state }) =>
      isFocused && state.data === 'servicesOff' && ACCESS_POLL_INTERVAL_MS,
    meta: { isPersisted: false },
  });

  const shouldWatch = campuses.length > 0 && access === 'granted' && isFocused && isForeground;
  useEffect(() => {
    if (!shouldWatch) return;
    const stopWatching = location.watchPosition(setPosition);
    return () => {
      stopWatching();
      setPosition(null);
    };
  }, [location, shouldWatch]);

  return {
    access,
    isBlocked: access === 'denied' || access === 'approximate' || access === 'servicesOff',
    distance: position && measureNearestCampus(position, campuses),
    requestAccess: () => void location.requestAccess().then(() => refetchAccess()),
  };
}
