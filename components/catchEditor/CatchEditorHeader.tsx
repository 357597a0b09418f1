import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteButton } from '@/components/logbook/DeleteButton';
import { StackHeader } from '@/components/ui/Header';
import type { CatchForm } from '@/hooks/useCatchForm';
import { useToday } from '@/hooks/useClock';
import { formatDate } from '@/locales/formatDates';
import { joinDetails, preventLineBreaks } from '@/locales/formatLogbook';
import { formatLocationNumber } from '@/locales/formatNames';

export function CatchEditorHeader({ catchForm }: { catchForm: CatchForm }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { trip, location, isNewCatch, isNewTrip, removeCatch } = catchForm;
  const todayLabel = t(isNewTrip ? 'logbook.newTrip' : 'catchEditor.trip.today');
  const tripLabel =
    trip.date === today ? todayLabel : t('catchEditor.trip.dated', { date: formatDate(trip.date) });

  return (
    <StackHeader
      hasCloseButton
      title={t(isNewCatch ? 'logbook.logCatch' : 'catchEditor.editTitle')}
      subtitle={joinDetails([
        tripLabel,
        location && preventLineBreaks(formatLocationNumber(location)),
      ])}
      trailing={
        !isNewCatch && (
          <DeleteButton
            label={t('catchEditor.delete.label')}
            title={t('catchEditor.delete.title')}
            text={t('catchEditor.delete.text')}
            onDelete={removeCatch}
          />
        )
      }
    />
  );
}
