import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/theme';

interface DividerProps {
  isVertical?: boolean;
  /** The left margin of a horizontal divider. */
  inset?: number;
}

export function Divider({ isVertical, inset }: DividerProps): ReactElement {
  return <View style={isVertical ? styles.vertical : [styles.horizontal, { marginLeft: inset }]} />;
}

/** Renders its children with a divider between each pair. */
export function Divided({
  children,
  ...dividerProps
}: DividerProps & { children: ReactNode }): ReactNode {
  return Children.toArray(children)
    .filter(isValidElement)
    .map((child, index) => (
      <Fragment key={child.key}>
        {index > 0 && <Divider {...dividerProps} />}
        {child}
      </Fragment>
    ));
}

const styles = StyleSheet.create({
  horizontal: { height: 1, backgroundColor: colors.border },
  vertical: { width: 1, alignSelf: 'stretch', backgroundColor: colors.border },
});
