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
import { noop } from 'es-toolkit/function';
import { isEqual } from 'es-toolkit/predicate';
import { useMemo, useState } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useCatchFormContext } from './useCatchFormContext';
import { usePhotoPicker, type PhotoPicker } from './usePhotoPicker';
import { useRecordedFix } from './useRecordedFix';
import { useDeviceStore, useUserStore } from './useStores';

export interface CatchForm extends ResolvedCatchDraft {
  form: UseFormReturn<CatchDraft>;
  draft: CatchDraft;
  /** When the saved catch was last shared with researchers. */
  sharedAt?: IsoInstant;
  isNewCatch: boolean;
  /** True when the save also creates a trip. */
  isNewTrip: boolean;
  /** True when the draft's trip was deleted or submitted after the draft was created. */
  isTripUnavailable: boolean;
  hasUnsavedChanges: boolean;
  isDeleted: boolean;
  photoPicker: PhotoPicker;
  /** Returns false, and shows the errors, when the draft is invalid. */
  validateDraft: () => boolean;
  removePhoto: () => void;
  removeCatch: () => Promise<void>;
  discardDraft: () => void;
}

export function useCatchForm(initialDraft: CatchDraft, isRestored: boolean): CatchForm {
  const { t } = useTranslation();
  const showToast = useDeviceStore('toast', (state) => state.showToast);
  const deleteCatch = useUserStore('logbook', (state) => state.deleteCatch);
  const discardPhoto = useUserStore('logbook', (state) => state.discardPhoto);
  const removeDraft = useUserStore('catchDrafts', (state) => state.removeDraft);
  const [isDeleted, setIsDeleted] = useState(false);

  const context = useCatchFormContext(initialDraft);
  const { isNewCatch } = context;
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

  // The first precise fix is kept, because the boat moves on while the form is filled in.
  const needsFix = isNewCatch && !isRestored && !(draft.fix && isFixPrecise(draft.fix));
  useRecordedFix(needsFix, (fix) => {
    form.setValue('fix', fix);
    if (getCertainLocation(fix)) form.clearErrors('tripLocation');
  });

  // `handleSubmit` renders every field again, so it runs only when there are errors to show.
  function validateDraft(): boolean {
    const { success } = createCatchFormSchema(context, new Date()).safeParse(draft);
    if (!success) void form.handleSubmit(noop)();
    return success;
  }

  return {
    ...resolvedDraft,
    form,
    draft,
    sharedAt: context.savedCatch?.enhanced?.sharedAt,
    isNewCatch,
    isNewTrip: context.savedTrip === undefined,
    isTripUnavailable: !draft.isNewTrip && !context.savedTrip,
    hasUnsavedChanges,
    isDeleted,
    photoPicker,
    validateDraft,
    removePhoto: () => replacePhoto(null),
    async removeCatch() {
      await deleteCatch(draft.id);
      if (draft.photoKey) void discardPhoto(draft.photoKey);
      showToast(t('catchEditor.deleted'));
      setIsDeleted(true);
    },
    discardDraft() {
      void removeDraft(draft.id);
      if (draft.photoKey) void discardPhoto(draft.photoKey);
    },
  };
}
