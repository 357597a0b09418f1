import { getTripFormValues } from '@saltchuck/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { useOptionalContent } from '@/hooks/useContent';
import { useFirstDefined } from '@/hooks/useFirstDefined';
import { useTrip } from '@/hooks/useTrip';
import { describeTrip } from '@/locales/describeRecords';

import { SubmittedRecordScreen } from './SubmittedRecordScreen';
import { TripEditor } from './TripEditor';

export function SavedTripScreen({ tripId }: { tripId: string }): ReactElement {
  const { t } = useTranslation();
  const content = useOptionalContent();
  // A restore can deliver the trip later. After a deletion, the editor stays until it closes.
  const trip = useFirstDefined(useTrip(tripId));

  if (!trip) return <NotFoundScreen />;
  if (trip.guideStatus === 'submitted') {
    return (
      <SubmittedRecordScreen
        title={t('logbook.tripDetails')}
        description={describeTrip(content, trip)}
      />
    );
  }
  return <TripEditor tripId={tripId} initialValues={getTripFormValues(trip)} />;
}
