import type { CatchDraft, CatchFormContext } from '@saltchuck/domain';

import { useOptionalContent } from './useContent';
import { useUserStore } from './useStores';
import { useTrip, useTripCatches } from './useTrip';

export function useCatchFormContext({ id, tripId }: CatchDraft): CatchFormContext {
  const trip = useTrip(tripId);
  return {
    content: useOptionalContent(),
    savedTrip: trip?.guideStatus === 'submitted' ? undefined : trip,
    savedCatch: useTripCatches(tripId).find((catchRecord) => catchRecord.id === id),
    enhancedOptIn: useUserStore('account', (state) => state.user.enhancedOptIn),
  };
}
