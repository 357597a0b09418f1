import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { colors, radii, spacing } from '@/constants/theme';

const STEP_ICONS = {
  done: { name: 'check-circle', color: 'primary' },
  current: { name: 'record-circle-outline', color: 'info' },
  future: { name: 'circle-outline', color: 'textMuted' },
  missed: { name: 'close-circle', color: 'warning' },
} as const;
export type StepStatus = keyof typeof STEP_ICONS;

interface TimelineStepProps {
  status: StepStatus;
  title: string;
  detail: string;
  /** Shown only while the step is current. */
  remainingTime?: string;
  isLast?: boolean;
}

export function TimelineStep({
  status,
  title,
  detail,
  remainingTime,
  isLast,
}: TimelineStepProps): ReactElement {
  return (
    <Row accessible gap="md" align="stretch">
      <Column align="center">
        <Icon {...STEP_ICONS[status]} />
        {!isLast && <View style={[styles.line, status === 'done' && styles.doneLine]} />}
      </Column>
      <Column fill style={[styles.texts, !isLast && styles.spacedTexts]}>
        <Row wrap gap="xxs" justify="space-between">
          <Text variant="strong" color={status === 'future' ? 'textSecondary' : 'textPrimary'}>
            {title}
          </Text>
          {status === 'current' && (
            <Text variant="strong" color="info">
              {remainingTime}
            </Text>
          )}
        </Row>
        <Text variant="footnote">{detail}</Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  line: {
    flex: 1,
    width: 2,
    marginVertical: spacing.xxs,
    borderRadius: radii.full,
    backgroundColor: colors.borderStrong,
  },
  doneLine: { backgroundColor: colors.primary },
  texts: { paddingTop: spacing.xxs },
  spacedTexts: { paddingBottom: spacing.lg },
});
