import { zodResolver } from '@hookform/resolvers/zod';
import {
  createCatchFormSchema,
  getCertainLocation,
  isFixPrecise,
  resolveCatchDraft,
  type CatchDraft,
  type IsoInstant,
  type ResolvedCatchDraft,
} from '@saltchuck/domain';
import { isEqual } from 'es-toolkit/predicate';
import { randomUUID } from 'expo-crypto';
import { useEffect, useMemo, useState } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { NoticeMessage } from '@/locales/formatCatchNotice';
import { playHaptic } from '@/services/device/haptics';

import { useAsyncAction, type AsyncAction } from './useAsyncAction';
import { useCatchFormContext } from './useCatchFormContext';
import { useCatchNotices } from './useCatchNotices';
import { usePhotoPicker, type PhotoPicker } from './usePhotoPicker';
import { useRecordedFix } from './useRecordedFix';
import { useDeviceStore, useUserStore } from './useStores';

export interface CatchForm extends ResolvedCatchDraft {
  form: UseFormReturn<CatchDraft>;
  draft: CatchDraft;
  notices: NoticeMessage[];
  /** When the saved catch was last shared with researchers. */
  sharedAt?: IsoInstant;
  isNewCatch: boolean;
  /** True when the save also creates a trip. */
  isNewTrip: boolean;
  /** True when the draft's trip was deleted or submitted after the draft was created. */
  isTripUnavailable: boolean;
  hasUnsavedChanges: boolean;
  isFinished: boolean;
  photoPicker: PhotoPicker;
  saveAction: AsyncAction<[]>;
  submitForm: () => Promise<void>;
  removePhoto: () => void;
  removeCatch: () => Promise<void>;
  discardDraft: () => void;
}

/** Keeps `draft` in storage for as long as `isUnsaved` is true. */
function useDraftPersistence(draft: CatchDraft, isUnsaved: boolean): void {
  const saveDraft = useUserStore('catchDrafts', (state) => state.saveDraft);
  const removeDraft = useUserStore('catchDrafts', (state) => state.removeDraft);
  useEffect(() => {
    void (isUnsaved ? saveDraft(draft) : removeDraft(draft.id));
  }, [draft, isUnsaved, saveDraft, removeDraft]);
}

export function useCatchForm(initialDraft: CatchDraft, isRestored: boolean): CatchForm {
  const { t } = useTranslation();
  const showToast = useDeviceStore('toast', (state) => state.showToast);
  const saveCatch = useUserStore('logbook', (state) => state.saveCatch);
  const deleteCatch = useUserStore('logbook', (state) => state.deleteCatch);
  const discardPhoto = useUserStore('logbook', (state) => state.discardPhoto);
  const removeDraft = useUserStore('catchDrafts', (state) => state.removeDraft);
  const [isFinished, setIsFinished] = useState(false);

  const context = useCatchFormContext(initialDraft);
  const [isNewCatch] = useState(context.savedCatch === undefined);
  const form = useForm<CatchDraft>({
    defaultValues: initialDraft,
    resolver: (...parameters) =>
      zodResolver(createCatchFormSchema(context, new Date()))(...parameters),
  });
  const draft = useWatch({
    control: form.control,
    compute: (values: CatchDraft) => ({ ...values }),
  });
  const resolvedDraft = useMemo(() => resolveCatchDraft(draft, context), [draft, context]);
  const { trip, catchFields, location } = resolvedDraft;
  const notices = useCatchNotices(location && draft.speciesId ? catchFields : undefined, trip);
  const isTripUnavailable = !draft.isNewTrip && !context.savedTrip;

  function replacePhoto(photoKey: string | null): void {
    const previousPhotoKey = form.getValues('photoKey');
    form.setValue('photoKey', photoKey);
    if (previousPhotoKey) void discardPhoto(previousPhotoKey);
  }

  const photoPicker = usePhotoPicker({ shouldRecoverPhoto: isRestored, onImport: replacePhoto });
  const hasUnsavedChanges =
    isRestored ||
    photoPicker.status === 'pending' ||
    !isEqual({ ...draft, fix: initialDraft.fix }, initialDraft);
  useDraftPersistence(draft, hasUnsavedChanges && !isFinished);

  // The first precise fix is kept, because the boat moves on while the form is filled in.
  const needsFix = isNewCatch && !isRestored && !(draft.fix && isFixPrecise(draft.fix));
  useRecordedFix(needsFix, (fix) => {
    form.setValue('fix', fix);
    if (getCertainLocation(fix)) form.clearErrors('tripLocation');
  });

  const saveAction = useAsyncAction(async () => {
    const tripId = isTripUnavailable ? randomUUID() : trip.id;
    const id = isTripUnavailable ? randomUUID() : draft.id;
    const { baseUpdatedAt } = draft;
    await saveCatch({ ...catchFields, id, tripId, baseUpdatedAt }, { ...trip, id: tripId });
    if (notices.length === 0) showToast(t('catchEditor.saved'));
    else showToast(t('catchEditor.savedWithNotices', { count: notices.length }), 'warning');
    setIsFinished(true);
  });

  // `handleSubmit` renders every field again, so a draft with no error to show skips it.
  function submitForm(): Promise<void> {
    const isValid = createCatchFormSchema(context, new Date()).safeParse(draft).success;
    if (isValid) return saveAction.run();
    playHaptic('warning');
    return form.handleSubmit(() => saveAction.run())();
  }

  return {
    ...resolvedDraft,
    form,
    draft,
    notices,
    sharedAt: context.savedCatch?.enhanced?.sharedAt,
    isNewCatch,
    isNewTrip: context.savedTrip === undefined,
    isTripUnavailable,
    hasUnsavedChanges,
    isFinished,
    photoPicker,
    saveAction,
    submitForm,
    removePhoto: () => replacePhoto(null),
    async removeCatch() {
      await deleteCatch(draft.id);
      if (draft.photoKey) void discardPhoto(draft.photoKey);
      showToast(t('catchEditor.deleted'));
      setIsFinished(true);
    },
    discardDraft() {
      void removeDraft(draft.id);
      if (draft.photoKey) void discardPhoto(draft.photoKey);
    },
  };
}
