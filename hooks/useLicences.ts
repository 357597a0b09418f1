import {
  findStampImageUrl,
  getLicenceCatchRecord,
  getStampStatus,
  sortLicences,
  type Licence,
  type LicenceCatchRecord,
  type Season,
  type StampStatus,
} from '@saltchuck/domain';
import { useMemo } from 'react';

import type { RefreshStatus } from '@/store/storeContext';

import { useToday } from './useClock';
import { useOptionalContent } from './useContent';
import { useContentImage, type ContentImageState } from './useContentImage';
import { useUserStore } from './useStores';

/** Returns the user's licences, with the one to show today first. */
export function useLicences(): Licence[] {
  const today = useToday();
  const licences = useUserStore('licence', (state) => state.licences);
  return useMemo(() => sortLicences(licences, today), [licences, today]);
}

export function useLicenceRefreshStatus(licenceId: string): RefreshStatus {
  return useUserStore('licence', (state) => state.refreshStatusById[licenceId] ?? 'idle');
}

export function useStampStatus(licence: Licence): StampStatus {
  return getStampStatus(licence, useLicences(), useToday());
}

export function useStampImage(season: Season): ContentImageState | { status: 'unpublished' } {
  const content = useOptionalContent();
  const imageUrl = content && findStampImageUrl(content, season);
  const image = useContentImage(imageUrl);
  return content && !imageUrl ? { status: 'unpublished' } : image;
}

/** Returns `undefined` until content has downloaded. */
export function useLicenceCatchRecord(licence: Licence): LicenceCatchRecord | undefined {
  const today = useToday();
  const content = useOptionalContent();
  const trips = useUserStore('logbook', (state) => state.trips);
  const catches = useUserStore('logbook', (state) => state.catches);
  return useMemo(
    () => content && getLicenceCatchRecord({ content, licence, trips, catches, today }),
    [content, licence, trips, catches, today],
  );
}
