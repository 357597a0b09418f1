import type { Species } from '@saltchuck/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPECIES_IMAGE_ASPECT_RATIO } from '@/components/content/SpeciesImage';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Size } from '@/components/ui/zoomTransform';
import { spacing } from '@/constants/theme';
import { formatList } from '@/locales/formatNames';

import { PIN_GUTTER_HEIGHT } from './pinLayout';
import { PlateImage } from './PlateImage';
import { PlatePins } from './PlatePins';

export function SpeciesHero({
  species,
  onZoom,
}: {
  species: Species;
  onZoom: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const [plateSize, setPlateSize] = useState<Size>();
  return (
    <Column gap="xxs">
      <View style={styles.frame}>
        <Touchable
          onPress={() => onZoom()}
          onLayout={({ nativeEvent }) => setPlateSize(nativeEvent.layout)}
          style={styles.plate}
        >
          <PlateImage species={species}>
            {plateSize && <PlatePins marks={species.keyMarks} size={plateSize} />}
          </PlateImage>
        </Touchable>
      </View>
      <Text role="heading" variant="title">
        {species.commonName}
      </Text>
      {species.aliases.length > 0 && (
        <Text color="textSecondary">
          {t('species.alsoCalled', { names: formatList(species.aliases, 'or') })}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  plate: { width: '100%', aspectRatio: SPECIES_IMAGE_ASPECT_RATIO },
  frame: {
    marginHorizontal: -spacing.md,
    marginTop: PIN_GUTTER_HEIGHT,
    marginBottom: PIN_GUTTER_HEIGHT + spacing.md,
  },
});
