import {
  findStampImageUrl,
  isLicenceStale,
  licenceSchema,
  type Licence,
  type LicenceDetails,
} from '@saltchuck/domain';
import { limitAsync } from 'es-toolkit/promise';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import { getFailureReason } from '@/services/backend/backendError';

import type { ContentState } from './contentStore';
import { deduplicateCalls } from './deduplicateCalls';
import type { ImageState } from './imageStore';
import type { RefreshStatus, StoreContext } from './storeContext';

const LICENCE_KEY_PREFIX = 'licences/';
const REVOKED_NUMBERS_KEY = 'revokedLicenceNumbers';
const RESTORED_KEY = 'hasRestoredLicences';

export interface LicenceState {
  /** In no particular order; see `sortLicences`. */
  licences: Licence[];
  /** Whether this phone has ever received the account's list of licences. */
  restoreStatus: 'pending' | 'failed' | 'complete';
  refreshStatusById: Record<string, RefreshStatus>;
  /** The numbers that the licensing service refused on refresh, until the user dismisses them. */
  revokedNumbers: string[];
  load: () => Promise<void>;
  refresh: () => Promise<void>;
  /** Never rejects. Resolves to true when the licensing service confirmed the licence. */
  refreshLicence: (licenceId: string) => Promise<boolean>;
  addLicence: (details: LicenceDetails) => Promise<Licence>;
  removeLicence: (licenceId: string) => Promise<void>;
  dismissRevokedNumbers: () => Promise<void>;
}

export function createLicenceStore(
  { services: { backend }, storage }: StoreContext,
  userId: string,
  { content, images }: { content: StoreApi<ContentState>; images: StoreApi<ImageState> },
): StoreApi<LicenceState> {
  /** Increases with every addition and removal, so that a response predating one is discarded. */
  let revision = 0;
  const revisionById = new Map<string, number>();
  const runExclusive = limitAsync((write: () => Promise<void>) => write(), 1);

  /** Runs `write` unless `licenceId` was added or removed after `requestRevision`. */
  function applyResponse(
    licenceId: string,
    requestRevision: number,
    write: () => Promise<void>,
  ): Promise<void> {
    return runExclusive(async () => {
      if ((revisionById.get(licenceId) ?? 0) <= requestRevision) await write();
    });
  }

  return createStore<LicenceState>((set, get) => {
    const findLicence = (licenceId: string): Licence | undefined =>
      get().licences.find(({ id }) => id === licenceId);
    const listOtherLicences = (licenceId: string): Licence[] =>
      get().licences.filter(({ id }) => id !== licenceId);

    function setRefreshStatus(licenceId: string, status: RefreshStatus): void {
      set({ refreshStatusById: { ...get().refreshStatusById, [licenceId]: status } });
    }

    async function saveLicenceIfNewer(licence: Licence): Promise<void> {
      const cachedAt = findLicence(licence.id)?.fetchedAt;
      if (cachedAt && Date.parse(cachedAt) >= Date.parse(licence.fetchedAt)) return;
      await storage.writeValue(LICENCE_KEY_PREFIX + licence.id, licence);
      set({ licences: [...listOtherLicences(licence.id), licence] });
      setRefreshStatus(licence.id, 'idle');
    }

    async function deleteLicence(licenceId: string): Promise<void> {
      await storage.removeValues([LICENCE_KEY_PREFIX + licenceId]);
      revisionById.set(licenceId, ++revision);
      set({ licences: listOtherLicences(licenceId) });
    }

    async function saveRevokedNumbers(revokedNumbers: string[]): Promise<void> {
      await storage.writeValue(REVOKED_NUMBERS_KEY, revokedNumbers);
      set({ revokedNumbers });
    }

    async function revokeLicence(licenceId: string): Promise<void> {
      const number = findLicence(licenceId)?.number;
      if (number) await saveRevokedNumbers([...get().revokedNumbers, number]);
      await deleteLicence(licenceId);
    }

    /** Without an image URL, refreshes the content, which saves every stamp when it arrives. */
    async function saveStampImage({ stampSeason }: Licence): Promise<void> {
      const { release, refresh: refreshContent } = content.getState();
      const imageUrl = release && findStampImageUrl(release.content, stampSeason);
      await (imageUrl ? images.getState().saveImage(imageUrl) : refreshContent());
    }

    /** Resolves to false after an explicit refusal, and rejects on any other failure. */
    async function updateLicence(licenceId: string): Promise<boolean> {
      const requestRevision = revision;
      try {
        const licence = await backend.callFunction('refreshLicence', { licenceId });
        await applyResponse(licenceId, requestRevision, () => saveLicenceIfNewer(licence));
        void saveStampImage(licence);
        return true;
      } catch (error) {
        const reason = getFailureReason(error);
        if (reason !== 'licenceNotFound' && reason !== 'recordNotFound') throw error;
        // `recordNotFound` needs no notice: the user removed the licence on another phone.
        const discardLicence = reason === 'licenceNotFound' ? revokeLicence : deleteLicence;
        await applyResponse(licenceId, requestRevision, () => discardLicence(licenceId));
        return false;
      }
    }

    /** Saves the server's licences, and returns the cached ones that its list omits. */
    async function restoreLicences(): Promise<Licence[]> {
      const requestRevision = revision;
      const { licences: cachedLicences, restoreStatus } = get();
      if (restoreStatus === 'failed') set({ restoreStatus: 'pending' });
      try {
        const serverLicences = await backend.listLicences(userId);
        for (const licence of serverLicences) {
          await applyResponse(licence.id, requestRevision, () => saveLicenceIfNewer(licence));
        }
        if (restoreStatus !== 'complete') await storage.writeValue(RESTORED_KEY, true);
        set({ restoreStatus: 'complete' });
        return cachedLicences.filter(({ id }) => serverLicences.every((other) => other.id !== id));
      } catch {
        if (get().restoreStatus === 'pending') set({ restoreStatus: 'failed' });
        return [];
      }
    }

    return {
      licences: [],
      restoreStatus: 'pending',
      refreshStatusById: {},
      revokedNumbers: [],

      async load() {
        const [licenceById, revokedNumbers = [], hasRestored] = await Promise.all([
          storage.readValues(LICENCE_KEY_PREFIX, licenceSchema),
          storage.readValue(REVOKED_NUMBERS_KEY, z.array(z.string())),
          storage.readValue(RESTORED_KEY, z.boolean()),
        ]);
        const restoreStatus = hasRestored ? 'complete' : 'pending';
        set({ licences: [...licenceById.values()], revokedNumbers, restoreStatus });
      },

      async refresh() {
        // The list can be out of date, so a licence that it omits is checked, not removed.
        const unlistedLicences = await restoreLicences();
        const dueLicences = get().licences.filter(
          (licence) => unlistedLicences.includes(licence) || isLicenceStale(licence, new Date()),
        );
        await Promise.all(dueLicences.map(({ id }) => get().refreshLicence(id)));
      },

      refreshLicence: deduplicateCalls(async (licenceId: string) => {
        setRefreshStatus(licenceId, 'refreshing');
        try {
          const isConfirmed = await updateLicence(licenceId);
          setRefreshStatus(licenceId, 'idle');
          return isConfirmed;
        } catch {
          setRefreshStatus(licenceId, 'failed');
          return false;
        }
      }),

      async addLicence(details) {
        const licence = await backend.callFunction('linkLicence', details);
        await runExclusive(async () => {
          await saveRevokedNumbers(
            get().revokedNumbers.filter((number) => number !== licence.number),
          );
          await saveLicenceIfNewer(licence);
          revisionById.set(licence.id, ++revision);
        });
        void saveStampImage(licence);
        return licence;
      },

      async removeLicence(licenceId) {
        await backend.callFunction('unlinkLicence', { licenceId });
        await runExclusive(() => deleteLicence(licenceId));
      },

      dismissRevokedNumbers: () => runExclusive(() => saveRevokedNumbers([])),
    };
  });
}
