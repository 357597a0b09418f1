import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';

export function QuickActions(): ReactElement {
  const { t } = useTranslation();
  return (
    <Row wrap gap="md">
      <Button
        icon="plus"
        label={t('home.logCatch')}
        onPress={() => router.push('/catch/new')}
        style={styles.mainAction}
      />
      <Button
        variant="outlined"
        icon="fish"
        label={t('home.identify')}
        onPress={() => router.push('/species')}
        style={styles.secondaryAction}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  mainAction: { flexGrow: 6, minHeight: 64 },
  secondaryAction: { flexGrow: 1, minHeight: 64 },
});
