import { useTranslation } from 'react-i18next';

import { useAppStore, useDeviceStore } from './useStores';

/** Returns a pull-to-refresh handler that checks for a new release and reports a failure. */
export function useContentRefresh(): () => Promise<void> {
  const { t } = useTranslation();
  const contentStore = useAppStore((state) => state.deviceGroup.stores.content);
  const showToast = useDeviceStore('toast', (state) => state.showToast);
  return async () => {
    await contentStore.getState().refresh();
    if (contentStore.getState().refreshStatus === 'failed') {
      showToast(t('regulations.refreshFailed'), 'warning');
    }
  };
}
