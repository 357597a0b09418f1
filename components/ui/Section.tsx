import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { Column } from './Layout';
import { Text } from './Text';

interface SectionProps {
  title: string;
  /** A short remark at the right of the title. */
  detail?: string;
  children?: ReactNode;
}

export function Section({ title, detail, children }: SectionProps): ReactElement {
  return (
    <Column gap="sm">
      <View style={styles.header}>
        <Text role="heading" variant="label">
          {title}
        </Text>
        {Boolean(detail) && <Text variant="caption">{detail}</Text>}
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
