import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { colors } from '@/constants/theme';
import { useAsyncAction } from '@/hooks/useAsyncAction';

/** Returns the pull-to-refresh control of a list. It spins only for a refresh that the user began. */
export function useRefreshControl(
  onRefresh: (() => Promise<unknown>) | undefined,
  topInset?: number,
): ReactElement<RefreshControlProps> | undefined {
  const refreshAction = useAsyncAction(async () => onRefresh?.());
  if (!onRefresh) return undefined;
  return (
    <RefreshControl
      refreshing={refreshAction.status === 'pending'}
      onRefresh={refreshAction.run}
      progressViewOffset={topInset}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surfaceHigh}
    />
  );
}
