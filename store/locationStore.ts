import { MINUTE_MS } from '@saltchuck/domain';
import { createStore, type StoreApi } from 'zustand';

import type { PositionResult } from '@/services/device/position';

import { deduplicateCalls } from './deduplicateCalls';
import type { StoreContext } from './storeContext';

/** A boat can be in another subarea after this long, so an older fix is not shown while waiting. */
const MAX_FIX_AGE_MS = 2 * MINUTE_MS;

export type PositionState = PositionResult | { status: 'locating' };

export interface LocationState {
  position: PositionState;
  /** Reads the position if the user has already allowed it. */
  refresh: () => Promise<void>;
  /** Reads the position, asking for permission if needed. Call only from a tap. */
  requestPosition: () => Promise<PositionResult>;
}

export function createLocationStore({ services }: StoreContext): StoreApi<LocationState> {
  let readAtMs = 0;

  return createStore<LocationState>((set, get) => {
    const readPosition = deduplicateCalls(async (canPrompt: boolean) => {
      const isLocated = get().position.status === 'located';
      const isFixExpired = Date.now() - readAtMs > MAX_FIX_AGE_MS;
      if (isLocated ? isFixExpired : canPrompt) set({ position: { status: 'locating' } });

      const position = await services.readPosition({ canPrompt });
      readAtMs = Date.now();
      set({ position });
      return position;
    });

    return {
      position: { status: 'locating' },
      async refresh() {
        await readPosition(false);
      },
      requestPosition: () => readPosition(true),
    };
  });
}
