import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, tones } from '@/constants/theme';

export function PositionDot({ hasHalo }: { hasHalo?: boolean }): ReactElement {
  return (
    <View style={hasHalo && styles.halo}>
      <View style={styles.dot} />
    </View>
  );
}

const styles = StyleSheet.create({
  halo: { padding: 7, borderRadius: radii.full, backgroundColor: tones.info.border },
  dot: {
    width: 16,
    height: 16,
    borderRadius: radii.full,
    borderWidth: 2.5,
    borderColor: colors.white,
    backgroundColor: colors.info,
  },
});
