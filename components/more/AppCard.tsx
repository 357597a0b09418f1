import Constants from 'expo-constants';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import appIcon from '@/assets/icon.png';
import { radii, sizes } from '@/constants/theme';

import { IntroCard } from './IntroCard';

export function AppCard(): ReactElement {
  const { t } = useTranslation();
  return (
    <IntroCard
      picture={<Image source={appIcon} accessibilityLabel="" style={styles.icon} />}
      title={t('common.appName')}
      subtitle={t('more.about.version', { version: Constants.expoConfig?.version })}
      text={t('account.welcome.tagline')}
    />
  );
}

const styles = StyleSheet.create({
  icon: { width: sizes.button, height: sizes.button, borderRadius: radii.md },
});
