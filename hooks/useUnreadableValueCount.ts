import { compact } from 'es-toolkit/array';
import { useEffect, useState } from 'react';

import { useAppStore } from './useStores';

/** Counts the stored values of the device and the account that were set aside as unreadable. */
export function useUnreadableValueCount(): number {
  const deviceGroup = useAppStore((state) => state.deviceGroup);
  const userGroup = useAppStore((state) => state.userGroup);
  const [valueCount, setValueCount] = useState(0);

  useEffect(() => {
    const scopes = compact([deviceGroup.scope, userGroup?.scope]);
    void Promise.all(scopes.map(({ storage }) => storage.listUnreadableKeys())).then((keyLists) =>
      setValueCount(keyLists.flat().length),
    );
  }, [deviceGroup, userGroup]);

  return valueCount;
}
