import { findNearestPlace, getFisheryTime } from '@saltchuck/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TabHeader } from '@/components/ui/Header';
import { IconLabel } from '@/components/ui/IconLabel';
import { useNow, useToday } from '@/hooks/useClock';
import { useOptionalContent } from '@/hooks/useContent';
import { useIsNarrowWindow } from '@/hooks/useHasMinWidth';
import { useHolderName } from '@/hooks/useHolderName';
import { useAreaDetection, usePositionFix } from '@/hooks/usePosition';
import { formatDate } from '@/locales/formatDates';
import { formatLocationNumber } from '@/locales/formatNames';

const MAX_PLACE_DISTANCE_KM = 20;

function getPartOfDay(now: Date): 'morning' | 'afternoon' | 'evening' {
  const time = getFisheryTime(now);
  if (time < '12:00') return 'morning';
  return time < '17:00' ? 'afternoon' : 'evening';
}

function LocationAndDate(): ReactElement {
  const { t } = useTranslation();
  const date = formatDate(useToday(), 'shortWeekdayMonthDay');
  const content = useOptionalContent();
  const fix = usePositionFix();
  const detection = useAreaDetection();
  if (!content || !fix || !detection || detection.type === 'outside') {
    return <IconLabel icon="calendar-blank-outline" label={date} />;
  }

  const location = t(`home.location.${detection.type}`, {
    location: formatLocationNumber(detection.location),
  });
  const nearest = findNearestPlace(content, fix);
  const label =
    nearest && nearest.distanceKm <= MAX_PLACE_DISTANCE_KM
      ? t('home.subtitleWithPlace', { location, place: nearest.place.name, date })
      : t('home.subtitle', { location, date });
  return <IconLabel icon="crosshairs-gps" iconColor="primary" label={label} />;
}

export function HomeHeader(): ReactElement {
  const { t } = useTranslation();
  const greeting = t(`home.greeting.${getPartOfDay(useNow())}`);
  const firstName = useHolderName()?.split(' ')[0];
  const isNarrow = useIsNarrowWindow();
  const title =
    firstName && !isNarrow ? t('home.namedGreeting', { greeting, name: firstName }) : greeting;
  return <TabHeader title={title} subtitle={<LocationAndDate />} />;
}
