import { MAX_NOTES_LENGTH } from '@saltchuck/domain';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CatchPhoto } from '@/components/logbook/CatchPhoto';
import { Divided } from '@/components/ui/Divider';
import { InputRow } from '@/components/ui/FormRow';
import type { IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Column } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { spacing } from '@/constants/theme';
import type { CatchForm } from '@/hooks/useCatchForm';
import { PHOTO_SOURCES } from '@/services/device/photoPicker';

import { FieldPair } from './FieldPair';
import { PhotoSources } from './PhotoSources';

function AddRow(props: { icon: IconName; title: string; onPress: () => void }): ReactElement {
  return <ListRow titleColor="primary" endIcon={null} {...props} />;
}

function PhotoField({ catchForm }: { catchForm: CatchForm }): ReactElement {
  const { t } = useTranslation();
  const { draft, photoPicker, removePhoto } = catchForm;
  return (
    <Column gap="sm" style={styles.photoField}>
      {draft.photoKey !== null && (
        <View>
          <CatchPhoto photoKey={draft.photoKey} />
          <IconButton
            variant="floating"
            icon="trash-can-outline"
            label={t('catchEditor.photo.remove')}
            onPress={removePhoto}
            style={styles.removeButton}
          />
        </View>
      )}
      <PhotoSources photoPicker={photoPicker} />
    </Column>
  );
}

/** The photo and notes, each collapsed to an "Add" row until it is used. */
export function AttachmentFields({ catchForm }: { catchForm: CatchForm }): ReactElement {
  const { t } = useTranslation();
  const { form, draft, photoPicker } = catchForm;
  const { field: notes } = useController({ control: form.control, name: 'notes' });
  const [hasInitialNotes] = useState(draft.notes !== '');
  const [isAddingNotes, setIsAddingNotes] = useState(false);
  const [isAddingPhoto, setIsAddingPhoto] = useState(false);
  const isNotesExpanded = hasInitialNotes || isAddingNotes;
  const isPhotoExpanded =
    isAddingPhoto ||
    draft.photoKey !== null ||
    photoPicker.status === 'failed' ||
    photoPicker.deniedSources.length === PHOTO_SOURCES.length;

  const photoField = isPhotoExpanded ? (
    <PhotoField catchForm={catchForm} />
  ) : (
    <AddRow
      icon="camera-outline"
      title={t('catchEditor.photo.add')}
      onPress={() => setIsAddingPhoto(true)}
    />
  );
  const notesField = isNotesExpanded ? (
    <InputRow
      multiline
      autoFocus={isAddingNotes}
      scrollEnabled={false}
      icon="note-text-outline"
      label={t('logbook.fields.notes')}
      maxLength={MAX_NOTES_LENGTH}
      value={notes.value}
      onChangeText={notes.onChange}
    />
  ) : (
    <AddRow
      icon="note-text-outline"
      title={t('catchEditor.addNotes')}
      onPress={() => setIsAddingNotes(true)}
    />
  );

  const Container = isPhotoExpanded || isNotesExpanded ? Divided : FieldPair;
  return (
    <Container>
      {photoField}
      {notesField}
    </Container>
  );
}

const styles = StyleSheet.create({
  photoField: { padding: spacing.md },
  removeButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
