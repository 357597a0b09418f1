import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useEnhancedOptIn } from '@/hooks/useEnhancedOptIn';
import { navigateBack } from '@/services/device/navigation';

export function OptInButton(): ReactElement {
  const { t } = useTranslation();
  const { isOptedIn, saveOptIn } = useEnhancedOptIn(navigateBack);
  return isOptedIn ? (
    <Button
      variant="outlined"
      icon="check"
      label={t('more.enhancedLog.turnedOn')}
      onPress={navigateBack}
    />
  ) : (
    <Button label={t('more.enhancedLog.turnOn')} onPress={() => saveOptIn(true)} />
  );
}
