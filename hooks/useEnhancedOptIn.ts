import { useTranslation } from 'react-i18next';

import { useAsyncAction } from './useAsyncAction';
import { useDeviceStore, useUserStore } from './useStores';

interface EnhancedOptIn {
  isOptedIn: boolean;
  /** Never rejects: a toast reports the outcome. */
  saveOptIn: (isOptedIn: boolean) => Promise<void>;
}

export function useEnhancedOptIn(onSaved?: () => void): EnhancedOptIn {
  const { t } = useTranslation();
  const isOptedIn = useUserStore('account', (state) => state.user.enhancedOptIn);
  const setEnhancedOptIn = useUserStore('account', (state) => state.setEnhancedOptIn);
  const showToast = useDeviceStore('toast', (state) => state.showToast);

  const { run: saveOptIn } = useAsyncAction(async (enhancedOptIn: boolean) => {
    try {
      await setEnhancedOptIn(enhancedOptIn);
    } catch {
      showToast(t('more.enhancedLog.saveFailed'), 'warning');
      return;
    }
    showToast(enhancedOptIn ? t('more.enhancedLog.turnedOn') : t('more.enhancedLog.turnedOff'));
    onSaved?.();
  });

  return { isOptedIn, saveOptIn };
}
