import {
  locateFix,
  memoizeByIdentity,
  type AreaDetection,
  type Content,
  type FishingLocation,
  type PositionFix,
} from '@saltchuck/domain';

import { useOptionalContent } from './useContent';
import { useDeviceStore } from './useStores';

/** Shares one detection of a fix among all the components that show it. */
const getFixLocator = memoizeByIdentity((content: Content) =>
  memoizeByIdentity((fix: PositionFix) => locateFix(content, fix)),
);

export function usePositionFix(): PositionFix | undefined {
  return useDeviceStore('location', ({ position }) =>
    position.status === 'located' ? position.fix : undefined,
  );
}

/** Returns `undefined` while there is no position or no content. */
export function useAreaDetection(): AreaDetection | undefined {
  const content = useOptionalContent();
  const fix = usePositionFix();
  return content && fix && getFixLocator(content)(fix);
}

/** Returns the most likely location, even when the detection is uncertain. */
export function useDetectedLocation(): FishingLocation | undefined {
  const detection = useAreaDetection();
  return detection?.type === 'outside' ? undefined : detection?.location;
}
