import { getMapAspectRatio, WATER_PATH_WIDTH, type Area } from '@saltchuck/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AreaThumbnail } from '@/components/content/AreaThumbnail';
import { MapPreview } from '@/components/map/MapPreview';
import { colors, radii } from '@/constants/theme';
import { useMapImage } from '@/hooks/useMapImage';
import { usePositionFix } from '@/hooks/usePosition';

/** Draws the position on a miniature of the full map, because a thumbnail has no published bounds. */
export function PositionThumbnail({ area, size }: { area: Area; size: number }): ReactElement {
  const fix = usePositionFix();
  const image = useMapImage(area);
  if (image.status !== 'saved') return <AreaThumbnail areaId={area.id} size={size} />;

  const waterPathHeight = WATER_PATH_WIDTH / getMapAspectRatio(area.mapBounds);
  return (
    <View style={styles.frame}>
      <MapPreview
        area={area}
        closures={[]}
        focus={fix}
        size={{ width: size, height: size }}
        mapWidth={size}
      >
        <Svg width="100%" height="100%" viewBox={`0 0 ${WATER_PATH_WIDTH} ${waterPathHeight}`}>
          <Path d={area.mapWaterPath ?? ''} fill={colors.mapThumbnailWater} />
        </Svg>
      </MapPreview>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    overflow: 'hidden',
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.borderStrong,
  },
});
