import { locateFix, type AreaDetection, type PositionFix } from '@saltchuck/domain';
import { useMemo } from 'react';

import { useOptionalContent } from './useContent';
import { useDeviceStore } from './useStores';

export function usePositionFix(): PositionFix | undefined {
  return useDeviceStore('location', ({ position }) =>
    position.status === 'located' ? position.fix : undefined,
  );
}

/** Returns `undefined` while there is no position or no content. */
export function useAreaDetection(): AreaDetection | undefined {
  const content = useOptionalContent();
  const fix = usePositionFix();
  return useMemo(() => content && fix && locateFix(content, fix), [content, fix]);
}
