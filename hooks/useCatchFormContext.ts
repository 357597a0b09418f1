import type { CatchDraft, CatchFormContext } from '@saltchuck/domain';
import { useMemo } from 'react';

import type { LogbookView } from '@/store/logbookView';

import { useOptionalContent } from './useContent';
import { useInitialUserState, useUserStore } from './useStores';
import { useTrip } from './useTrip';

/** Does not follow a trip or catch that the form creates, which would render it while it closes. */
export function useCatchFormContext({ id, tripId, isNewTrip }: CatchDraft): CatchFormContext {
  const findCatch = ({ catchesByTripId }: LogbookView): CatchFormContext['savedCatch'] =>
    catchesByTripId[tripId]?.find((catchRecord) => catchRecord.id === id);

  const initialLogbook = useInitialUserState('logbook');
  const createsTrip = isNewTrip && !(tripId in initialLogbook.catchesByTripId);
  const createsCatch = findCatch(initialLogbook) === undefined;

  const trip = useTrip(createsTrip ? undefined : tripId);
  const savedTrip = trip?.guideStatus === 'submitted' ? undefined : trip;
  const savedCatch = useUserStore('logbook', (state) =>
    createsCatch ? undefined : findCatch(state),
  );
  const content = useOptionalContent();
  const enhancedOptIn = useUserStore('account', (state) => state.user.enhancedOptIn);
  return useMemo(
    () => ({ content, savedTrip, savedCatch, enhancedOptIn }),
    [content, savedTrip, savedCatch, enhancedOptIn],
  );
}
