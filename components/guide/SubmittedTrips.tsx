import { getFisheryDate, type Trip } from '@saltchuck/domain';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { spacing } from '@/constants/theme';
import { useToday } from '@/hooks/useClock';
import { useOptionalContent } from '@/hooks/useContent';
import { formatDate, formatRelativeDate } from '@/locales/formatDates';
import { preventLineBreaks } from '@/locales/formatLogbook';
import { formatLocationName } from '@/locales/formatNames';

import { GuideStatusPill } from './GuideStatusPill';

const PAGE_SIZE = 20;

function SubmittedTripRow({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const location = formatLocationName(useOptionalContent(), trip);
  const date =
    trip.submittedAt &&
    preventLineBreaks(formatRelativeDate(getFisheryDate(new Date(trip.submittedAt)), today));
  return (
    <ListRow
      title={formatDate(trip.date, 'weekdayMonthDay')}
      subtitle={date ? t('guide.submittedSubtitle', { location, date }) : location}
      trailing={<GuideStatusPill trip={trip} />}
      endIcon={null}
      onPress={() => router.push(`/guide-log/${trip.id}`)}
    />
  );
}

export function SubmittedTrips({ trips }: { trips: Trip[] }): ReactElement {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return (
    <Section title={t('guide.statuses.submitted')} detail={t('guide.sections.submittedDetail')}>
      <RowGroup inset={spacing.row}>
        {trips.slice(0, visibleCount).map((trip) => (
          <SubmittedTripRow key={trip.id} trip={trip} />
        ))}
      </RowGroup>
      {trips.length > visibleCount && (
        <Button
          isCompact
          variant="plain"
          label={t('guide.sections.showEarlier')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Section>
  );
}
