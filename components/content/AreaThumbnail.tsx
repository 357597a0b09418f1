import { findArea } from '@saltchuck/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radii, sizes } from '@/constants/theme';
import { useOptionalContent } from '@/hooks/useContent';

import { ContentImage } from './ContentImage';

export function AreaThumbnail({
  areaId,
  size = sizes.row,
}: {
  areaId: string;
  size?: number;
}): ReactElement {
  const content = useOptionalContent();
  const imageUrl = content && findArea(content, areaId)?.mapThumbnailUrl;
  return (
    <ContentImage
      imageUrl={imageUrl}
      placeholderIcon="map-outline"
      style={[styles.thumbnail, { width: size, height: size }]}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
});
