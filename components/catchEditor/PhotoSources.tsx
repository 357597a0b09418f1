import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { IconLabel } from '@/components/ui/IconLabel';
import { Row } from '@/components/ui/Layout';
import { spacing } from '@/constants/theme';
import type { PhotoPicker } from '@/hooks/usePhotoPicker';
import { useServices } from '@/hooks/useStores';
import { PHOTO_SOURCES, type PhotoSource } from '@/services/device/photoPicker';

const SOURCE_ICONS = { camera: 'camera-outline', gallery: 'image-outline' } as const;

function DeniedSourcesHint({ sources }: { sources: PhotoSource[] }): ReactNode {
  const { t } = useTranslation();
  const { openSettings } = useServices();
  const [firstSource] = sources;
  if (!firstSource) return null;
  return (
    <>
      <IconLabel
        icon="lock-outline"
        label={t(`catchEditor.photo.denied.${sources.length > 1 ? 'all' : firstSource}`)}
      />
      <Button
        isCompact
        variant="plain"
        icon="cog-outline"
        label={t('common.openSettings')}
        onPress={openSettings}
      />
    </>
  );
}

export function PhotoSources({ photoPicker }: { photoPicker: PhotoPicker }): ReactElement {
  const { t } = useTranslation();
  const { status, deniedSources, addPhoto } = photoPicker;
  return (
    <>
      <Row wrap>
        {PHOTO_SOURCES.map((source) => (
          <Button
            key={source}
            isCompact
            variant="outlined"
            icon={SOURCE_ICONS[source]}
            label={t(`catchEditor.photo.${source}`)}
            isDisabled={deniedSources.includes(source)}
            isLoading={status === 'pending'}
            onPress={() => addPhoto(source)}
            style={styles.button}
          />
        ))}
      </Row>
      {status === 'failed' && <FieldError message={t('catchEditor.photo.failed')} />}
      <DeniedSourcesHint sources={deniedSources} />
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
