import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { sizes } from '@/constants/theme';
import { useAppStore } from '@/hooks/useStores';

/** Home and the licence, which wrap each of their parts that reads the log in `AfterLogbookLoad`. */
const IMMEDIATE_ROUTE_NAMES = ['(tabs)', 'index', 'licence/index'];
const SKELETON_HEIGHTS = [sizes.header, 124, 72, 72, 72];

interface AfterLogbookLoadProps {
  fallback?: ReactNode;
  children: ReactNode;
}

/** Renders `fallback` from launch until the catch log has been read, and `children` afterwards. */
export function AfterLogbookLoad({ fallback, children }: AfterLogbookLoadProps): ReactNode {
  return useAppStore((state) => state.isLogbookLoading) ? fallback : children;
}

function LoadingScreen(): ReactElement {
  return (
    <Screen header={<View />}>
      <Skeleton heights={SKELETON_HEIGHTS} />
    </Screen>
  );
}

/** A navigator's `screenLayout`: a screen that opens during launch waits for the catch log. */
export function renderAfterLogbookLoad({
  route,
  children,
}: {
  route: { name: string };
  children: ReactElement;
}): ReactElement {
  if (IMMEDIATE_ROUTE_NAMES.includes(route.name)) return children;
  return <AfterLogbookLoad fallback={<LoadingScreen />}>{children}</AfterLogbookLoad>;
}
