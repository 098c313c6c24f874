import { useState } from 'react';

interface RefreshProps {
  refreshing: boolean;
  onRefresh: () => void;
}

/** Shows the spinner only for the user's own pull, not for a background refetch. */
export function usePullToRefresh(refetch?: () => Promise<unknown>): RefreshProps {
  const [isRefreshing, setIsRefreshing] = useState(false);
  return {
    refreshing: isRefreshing,
    onRefresh: () => {
      setIsRefreshing(true);
      void refetch?.().finally(() => setIsRefreshing(false));
    },
  };
}
