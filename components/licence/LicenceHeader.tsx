import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StackHeader } from '@/components/ui/Header';
import { Pill } from '@/components/ui/Pill';
import { spacing } from '@/constants/theme';
import { useHasMinWidth } from '@/hooks/useHasMinWidth';
import { useIsOffline } from '@/hooks/useIsOffline';

/** Below this width, at the default text size, the pill would overlap the title. */
const MIN_PILL_WINDOW_WIDTH = 260;

export function LicenceHeader(): ReactElement {
  const { t } = useTranslation();
  const isWide = useHasMinWidth(MIN_PILL_WINDOW_WIDTH);
  const isOffline = useIsOffline();
  const title = t('licence.title');
  if (!isOffline) return <StackHeader title={title} />;
  if (!isWide) {
    return <StackHeader title={title} subtitle={t('common.offline')} />;
  }

  const offlinePill = (
    <View style={styles.pill}>
      <Pill tone="warning" icon="cloud-off-outline" label={t('common.offline')} />
    </View>
  );
  return <StackHeader title={title} trailing={offlinePill} />;
}

const styles = StyleSheet.create({
  pill: { marginRight: spacing.md },
});
