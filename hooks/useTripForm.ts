import { zodResolver } from '@hookform/resolvers/zod';
import {
  buildTripFields,
  createTripFormSchema,
  moveCatchesToDate,
  type TripFormValues,
} from '@saltchuck/domain';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { playHaptic } from '@/services/device/haptics';

import { useAsyncAction, type AsyncAction } from './useAsyncAction';
import { useDeviceStore, useUserStore } from './useStores';
import { useTrip, useTripCatches } from './useTrip';

interface TripForm {
  form: UseFormReturn<TripFormValues>;
  isFinished: boolean;
  saveAction: AsyncAction<[TripFormValues]>;
  submitForm: () => Promise<void>;
  removeTrip: () => Promise<void>;
}

export function useTripForm(tripId: string, defaultValues: TripFormValues): TripForm {
  const { t } = useTranslation();
  const showToast = useDeviceStore('toast', (state) => state.showToast);
  const saveTrip = useUserStore('logbook', (state) => state.saveTrip);
  const saveCatch = useUserStore('logbook', (state) => state.saveCatch);
  const deleteTrip = useUserStore('logbook', (state) => state.deleteTrip);
  const savedTrip = useTrip(tripId);
  const catches = useTripCatches(tripId);
  const [baseUpdatedAt] = useState(savedTrip?.updatedAt);
  const [isFinished, setIsFinished] = useState(false);
  const form = useForm<TripFormValues>({
    defaultValues,
    resolver: (...parameters) =>
      zodResolver(createTripFormSchema(catches, new Date()))(...parameters),
  });

  const saveAction = useAsyncAction(async (values: TripFormValues) => {
    const fields = buildTripFields(values, savedTrip ?? { id: tripId, clientLicenceNumbers: [] });
    await saveTrip({ ...fields, baseUpdatedAt });
    for (const movedCatch of moveCatchesToDate(catches, values.date)) await saveCatch(movedCatch);
    showToast(t('logbook.tripEditor.saved'));
    setIsFinished(true);
  });

  return {
    form,
    isFinished,
    saveAction,
    submitForm: form.handleSubmit(
      (values) => saveAction.run(values),
      () => playHaptic('warning'),
    ),
    async removeTrip() {
      await deleteTrip(tripId);
      showToast(t('logbook.tripEditor.deleted'));
      setIsFinished(true);
    },
  };
}
