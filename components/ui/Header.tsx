import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/constants/theme';
import { navigateBack } from '@/services/device/navigation';

import { IconButton } from './IconButton';
import { Column } from './Layout';
import { Text } from './Text';

interface HeaderProps {
  title: string;
  subtitle?: ReactNode;
  trailing?: ReactNode;
}

/** The header of a pushed screen. An editor or viewer has a close button instead of "back". */
export function StackHeader({
  title,
  subtitle,
  trailing,
  hasCloseButton,
  onClose = navigateBack,
}: HeaderProps & { hasCloseButton?: boolean; onClose?: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.stackHeader}>
      <View style={styles.side}>
        <IconButton
          icon={hasCloseButton ? 'close' : 'chevron-left'}
          label={hasCloseButton ? t('common.close') : t('common.back')}
          onPress={onClose}
        />
      </View>
      <View style={styles.titles}>
        <Text role="heading" variant="headline" align="center" numberOfLines={2}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="textSecondary" align="center" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
      </View>
      <View style={[styles.side, styles.trailingSide]}>{trailing}</View>
    </View>
  );
}

/** The large title of a tab. */
export function TabHeader({ title, subtitle, trailing }: HeaderProps): ReactElement {
  return (
    <View style={styles.tabHeader}>
      <Column fill gap="xxs">
        <Text role="heading" variant="title" numberOfLines={2}>
          {title}
        </Text>
        {typeof subtitle === 'string' ? <Text variant="footnote">{subtitle}</Text> : subtitle}
      </Column>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  stackHeader: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
  },
  side: { flexGrow: 1, flexBasis: sizes.touchTarget, flexDirection: 'row' },
  trailingSide: { justifyContent: 'flex-end' },
  titles: { flexShrink: 1, paddingVertical: spacing.xs },
  tabHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
});
