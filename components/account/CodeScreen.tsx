import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES } from '@saltchuck/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { StackHeader } from '@/components/ui/Header';
import { IconTile } from '@/components/ui/IconTile';
import { Column } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useCloseSignIn } from '@/hooks/useCloseSignIn';
import { useAppStore, useDeviceStore } from '@/hooks/useStores';
import { getFailureReason } from '@/services/backend/backendError';

import { CodeInput } from './CodeInput';
import { ResendButton } from './ResendButton';
import { SignInFailureNotice } from './SignInFailureNotice';

export function CodeScreen({ email }: { email: string }): ReactElement {
  const { t } = useTranslation();
  const { signIn, requestSignInCode } = useAppStore((state) => state);
  const showToast = useDeviceStore('toast', (state) => state.showToast);
  const closeSignIn = useCloseSignIn();
  const [code, setCode] = useState('');
  const [sentAtMs, setSentAtMs] = useState(() => Date.now());

  const verifyAction = useAsyncAction(async (enteredCode: string) => {
    try {
      await signIn({ email, code: enteredCode });
    } catch (error) {
      if (getFailureReason(error) !== 'unreachable') setCode('');
      throw error;
    }
    closeSignIn();
  });

  const resendAction = useAsyncAction(async () => {
    await requestSignInCode(email);
    verifyAction.reset();
    setCode('');
    setSentAtMs(Date.now());
    showToast(t('account.code.resent'));
  });

  function changeCode(enteredCode: string): void {
    if (verifyAction.status === 'pending') return;
    setCode(enteredCode);
    resendAction.reset();
    if (enteredCode.length === SIGN_IN_CODE_LENGTH) void verifyAction.run(enteredCode);
  }

  const failedAction = [resendAction, verifyAction].find((action) => action.status === 'failed');
  const footer = (
    <>
      {failedAction && <SignInFailureNotice error={failedAction.error} />}
      <Button
        label={t('account.signIn')}
        isDisabled={code.length < SIGN_IN_CODE_LENGTH}
        isLoading={verifyAction.status === 'pending'}
        onPress={() => verifyAction.run(code)}
      />
    </>
  );

  return (
    <Screen header={<StackHeader title={t('account.code.header')} />} footer={footer}>
      <Column align="center" gap="md" style={styles.introduction}>
        <IconTile icon="email-fast-outline" tone="primary" />
        <Text role="heading" variant="title" align="center">
          {t('account.code.title')}
        </Text>
        <Column style={styles.recipient}>
          <Text color="textSecondary" align="center">
            {t('account.code.text')}
          </Text>
          <Text variant="strong" align="center">
            {email}
          </Text>
        </Column>
      </Column>
      <CodeInput code={code} onChange={changeCode} />
      <Text variant="footnote" align="center">
        {t('account.code.lifetime', { minutes: SIGN_IN_CODE_LIFETIME_MINUTES })}
      </Text>
      <ResendButton
        sentAtMs={sentAtMs}
        isAvailableNow={verifyAction.status === 'failed'}
        isLoading={resendAction.status === 'pending'}
        onPress={resendAction.run}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingVertical: spacing.md },
  recipient: { alignSelf: 'stretch' },
});
