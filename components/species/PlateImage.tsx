import type { Species } from '@saltchuck/domain';
import { Image } from 'expo-image';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useContentImage } from '@/hooks/useContentImage';
import { formatMidSentence } from '@/locales/formatNames';

/** Fills its parent at full resolution. `children` overlay the picture once it is on the phone. */
export function PlateImage({
  species,
  children,
}: {
  species: Species;
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const image = useContentImage(species.photoUrl);
  if (image.status !== 'saved') {
    return (
      <Column fill gap="sm" align="center" justify="center">
        <Icon name="fish" size="illustration" color="textMuted" />
        <Text variant="footnote" align="center">
          {t(image.status === 'loading' ? 'common.loading' : 'species.plate.missing')}
        </Text>
      </Column>
    );
  }
  return (
    <>
      <Image
        accessible
        accessibilityLabel={t('species.plate.label', {
          name: formatMidSentence(species.commonName),
        })}
        source={{ uri: image.uri }}
        allowDownscaling={false}
        cachePolicy="none"
        contentFit="contain"
        style={styles.image}
      />
      {children}
    </>
  );
}

const styles = StyleSheet.create({
  image: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
