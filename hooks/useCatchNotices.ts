import {
  evaluateCatch,
  type CatchFields,
  type IsoDate,
  type Trip,
  type TripFields,
} from '@saltchuck/domain';
import { useMemo } from 'react';

import { formatCatchNotice, type NoticeMessage } from '@/locales/formatCatchNotice';

import { useToday } from './useClock';
import { useOptionalContent } from './useContent';
import { useDeferredLogbook } from './useDeferredLogbook';
import { useUserStore } from './useStores';

/**
 * Evaluates a catch on `trip`. Either can be unsaved. Returns no notices without content. Trips after
 * `lastCountedDate` do not count toward a season limit.
 */
export function useCatchNotices(
  catchFields: CatchFields | undefined,
  trip: TripFields,
  lastCountedDate?: IsoDate,
): NoticeMessage[] {
  const content = useOptionalContent();
  const today = useToday();
  const userId = useUserStore('account', (state) => state.user.id);
  const licences = useUserStore('licence', (state) => state.licences);
  const { trips, catches } = useDeferredLogbook();

  return useMemo(() => {
    if (!content || !catchFields) return [];
    const updatedAt = catchFields.time;
    const candidateTrip: Trip = {
      guideStatus: 'draft',
      syncState: 'local',
      userId,
      updatedAt,
      ...trip,
    };
    const otherTrips = trips.filter(
      ({ id, date }) => id !== trip.id && (!lastCountedDate || date <= lastCountedDate),
    );
    const notices = evaluateCatch({
      content,
      licences,
      trips: [candidateTrip, ...otherTrips],
      catches,
      candidateCatch: { updatedAt, ...catchFields },
    });
    const context = { content, speciesId: catchFields.speciesId, tripDate: trip.date, today };
    return notices.map((notice) => formatCatchNotice(notice, context));
  }, [content, today, userId, licences, trips, catches, catchFields, trip, lastCountedDate]);
}
