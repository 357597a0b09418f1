import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { radii, sizes, spacing, tones } from '@/constants/theme';
import { useHolderName } from '@/hooks/useHolderName';
import { useIsGuide } from '@/hooks/useIsGuide';
import { useUserStore } from '@/hooks/useStores';

function getInitials(name: string): string {
  const [firstInitial, ...otherInitials] = name
    .trim()
    .split(/\s+/)
    .map(([initial]) => initial);
  return [firstInitial, otherInitials.at(-1)].join('').toUpperCase();
}

function Avatar({ name }: { name: string | undefined }): ReactElement {
  return (
    <View aria-hidden style={styles.avatar}>
      {name ? (
        <Text variant="headline" color="primary" allowFontScaling={false} numberOfLines={1}>
          {getInitials(name)}
        </Text>
      ) : (
        <Icon name="account" color="primary" />
      )}
    </View>
  );
}

export function ProfileCard(): ReactElement {
  const { t } = useTranslation();
  const email = useUserStore('account', (state) => state.user.email);
  const isGuide = useIsGuide();
  const holderName = useHolderName();
  return (
    <Card accessible hero="teal" style={styles.card}>
      <Avatar name={holderName} />
      <Column fill gap="xxs">
        <Row wrap gap="xs" justify="space-between">
          <Text variant="headline">{holderName ?? t('more.yourAccount')}</Text>
          {isGuide && <Pill tone="primary" icon="check-decagram" label={t('more.guide')} />}
        </Row>
        <Text variant="footnote" numberOfLines={1} ellipsizeMode="middle">
          {email}
        </Text>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.row },
  avatar: {
    minWidth: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: tones.primary.border,
    backgroundColor: tones.primary.tint,
  },
});
