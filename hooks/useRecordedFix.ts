import { recordFix, type RecordedFix } from '@saltchuck/domain';
import { useEffect, useEffectEvent } from 'react';

import { useOptionalContent } from './useContent';
import { usePositionFix } from './usePosition';

/** Calls `onFix` with the device's current fix and each later one, while `isEnabled` is true. */
export function useRecordedFix(isEnabled: boolean, onFix: (fix: RecordedFix) => void): void {
  const content = useOptionalContent();
  const fix = usePositionFix();
  const reportFix = useEffectEvent(onFix);

  useEffect(() => {
    if (isEnabled && fix && content) reportFix(recordFix(content, fix, new Date()));
  }, [isEnabled, content, fix]);
}
