import { recordFix, type RecordedFix } from '@saltchuck/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useOptionalContent } from '@/hooks/useContent';
import { useDeviceStore, useServices } from '@/hooks/useStores';

export function PositionButton({
  onLocate,
}: {
  onLocate: (fix: RecordedFix) => void;
}): ReactElement {
  const { t } = useTranslation();
  const { openSettings } = useServices();
  const content = useOptionalContent();
  const { position, requestPosition } = useDeviceStore('location', (state) => state);
  const locateAction = useAsyncAction(async () => {
    const result = await requestPosition();
    if (result.status !== 'located') throw new Error(`Position status is "${result.status}"`);
    onLocate(recordFix(content, result.fix, new Date()));
  });

  if (position.status === 'denied' || position.status === 'disabled') {
    return (
      <Button
        isCompact
        variant="outlined"
        icon="cog-outline"
        label={t('logbook.location.allowInSettings')}
        onPress={openSettings}
      />
    );
  }

  return (
    <>
      <Button
        isCompact
        variant="outlined"
        icon="crosshairs-gps"
        label={t('logbook.location.usePosition')}
        isLoading={locateAction.status === 'pending'}
        onPress={locateAction.run}
      />
      {locateAction.status === 'failed' && (
        <FieldError message={t('logbook.location.locateFailed')} />
      )}
    </>
  );
}
