import { sumCatches, type Catch, type IsoDate, type Trip } from '@saltchuck/domain';
import { groupBy } from 'es-toolkit/array';
import { useCallback, useMemo, useState } from 'react';

import { useToday } from './useClock';
import { useUserStore } from './useStores';

/** Limits the rows that are built and laid out again after each save. */
const PAGE_ITEM_COUNT = 30;

/** One row of the list. A section's rows form one card, from its `isFirst` row to its `isLast`. */
export type LogbookRowData =
  | { type: 'section'; date: IsoDate; catchCount: number }
  | { type: 'trip'; trip: Trip; isExpanded: boolean; isFirst: boolean; isLast: boolean }
  | { type: 'catch'; trip: Trip; catchRecord: Catch; isFirstOfTrip: boolean }
  | { type: 'actions'; trip: Trip; isLast: boolean };
export type LogbookItem = LogbookRowData & { key: string };

function listExpandedItems(trip: Trip, catches: Catch[], isLast: boolean): LogbookItem[] {
  const catchItems = catches.map((catchRecord, index): LogbookItem => ({
    type: 'catch',
    key: catchRecord.id,
    trip,
    catchRecord,
    isFirstOfTrip: index === 0,
  }));
  return [...catchItems, { type: 'actions', key: `${trip.id}/actions`, trip, isLast }];
}

/** Flattens the trips into sections for today and each month. Today's trips start expanded. */
export function useLogbookItems(): {
  items: LogbookItem[];
  loadNextPage: () => void;
  setTripExpanded: (tripId: string, isExpanded: boolean) => void;
} {
  const today = useToday();
  // Not deferred: FlashList mutates its layout during render, and throws after an interrupted one.
  const trips = useUserStore('logbook', (state) => state.trips);
  const catchesByTripId = useUserStore('logbook', (state) => state.catchesByTripId);
  const [isExpandedByTripId, setIsExpandedByTripId] = useState<Record<string, boolean>>({});
  const [maxItemCount, setMaxItemCount] = useState(PAGE_ITEM_COUNT);

  const items = useMemo(() => {
    const getCatches = (trip: Trip): Catch[] => catchesByTripId[trip.id] ?? [];

    function listTripItems(trip: Trip, index: number, sectionTrips: Trip[]): LogbookItem[] {
      const isExpanded = isExpandedByTripId[trip.id] ?? trip.date === today;
      const isLastTrip = index === sectionTrips.length - 1;
      const edges = { isFirst: index === 0, isLast: isLastTrip && !isExpanded };
      return [
        { type: 'trip', key: trip.id, trip, isExpanded, ...edges },
        ...(isExpanded ? listExpandedItems(trip, getCatches(trip), isLastTrip) : []),
      ];
    }

    const sections = groupBy(trips, ({ date }) =>
      date === today ? date : `${date.slice(0, 7)}-01`,
    );
    const loadedItems: LogbookItem[] = [];
    for (const [date, sectionTrips] of Object.entries(sections)) {
      if (loadedItems.length >= maxItemCount) break;
      const { kept, released } = sumCatches(sectionTrips.flatMap(getCatches));
      loadedItems.push(
        { type: 'section', key: date, date, catchCount: kept + released },
        ...sectionTrips.flatMap(listTripItems),
      );
    }
    return loadedItems.slice(0, maxItemCount);
  }, [trips, catchesByTripId, isExpandedByTripId, today, maxItemCount]);

  const setTripExpanded = useCallback((tripId: string, isExpanded: boolean) => {
    setIsExpandedByTripId((previous) => ({ ...previous, [tripId]: isExpanded }));
  }, []);

  return {
    items,
    loadNextPage: () => setMaxItemCount(items.length + PAGE_ITEM_COUNT),
    setTripExpanded,
  };
}
