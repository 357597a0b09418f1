import { MAX_ANGLER_COUNT, parseClientLicences, type Trip } from '@saltchuck/domain';
import { without } from 'es-toolkit/array';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { playHaptic } from '@/services/device/haptics';

import { useAsyncAction } from './useAsyncAction';
import { useDeviceStore, useUserStore } from './useStores';

export interface ClientLicenceForm {
  text: string;
  hasText: boolean;
  error?: string;
  changeText: (text: string) => void;
  addNumbers: () => void;
  removeNumber: (number: string) => void;
}

export function useClientLicenceForm(trip: Trip): ClientLicenceForm {
  const { t } = useTranslation();
  const saveTrip = useUserStore('logbook', (state) => state.saveTrip);
  const showToast = useDeviceStore('toast', (state) => state.showToast);
  const [{ text, error }, setField] = useState<{ text: string; error?: string }>({ text: '' });
  const saveAction = useAsyncAction(async (clientLicenceNumbers: string[], onSaved: () => void) => {
    await saveTrip({ ...trip, clientLicenceNumbers });
    onSaved();
  });

  function showError(message: string): void {
    playHaptic('warning');
    saveAction.reset();
    setField({ text, error: message });
  }

  function confirmAddition(addedCount: number, duplicateCount: number): void {
    const added = t('guide.licences.added', { count: addedCount });
    showToast(t('guide.licences.addedWithDuplicates', { added, count: duplicateCount }));
    setField({ text: '' });
  }

  return {
    text,
    hasText: text.trim() !== '',
    error: saveAction.status === 'failed' ? t('guide.licences.errors.saveFailed') : error,
    changeText: (newText) => setField({ text: newText }),

    addNumbers() {
      const result = parseClientLicences(text, trip.clientLicenceNumbers);
      if (result.status === 'invalid') {
        const { reason, entry } = result;
        showError(t(`guide.licences.errors.${reason}`, { entry, maxCount: MAX_ANGLER_COUNT }));
      } else if (result.newNumbers.length === 0) {
        showError(t('guide.licences.errors.nothingNew', { count: result.duplicateCount }));
      } else {
        void saveAction.run([...trip.clientLicenceNumbers, ...result.newNumbers], () =>
          confirmAddition(result.newNumbers.length, result.duplicateCount),
        );
      }
    },

    removeNumber(number) {
      void saveAction.run(without(trip.clientLicenceNumbers, number), () =>
        showToast(t('guide.licences.removed', { number })),
      );
    },
  };
}
