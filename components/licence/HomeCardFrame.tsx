import { clamp } from 'es-toolkit/math';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { sizes, spacing } from '@/constants/theme';

/** The width that the margins and the longest status line need at the default text size. */
const TEXT_AND_MARGIN_WIDTH = 250;
const MIN_PICTURE_WIDTH = 76;
const MAX_PICTURE_WIDTH = 134;
const MAX_INLINE_TITLE_LENGTH = 16;

interface HomeCardFrameProps {
  title: string;
  picture: ReactNode;
  action: { icon: IconName; label: string; detail?: string; onPress: () => void };
  children: ReactNode;
}

export function HomeCardFrame({
  title,
  picture,
  action,
  children,
}: HomeCardFrameProps): ReactElement {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const freeWidth = width - TEXT_AND_MARGIN_WIDTH * fontScale;
  const isTitleInline = title.length <= MAX_INLINE_TITLE_LENGTH;

  const heading = (
    <>
      <Text variant="label" color="textSecondary">
        {t('licence.home.label')}
      </Text>
      <Text variant="heading">{title}</Text>
    </>
  );

  return (
    <Touchable onPress={action.onPress}>
      <Card hero="teal">
        <Column gap="xs" style={styles.summary}>
          {!isTitleInline && heading}
          <Row>
            <Column fill gap="xs">
              {isTitleInline && heading}
              {children}
            </Column>
            <View
              aria-hidden
              style={{ width: clamp(freeWidth, MIN_PICTURE_WIDTH, MAX_PICTURE_WIDTH) }}
            >
              {picture}
            </View>
          </Row>
        </Column>
        <Divider />
        <Row style={styles.action}>
          <Icon name={action.icon} color="primary" />
          <Row fill wrap justify="space-between" style={styles.actionTexts}>
            <Text variant="headline">{action.label}</Text>
            {action.detail !== undefined && <Text variant="footnote">{action.detail}</Text>}
          </Row>
          <Icon name="chevron-right" size="md" />
        </Row>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: { padding: spacing.row, paddingLeft: spacing.lg },
  action: {
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.row,
    paddingRight: spacing.md,
    paddingVertical: spacing.sm,
  },
  actionTexts: { rowGap: 0 },
});
