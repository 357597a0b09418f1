import { getCatchLocation } from '@saltchuck/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconLabel } from '@/components/ui/IconLabel';
import { Notice } from '@/components/ui/Notice';
import type { CatchForm } from '@/hooks/useCatchForm';
import { formatLocationNumber } from '@/locales/formatNames';

/** Says whose fish the trip holds, and offers the device's position when it is in another area. */
export function TripHints({ catchForm }: { catchForm: CatchForm }): ReactElement {
  const { t } = useTranslation();
  const { form, trip, offeredPin, isTripUnavailable } = catchForm;
  return (
    <>
      {isTripUnavailable && (
        <Notice
          tone="warning"
          title={t('catchEditor.trip.unavailableTitle')}
          text={t('catchEditor.trip.unavailableText')}
        />
      )}
      {offeredPin && (
        <Notice
          tone="info"
          icon="crosshairs-gps"
          title={t('catchEditor.pin.offerTitle', {
            location: formatLocationNumber(getCatchLocation(offeredPin, trip)),
          })}
          text={t('catchEditor.pin.offerText', { trip: formatLocationNumber(trip) })}
          onPress={() => form.setValue('pin', offeredPin)}
        />
      )}
      {(trip.guided || trip.anglers > 1) && (
        <IconLabel
          icon="account-multiple-outline"
          label={t(trip.guided ? 'catchEditor.trip.guidedHint' : 'logbook.ownFishHint')}
        />
      )}
    </>
  );
}
