import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Divider } from '@/components/ui/Divider';
import { Column } from '@/components/ui/Layout';
import { useHasMinWidth } from '@/hooks/useHasMinWidth';

const MIN_TWO_COLUMN_WIDTH = 310;

/** Two fields side by side, or stacked when the text size leaves too little width. */
export function FieldPair({ children }: { children: [ReactElement, ReactElement] }): ReactElement {
  const isHorizontal = useHasMinWidth(MIN_TWO_COLUMN_WIDTH);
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
