import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Divider } from '@/components/ui/Divider';
import { Column } from '@/components/ui/Layout';

const MIN_TWO_COLUMN_WIDTH = 310;

/** Two fields side by side, or stacked when the text size leaves too little width. */
export function FieldPair({ children }: { children: [ReactElement, ReactElement] }): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const isHorizontal = width / fontScale >= MIN_TWO_COLUMN_WIDTH;
  return (
    <View style={isHorizontal && styles.row}>
      <Column fill={isHorizontal}>{children[0]}</Column>
      <Divider isVertical={isHorizontal} />
      <Column fill={isHorizontal}>{children[1]}</Column>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
});
