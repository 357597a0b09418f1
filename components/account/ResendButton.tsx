import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';

const RESEND_DELAY_SECONDS = 30;

interface ResendButtonProps {
  sentAtMs: number;
  /** Skips the countdown, because the last code was refused. */
  isAvailableNow: boolean;
  isLoading: boolean;
  onPress: () => void;
}

export function ResendButton({
  sentAtMs,
  isAvailableNow,
  isLoading,
  onPress,
}: ResendButtonProps): ReactElement {
  const { t } = useTranslation();
  const [nowMs, setNowMs] = useState(sentAtMs);
  const seconds = RESEND_DELAY_SECONDS - Math.floor(Math.max(0, nowMs - sentAtMs) / 1000);

  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);

  if (seconds > 0 && !isAvailableNow) {
    return (
      <Text color="textMuted" align="center" style={styles.countdown}>
        {t('account.code.resendIn', { seconds })}
      </Text>
    );
  }
  return (
    <Button
      isCompact
      variant="plain"
      label={t('account.code.resend')}
      isLoading={isLoading}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  countdown: { paddingVertical: spacing.row },
});
