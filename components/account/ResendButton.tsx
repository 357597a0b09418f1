import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';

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
  const isWaiting = seconds > 0 && !isAvailableNow;

  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);

  return (
    <Button
      isCompact
      variant="plain"
      label={isWaiting ? t('account.code.resendIn', { seconds }) : t('account.code.resend')}
      isDisabled={isWaiting}
      isLoading={isLoading}
      onPress={onPress}
    />
  );
}
