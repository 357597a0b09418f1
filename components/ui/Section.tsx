import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type ColorName } from '@/constants/theme';

import { Column } from './Layout';
import { Text } from './Text';

interface SectionProps {
  title: string;
  /** A short remark at the right of the title. */
  detail?: string;
  /** The colour of the title and the detail. */
  color?: ColorName;
  children?: ReactNode;
}

export function Section({ title, detail, color, children }: SectionProps): ReactElement {
  return (
    <Column gap="sm">
      <View style={styles.header}>
        <Text role="heading" variant="label" color={color}>
          {title}
        </Text>
        {Boolean(detail) && (
          <Text variant="caption" color={color}>
            {detail}
          </Text>
        )}
      </View>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    marginTop: spacing.sm,
  },
});
