import type { Season } from '@saltchuck/domain';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue } from 'react-native';

import { colors, spacing } from '@/constants/theme';
import { useStampImage } from '@/hooks/useLicences';
import { formatSeason } from '@/locales/formatDates';

import { PlainStamp } from './PlainStamp';

export const STAMP_ASPECT_RATIO = 10 / 7;

interface StampArtworkProps {
  season: Season;
  width: DimensionValue;
}

export function StampArtwork({ season, width }: StampArtworkProps): ReactElement {
  const { t } = useTranslation();
  const image = useStampImage(season);
  return (
    <View style={{ width, aspectRatio: STAMP_ASPECT_RATIO }}>
      <View style={styles.shadow} />
      {image.status === 'saved' ? (
        <Image
          accessible
          accessibilityLabel={t('licence.stamp.picture', { season: formatSeason(season) })}
          source={{ uri: image.uri }}
          recyclingKey={image.uri}
          cachePolicy="memory"
          contentFit="contain"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <PlainStamp season={season} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Inset, so that its straight edge does not show between the perforations.
  shadow: {
    position: 'absolute',
    inset: spacing.xs,
    boxShadow: `0 1px 5px 4px ${colors.stampShadow}`,
  },
});
