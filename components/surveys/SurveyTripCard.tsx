import type { SurveyCatch, SurveyTrip } from '@saltchuck/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AreaThumbnail } from '@/components/content/AreaThumbnail';
import { SpeciesImage } from '@/components/content/SpeciesImage';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { sizes } from '@/constants/theme';
import { useOptionalContent } from '@/hooks/useContent';
import { formatDate } from '@/locales/formatDates';
import { formatCatchTotals } from '@/locales/formatLogbook';
import { formatLocationName, formatSpeciesName } from '@/locales/formatNames';

function SpeciesRow({ surveyCatch }: { surveyCatch: SurveyCatch }): ReactElement {
  const content = useOptionalContent();
  return (
    <ListRow
      leading={<SpeciesImage speciesId={surveyCatch.speciesId} width={sizes.touchTarget} />}
      title={formatSpeciesName(content, surveyCatch.speciesId)}
      trailing={formatCatchTotals(surveyCatch)}
    />
  );
}

export function SurveyTripCard({
  trip,
  onEdit,
}: {
  trip: SurveyTrip;
  onEdit: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const date = formatDate(trip.date, 'weekdayMonthDay');
  const location = formatLocationName(useOptionalContent(), trip);
  return (
    <RowGroup inset={0}>
      <ListRow
        leading={<AreaThumbnail areaId={trip.areaId} size={sizes.touchTarget} />}
        title={date}
        subtitle={location}
        endIcon="pencil-outline"
        accessibilityLabel={t('surveys.form.editTrip', { date, location })}
        onPress={onEdit}
      />
      {trip.catches.map((surveyCatch) => (
        <SpeciesRow key={surveyCatch.speciesId} surveyCatch={surveyCatch} />
      ))}
      {trip.catches.length === 0 && (
        <ListRow title={t('surveys.form.noCatch')} titleColor="textSecondary" />
      )}
    </RowGroup>
  );
}
