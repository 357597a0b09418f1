import type { CatchDraft, CatchFormContext } from '@saltchuck/domain';
import { useMemo } from 'react';

import { useOptionalContent } from './useContent';
import { useUserStore } from './useStores';
import { useTrip, useTripCatches } from './useTrip';

export function useCatchFormContext({ id, tripId }: CatchDraft): CatchFormContext {
  const trip = useTrip(tripId);
  const content = useOptionalContent();
  const savedTrip = trip?.guideStatus === 'submitted' ? undefined : trip;
  const savedCatch = useTripCatches(tripId).find((catchRecord) => catchRecord.id === id);
  const enhancedOptIn = useUserStore('account', (state) => state.user.enhancedOptIn);
  return useMemo(
    () => ({ content, savedTrip, savedCatch, enhancedOptIn }),
    [content, savedTrip, savedCatch, enhancedOptIn],
  );
}
