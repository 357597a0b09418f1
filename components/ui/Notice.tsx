import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, tones, type Tone } from '@/constants/theme';
import { useIosAnnouncement } from '@/hooks/useIosAnnouncement';

import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TONE_ICONS: Record<Tone, IconName> = {
  primary: 'check-circle',
  info: 'information',
  warning: 'alert',
  danger: 'alert-circle',
  neutral: 'information-outline',
};

interface NoticeProps {
  tone: Tone;
  title: string;
  text?: string;
  icon?: IconName;
  /** A control at the end, such as a retry button. */
  trailing?: ReactNode;
  /** Makes the whole notice a button. Not for use together with `trailing`. */
  onPress?: () => void;
}

export function Notice({
  tone,
  title,
  text,
  icon = TONE_ICONS[tone],
  trailing,
  onPress,
}: NoticeProps): ReactElement {
  useIosAnnouncement(tone === 'danger' || tone === 'warning' ? title : undefined);
  const { color, tint, border } = tones[tone];
  const style = [styles.notice, { backgroundColor: tint, borderColor: border }];
  const content = (
    <>
      <Icon name={icon} color={color} />
      <Column fill gap="xxs" style={styles.texts}>
        <Text variant="strong" color={color}>
          {title}
        </Text>
        {Boolean(text) && (
          <Text variant="footnote" color="textPrimary">
            {text}
          </Text>
        )}
      </Column>
    </>
  );

  return onPress ? (
    <Touchable onPress={() => onPress()} style={style}>
      {content}
      <Icon name="chevron-right" size="md" color={color} />
    </Touchable>
  ) : (
    <View role="alert" aria-live="polite" style={style}>
      {content}
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.row,
    borderRadius: radii.lg,
    borderWidth: 1,
  },
  texts: { paddingVertical: 10 },
  trailing: { marginHorizontal: -spacing.sm },
});
