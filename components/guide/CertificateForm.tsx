import { zodResolver } from '@hookform/resolvers/zod';
import { callables, type CallableRequest } from '@saltchuck/domain';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { formatRetryAfter } from '@/components/account/formatRetryAfter';
import { Button } from '@/components/ui/Button';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { InputRow } from '@/components/ui/FormRow';
import { StackHeader } from '@/components/ui/Header';
import { IconLabel } from '@/components/ui/IconLabel';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDeviceStore, useUserStore } from '@/hooks/useStores';
import { matchFailureReason } from '@/services/backend/backendError';

const EXPLAINED_REASONS = [
  'certificateNotFound',
  'certificateInUse',
  'unauthenticated',
  'rateLimited',
] as const;

function VerificationFailure({ error }: { error: unknown }): ReactElement {
  const { t } = useTranslation();
  const reason = matchFailureReason(error, EXPLAINED_REASONS);
  const text =
    reason === 'rateLimited'
      ? formatRetryAfter(error)
      : t(`guide.certificate.failures.${reason}.text`);
  return (
    <Notice tone="danger" title={t(`guide.certificate.failures.${reason}.title`)} text={text} />
  );
}

export function CertificateForm({ onVerified }: { onVerified: () => void }): ReactElement {
  const { t } = useTranslation();
  const verifyGuideCertificate = useUserStore('account', (state) => state.verifyGuideCertificate);
  const showToast = useDeviceStore('toast', (state) => state.showToast);
  const { control, handleSubmit, setFocus, formState } = useForm({
    resolver: zodResolver(callables.verifyGuideCertificate.request),
    defaultValues: { number: '', surname: '' },
  });
  const verifyAction = useAsyncAction(
    async (request: CallableRequest<'verifyGuideCertificate'>) => {
      await verifyGuideCertificate(request);
      showToast(t('guide.certificate.verifiedToast'));
      onVerified();
    },
  );
  const submitForm = handleSubmit((values) => verifyAction.run(values));

  return (
    <Screen
      header={<StackHeader title={t('guide.certificate.header')} />}
      footer={
        <Button
          label={t('guide.certificate.verify')}
          isLoading={verifyAction.status === 'pending'}
          onPress={submitForm}
        />
      }
    >
      <Column gap="sm">
        <Text role="heading" variant="heading">
          {t('guide.certificate.title')}
        </Text>
        <Text color="textSecondary">{t('guide.certificate.text')}</Text>
      </Column>
      {verifyAction.status === 'failed' && <VerificationFailure error={verifyAction.error} />}
      <RowGroup>
        <Controller
          control={control}
          name="number"
          render={({ field: { ref, value, onChange }, fieldState }) => (
            <InputRow
              ref={ref}
              icon="certificate-outline"
              label={t('guide.certificate.number')}
              placeholder={t('guide.certificate.numberPlaceholder')}
              error={fieldState.error && t('guide.certificate.numberInvalid')}
              value={value}
              onChangeText={onChange}
              onSubmitEditing={() => setFocus('surname')}
              submitBehavior="submit"
              autoCapitalize="characters"
              autoCorrect={false}
              enterKeyHint="next"
            />
          )}
        />
        <Controller
          control={control}
          name="surname"
          render={({ field: { ref, value, onChange }, fieldState }) => (
            <InputRow
              ref={ref}
              icon="account-outline"
              label={t('guide.certificate.surname')}
              placeholder={t('guide.certificate.surnamePlaceholder')}
              error={fieldState.error && t('guide.certificate.surnameInvalid')}
              value={value}
              onChangeText={onChange}
              onSubmitEditing={() => submitForm()}
              autoCapitalize="words"
              autoComplete="family-name"
              autoCorrect={false}
              enterKeyHint="done"
            />
          )}
        />
      </RowGroup>
      <IconLabel icon="shield-check-outline" label={t('guide.certificate.hint')} />
      <DiscardGuard hasUnsavedChanges={formState.isDirty} isFinished={false} />
    </Screen>
  );
}
