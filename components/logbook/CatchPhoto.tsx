import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { usePhotoUri } from '@/hooks/usePhotoUri';

import { CATCH_PICTURE_WIDTH } from './CatchRow';

interface CatchPhotoProps {
  photoKey: string;
  isThumbnail?: boolean;
}

export function CatchPhoto({ photoKey, isThumbnail }: CatchPhotoProps): ReactElement {
  const { t } = useTranslation();
  const uri = usePhotoUri(photoKey);
  const frameStyle = [styles.frame, isThumbnail ? styles.thumbnail : styles.fullWidth];

  if (!uri) {
    return (
      <View style={frameStyle}>
        <Icon name="image-outline" color="textMuted" />
        {!isThumbnail && (
          <Text variant="footnote" align="center">
            {t('logbook.photoUnavailable')}
          </Text>
        )}
      </View>
    );
  }

  return (
    <View style={frameStyle}>
      <Image
        accessible
        accessibilityLabel={t('logbook.photoLabel')}
        source={{ uri }}
        recyclingKey={photoKey}
        // A disk cache would keep a copy after the catch or the account is deleted.
        cachePolicy="memory"
        contentFit={isThumbnail ? 'cover' : 'contain'}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    overflow: 'hidden',
    borderRadius: radii.sm,
    backgroundColor: colors.surfaceRaised,
  },
  thumbnail: { width: CATCH_PICTURE_WIDTH, height: sizes.tile },
  fullWidth: { width: '100%', aspectRatio: 4 / 3 },
});
