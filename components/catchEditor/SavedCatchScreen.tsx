import { convertCatchToDraft } from '@saltchuck/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SubmittedRecordScreen } from '@/components/logbook/SubmittedRecordScreen';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { useOptionalContent } from '@/hooks/useContent';
import { useFirstDefined } from '@/hooks/useFirstDefined';
import { useUserStore } from '@/hooks/useStores';
import { useTrip } from '@/hooks/useTrip';
import { describeCatch } from '@/locales/describeRecords';
import { formatTripName } from '@/locales/formatLogbook';

import { CatchEditor } from './CatchEditor';

/** Opens the restored draft with `catchId` if there is one, and otherwise the saved catch. */
export function SavedCatchScreen({ catchId }: { catchId: string }): ReactElement {
  const { t } = useTranslation();
  const content = useOptionalContent();
  const hasCatchId = ({ id }: { id: string }): boolean => id === catchId;
  const restoredDraft = useUserStore('catchDrafts', (state) =>
    state.restoredDrafts.find(hasCatchId),
  );
  const storedCatch = useUserStore('logbook', (state) => state.catches.find(hasCatchId));
  // Later changes are ignored, so that the editor stays until it closes after a save or a deletion.
  const draft = useFirstDefined(restoredDraft);
  const catchRecord = useFirstDefined(storedCatch);
  const trip = useFirstDefined(useTrip(storedCatch?.tripId));

  if (draft) return <CatchEditor isRestored initialDraft={draft} />;
  if (!catchRecord || !trip) return <NotFoundScreen />;
  if (trip.guideStatus === 'submitted') {
    return (
      <SubmittedRecordScreen
        title={t('catchEditor.detailsTitle')}
        subtitle={formatTripName(content, trip)}
        speciesId={catchRecord.speciesId}
        description={describeCatch(content, catchRecord)}
      />
    );
  }
  return <CatchEditor initialDraft={convertCatchToDraft(catchRecord, trip)} />;
}
