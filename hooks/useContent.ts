import type { Content } from '@saltchuck/domain';

import { useDeviceStore } from './useStores';

/** Returns `undefined` until the first download completes. */
export function useOptionalContent(): Content | undefined {
  return useDeviceStore('content', (state) => state.release?.content);
}

/** Only for components inside `RequireContent`. */
export function useContent(): Content {
  const content = useOptionalContent();
  if (!content) throw new Error('useContent was called before a release was downloaded');
  return content;
}
