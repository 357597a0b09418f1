import { zodResolver } from '@hookform/resolvers/zod';
import { getLicenceStatus, licenceDetailsSchema, type LicenceDetails } from '@saltchuck/domain';
import { router, type Href } from 'expo-router';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View, type ScrollView } from 'react-native';

import { Button } from '@/components/ui/Button';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { ExternalLink } from '@/components/ui/ExternalLink';
import { IconLabel } from '@/components/ui/IconLabel';
import { Column, Row } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { links } from '@/constants/links';
import { spacing } from '@/constants/theme';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useToday } from '@/hooks/useClock';
import { useDeviceStore, useUserStore } from '@/hooks/useStores';
import { formatSeason } from '@/locales/formatDates';
import { playHaptic } from '@/services/device/haptics';

import { AddLicenceFailureNotice } from './AddLicenceFailureNotice';
import { LicenceFields } from './LicenceFields';
import { LicenceHeader } from './LicenceHeader';
import { RevokedLicenceNotice } from './RevokedLicenceNotice';
import { StampCollage } from './StampCollage';

function Introduction(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <StampCollage />
      <Column gap="xs" style={styles.introduction}>
        <Text role="heading" variant="heading" align="center">
          {t('licence.form.title')}
        </Text>
        <Text color="textSecondary" align="center">
          {t('licence.form.text')}
        </Text>
      </Column>
    </>
  );
}

function Footnotes(): ReactElement {
  const { t } = useTranslation();
  return (
    <Column align="center">
      <IconLabel icon="lock-outline" label={t('licence.form.privacy')} />
      <Row wrap justify="center" style={styles.purchaseRow}>
        <Text color="textSecondary">{t('licence.form.noLicence')}</Text>
        <ExternalLink label={t('licence.form.buy')} url={links.buyLicence} />
      </Row>
    </Column>
  );
}

export function AddLicenceScreen(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const addLicence = useUserStore('licence', (state) => state.addLicence);
  const showToast = useDeviceStore('toast', (state) => state.showToast);
  const scrollRef = useRef<ScrollView>(null);
  const [fieldsOffset, setFieldsOffset] = useState(0);
  const [destination, setDestination] = useState<Href>();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(licenceDetailsSchema),
    defaultValues: { number: '', surname: '', dateOfBirth: '' },
  });

  const addAction = useAsyncAction(async (details: LicenceDetails) => {
    Keyboard.dismiss();
    const licence = await addLicence(details);
    showToast(t('licence.form.done', { season: formatSeason(licence.stampSeason) }));
    // A past or future licence must not displace the one that is valid today.
    const params = getLicenceStatus(licence, today) === 'valid' ? { licenceId: licence.id } : {};
    setDestination({ pathname: '/licence', params });
  });
  const hasFailed = addAction.status === 'failed';

  // Navigates in an effect, because `DiscardGuard` must be released first.
  useEffect(() => {
    if (destination) router.dismissTo(destination);
  }, [destination]);

  useEffect(() => {
    if (hasFailed) playHaptic('warning');
  }, [hasFailed]);

  // The introduction would otherwise leave the fields and their errors under the keyboard or footer.
  useEffect(() => {
    const scrollToFields = (): void => scrollRef.current?.scrollTo({ y: fieldsOffset });
    if (formState.submitCount > 0) scrollToFields();
    const subscription = Keyboard.addListener('keyboardDidShow', scrollToFields);
    return () => subscription.remove();
  }, [fieldsOffset, formState.submitCount, hasFailed]);

  const submitButton = (
    <Button
      label={t('licence.form.submit')}
      isLoading={addAction.status === 'pending'}
      onPress={handleSubmit((details) => addAction.run(details))}
    />
  );

  return (
    <Screen header={<LicenceHeader />} footer={submitButton} scrollRef={scrollRef}>
      <RevokedLicenceNotice />
      <Introduction />
      <View onLayout={({ nativeEvent }) => setFieldsOffset(nativeEvent.layout.y)}>
        <LicenceFields control={control} />
      </View>
      {hasFailed && <AddLicenceFailureNotice error={addAction.error} />}
      <Footnotes />
      <DiscardGuard hasUnsavedChanges={formState.isDirty && !destination} isFinished={false} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { maxWidth: 326, alignSelf: 'center', marginBottom: spacing.xs },
  purchaseRow: { rowGap: 0 },
});
