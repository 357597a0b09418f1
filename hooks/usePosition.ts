import {
  locateFix,
  type AreaDetection,
  type FishingLocation,
  type PositionFix,
} from '@saltchuck/domain';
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

/** Returns the most likely location, even when the detection is uncertain. */
export function useDetectedLocation(): FishingLocation | undefined {
  const detection = useAreaDetection();
  return detection?.type === 'outside' ? undefined : detection?.location;
}
