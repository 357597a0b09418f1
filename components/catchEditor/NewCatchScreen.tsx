import {
  createCatchDraft,
  findResumableDraft,
  findSpecies,
  getFisheryDate,
  isTripUnderWay,
  recordFix,
} from '@saltchuck/domain';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';

import { SavedTripScreen } from '@/components/logbook/SavedTripScreen';
import { useOptionalContent } from '@/hooks/useContent';
import { usePositionFix } from '@/hooks/usePosition';
import { useInitialUserState } from '@/hooks/useStores';

import { CatchEditor } from './CatchEditor';

interface NewCatchScreenProps {
  /** By default the trip under way, or else a trip that the save creates. */
  tripId?: string;
  speciesId?: string;
}

export function NewCatchScreen({ tripId, speciesId }: NewCatchScreenProps): ReactElement {
  const content = useOptionalContent();
  const fix = usePositionFix();
  const { trips, catches } = useInitialUserState('logbook');
  const { restoredDrafts } = useInitialUserState('catchDrafts');

  const [{ trip, restoredDraft, newDraft }] = useState(() => {
    const now = new Date();
    const targetTrip = trips.find((candidate) =>
      tripId ? candidate.id === tripId : isTripUnderWay(candidate, getFisheryDate(now)),
    );
    const draft = createCatchDraft({
      trip: targetTrip,
      now,
      createId: randomUUID,
      speciesId: content && findSpecies(content, speciesId ?? '')?.id,
      gear: catches.find(({ enhanced }) => enhanced)?.enhanced?.gear,
      fix: content && fix && recordFix(content, fix, now),
    });
    return {
      trip: targetTrip,
      newDraft: draft,
      restoredDraft: findResumableDraft(restoredDrafts, draft, catches),
    };
  });

  if (tripId && (!trip || trip.guideStatus === 'submitted'))
    return <SavedTripScreen tripId={tripId} />;
  return (
    <CatchEditor
      initialDraft={restoredDraft ?? newDraft}
      isRestored={restoredDraft !== undefined}
    />
  );
}
