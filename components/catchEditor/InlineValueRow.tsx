import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { spacing, type ColorName } from '@/constants/theme';

interface InlineValueRowProps {
  icon: IconName;
  label: string;
  value: string;
  valueColor?: ColorName;
  /** An error or a hint below the value. */
  children?: ReactNode;
}

/** The appearance of a one-line row that opens a picker. The picker around it handles the press. */
export function InlineValueRow({
  icon,
  label,
  value,
  valueColor,
  children,
}: InlineValueRowProps): ReactElement {
  return (
    <Row gap="md" style={styles.row}>
      <Icon name={icon} />
      <Row fill gap="xs">
        <Column fill gap="xs">
          <Row wrap gap="xxs" justify="space-between">
            <Text color="textSecondary">{label}</Text>
            <Text variant="strong" color={valueColor}>
              {value}
            </Text>
          </Row>
          {children}
        </Column>
        <Icon name="chevron-right" size="md" />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { padding: spacing.md, paddingLeft: spacing.row },
});
