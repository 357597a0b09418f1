import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StackHeader } from '@/components/ui/Header';
import { Pill } from '@/components/ui/Pill';
import { spacing } from '@/constants/theme';
import { useIsOffline } from '@/hooks/useIsOffline';

export function LicenceHeader(): ReactElement {
  const { t } = useTranslation();
  const offlinePill = useIsOffline() && (
    <View style={styles.pill}>
      <Pill tone="warning" icon="cloud-off-outline" label={t('common.offline')} />
    </View>
  );
  return <StackHeader title={t('licence.title')} trailing={offlinePill} />;
}

const styles = StyleSheet.create({
  pill: { marginRight: spacing.md },
});
