import type { CatchDraft, CatchFormContext } from '@saltchuck/domain';
import { useMemo } from 'react';

import type { LogbookView } from '@/store/logbookView';

import { useOptionalContent } from './useContent';
import { useInitialUserState, useUserStore } from './useStores';
import { useTrip } from './useTrip';

/** Does not follow a trip or catch that the form creates, which would render it while it closes. */
export function useCatchFormContext({
  id,
  tripId,
  isNewTrip,
}: CatchDraft): CatchFormContext & { isNewCatch: boolean } {
  const findCatch = ({ catchesByTripId }: LogbookView): CatchFormContext['savedCatch'] =>
    catchesByTripId[tripId]?.find((catchRecord) => catchRecord.id === id);

  const initialLogbook = useInitialUserState('logbook');
  const createsTrip = isNewTrip && !(tripId in initialLogbook.catchesByTripId);
  const isNewCatch = findCatch(initialLogbook) === undefined;

  const trip = useTrip(createsTrip ? undefined : tripId);
  const savedTrip = trip?.guideStatus === 'submitted' ? undefined : trip;
  const savedCatch = useUserStore('logbook', (state) =>
    isNewCatch ? undefined : findCatch(state),
  );
  const content = useOptionalContent();
  const enhancedOptIn = useUserStore('account', (state) => state.user.enhancedOptIn);
  return useMemo(
    () => ({ content, savedTrip, savedCatch, enhancedOptIn, isNewCatch }),
    [content, savedTrip, savedCatch, enhancedOptIn, isNewCatch],
  );
}
