import { zodResolver } from '@hookform/resolvers/zod';
import { callables } from '@saltchuck/domain';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useAppStore } from '@/hooks/useStores';

import { SignInFailureNotice } from './SignInFailureNotice';

export function EmailForm({ onCodeSent }: { onCodeSent: (email: string) => void }): ReactElement {
  const { t } = useTranslation();
  const requestSignInCode = useAppStore((state) => state.requestSignInCode);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(callables.requestSignInCode.request),
    defaultValues: { email: '' },
  });
  const sendAction = useAsyncAction(async ({ email }: { email: string }) => {
    // The next screen's KeyboardAvoidingView ignores a keyboard that opened before it mounted.
    Keyboard.dismiss();
    await requestSignInCode(email);
    onCodeSent(email);
  });
  const submitForm = handleSubmit((values) => sendAction.run(values));

  return (
    <Column gap="md">
      {sendAction.status === 'failed' && <SignInFailureNotice error={sendAction.error} />}
      <Controller
        control={control}
        name="email"
        render={({ field, fieldState }) => (
          <TextField
            icon="email-outline"
            label={t('account.welcome.email')}
            error={fieldState.error && t('account.welcome.emailInvalid')}
            value={field.value}
            onChangeText={field.onChange}
            onSubmitEditing={() => submitForm()}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="send"
          />
        )}
      />
      <Button
        label={t('account.welcome.sendCode')}
        isLoading={sendAction.status === 'pending'}
        onPress={submitForm}
      />
      <Text variant="footnote" color="textMuted" align="center">
        {t('account.welcome.hint')}
      </Text>
    </Column>
  );
}
