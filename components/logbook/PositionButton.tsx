import { isFixPrecise, recordFix, type RecordedFix } from '@saltchuck/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useOptionalContent } from '@/hooks/useContent';
import { useDeviceStore, useServices } from '@/hooks/useStores';

interface PositionButtonProps {
  /** Treats a coarse fix as a failure. */
  isPrecisionRequired?: boolean;
  onLocate: (fix: RecordedFix) => void;
}

export function PositionButton({
  isPrecisionRequired,
  onLocate,
}: PositionButtonProps): ReactElement {
  const { t } = useTranslation();
  const { openSettings } = useServices();
  const content = useOptionalContent();
  const { position, requestPosition } = useDeviceStore('location', (state) => state);
  const locateAction = useAsyncAction(async () => {
    const result = await requestPosition();
    if (result.status !== 'located') throw new Error(`Position status is "${result.status}"`);
    if (isPrecisionRequired && !isFixPrecise(result.fix)) {
      throw new Error(`Fix has accuracyM ${result.fix.accuracyM}; expected a precise fix`);
    }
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
