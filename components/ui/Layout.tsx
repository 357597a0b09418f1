import { mapValues } from 'es-toolkit/object';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing } from '@/constants/theme';

interface LayoutProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of its parent. */
  fill?: boolean;
}

export function Column({ gap, align, justify, fill, style, ...props }: LayoutProps): ReactElement {
  return (
    <View
      style={[
        gap && gapStyles[gap],
        align && { alignItems: align },
        justify && { justifyContent: justify },
        fill && styles.fill,
        style,
      ]}
      {...props}
    />
  );
}

export function Row({
  gap = 'sm',
  wrap,
  style,
  ...props
}: LayoutProps & { wrap?: boolean }): ReactElement {
  return (
    <Column
      gap={gap}
      style={[styles.row, !props.align && styles.centered, wrap && styles.wrap, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  centered: { alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});
const gapStyles = StyleSheet.create(mapValues(spacing, (gap) => ({ gap })));
