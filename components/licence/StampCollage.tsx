import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';

import backStamp from '@/content/stamps/2025-26.webp';
import frontStamp from '@/content/stamps/2026-27.webp';

import { STAMP_ASPECT_RATIO } from './StampArtwork';

/** Decoration. Its pictures are bundled, because it shows before any content has downloaded. */
export function StampCollage({ width = '86%' }: { width?: DimensionValue }): ReactElement {
  return (
    <View aria-hidden style={[styles.collage, { width }]}>
      <Image accessibilityLabel="" source={backStamp} style={[styles.stamp, styles.backStamp]} />
      <Image accessibilityLabel="" source={frontStamp} style={[styles.stamp, styles.frontStamp]} />
    </View>
  );
}

const styles = StyleSheet.create({
  collage: { aspectRatio: 1.68, alignSelf: 'center' },
  stamp: { position: 'absolute', aspectRatio: STAMP_ASPECT_RATIO },
  backStamp: { top: '7%', right: 0, width: '58%', transform: [{ rotate: '7deg' }] },
  frontStamp: { top: '14%', left: 0, width: '68%', transform: [{ rotate: '-5deg' }] },
});
