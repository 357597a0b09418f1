import { useEffect, useState, type ComponentProps, type ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { Skeleton } from '@/components/ui/Skeleton';
import { useUserStore } from '@/hooks/useStores';

const SKELETON_HEIGHTS = [72, 164, 164];
/** Shorter than the request timeout, so that a stalled sync does not hide the action. */
const SKELETON_TIMEOUT_MS = 3000;

/** An `EmptyState`, preceded by a skeleton while a sync may be restoring the trips. */
export function NoTrips(props: ComponentProps<typeof EmptyState>): ReactElement {
  const isSyncing = useUserStore('logbook', (state) => state.syncStatus === 'syncing');
  const [hasTimedOut, setHasTimedOut] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setHasTimedOut(true), SKELETON_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  return isSyncing && !hasTimedOut ? (
    <Skeleton heights={SKELETON_HEIGHTS} />
  ) : (
    <EmptyState {...props} />
  );
}
