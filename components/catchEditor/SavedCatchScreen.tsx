import { convertCatchToDraft } from '@saltchuck/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SubmittedRecordScreen } from '@/components/logbook/SubmittedRecordScreen';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { useOptionalContent } from '@/hooks/useContent';
import { useUserStore } from '@/hooks/useStores';
import { useTrip } from '@/hooks/useTrip';
import { describeCatch } from '@/locales/describeRecords';

import { CatchEditor } from './CatchEditor';

/** Opens the restored draft with `catchId` if there is one, and otherwise the saved catch. */
export function SavedCatchScreen({ catchId }: { catchId: string }): ReactElement {
  const { t } = useTranslation();
  const content = useOptionalContent();
  const hasCatchId = ({ id }: { id: string }): boolean => id === catchId;
  const storedCatch = useUserStore('logbook', (state) => state.catches.find(hasCatchId));
  // Read once, so that the editor stays mounted until it closes after a save or a deletion.
  const [{ draft, catchRecord, trip }] = useState({
    draft: useUserStore('catchDrafts', (state) => state.restoredDrafts.find(hasCatchId)),
    catchRecord: storedCatch,
    trip: useTrip(storedCatch?.tripId),
  });

  if (draft) return <CatchEditor isRestored initialDraft={draft} />;
  if (!catchRecord || !trip) return <NotFoundScreen />;
  if (trip.guideStatus === 'submitted') {
    return (
      <SubmittedRecordScreen
        title={t('catchEditor.detailsTitle')}
        description={describeCatch(content, catchRecord)}
      />
    );
  }
  return <CatchEditor initialDraft={convertCatchToDraft(catchRecord, trip)} />;
}
