import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import welcomeImage from '@/assets/welcome.webp';
import { Text } from '@/components/ui/Text';
import { colors, spacing } from '@/constants/theme';

/** Takes the height that the form leaves, so it shrinks when the keyboard opens. */
export function WelcomeScene(): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.scene, { paddingTop: insets.top }]}>
      <View aria-hidden style={styles.picture}>
        <Image
          source={welcomeImage}
          accessibilityLabel=""
          contentPosition={{ top: '68%', left: '50%' }}
          style={StyleSheet.absoluteFill}
        />
      </View>
      <LinearGradient
        colors={[colors.backgroundTransparent, colors.background]}
        locations={[0, 0.45]}
        style={styles.titles}
      >
        <Text role="heading" variant="brand" align="center">
          {t('common.appName')}
        </Text>
        <Text variant="large" color="textSecondary" align="center">
          {t('account.welcome.tagline')}
        </Text>
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    marginTop: -spacing.xs,
    marginHorizontal: -spacing.lg,
  },
  picture: { position: 'absolute', top: 0, left: 0, right: 0, bottom: 64 },
  titles: {
    gap: spacing.xs,
    paddingTop: 40,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
});
