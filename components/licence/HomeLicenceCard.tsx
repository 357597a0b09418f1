import { getLicenceStatus, isLicenceEndingSoon, type Licence } from '@saltchuck/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconLabel } from '@/components/ui/IconLabel';
import { Column } from '@/components/ui/Layout';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { colors, radii } from '@/constants/theme';
import { useToday } from '@/hooks/useClock';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useLicenceRefreshStatus, useLicences, useStampStatus } from '@/hooks/useLicences';
import { useIsSignedIn, useUserStore } from '@/hooks/useStores';
import { formatDate } from '@/locales/formatDates';
import { formatRemainingDays } from '@/locales/formatLicences';

import { HomeCardFrame } from './HomeCardFrame';
import { RevokedLicenceNotice } from './RevokedLicenceNotice';
import { STAMP_ASPECT_RATIO, StampArtwork } from './StampArtwork';
import { StampCollage } from './StampCollage';

const CARD_HEIGHT = 173;

const STATUS_APPEARANCES = {
  valid: { icon: 'check-decagram', color: 'primary' },
  expired: { icon: 'close-octagon', color: 'danger' },
  notYetValid: { icon: 'calendar-clock', color: 'warning' },
} as const;

const STAMP_APPEARANCES = {
  purchased: { icon: 'check-circle-outline', color: 'textSecondary' },
  expired: { icon: 'clock-alert-outline', color: 'textSecondary' },
  notPurchased: { icon: 'alert-outline', color: 'warning' },
} as const;

const PROMPTS = {
  signedOut: { icon: 'login', href: '/welcome' },
  none: { icon: 'plus', href: '/licence/add' },
  restoreFailed: { icon: 'cloud-download-outline', href: '/licence' },
} as const;

function LicencePrompt({ type }: { type: keyof typeof PROMPTS }): ReactElement {
  const { t } = useTranslation();
  const { icon, href } = PROMPTS[type];
  return (
    <HomeCardFrame
      title={t(`licence.home.prompts.${type}.title`)}
      picture={<StampCollage width="100%" />}
      action={{
        icon,
        label: t(`licence.home.prompts.${type}.action`),
        onPress: () => router.push(href),
      }}
    >
      <Text variant="footnote">{t(`licence.home.prompts.${type}.text`)}</Text>
    </HomeCardFrame>
  );
}

function ValidityLabel({ licence }: { licence: Licence }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  if (isLicenceEndingSoon(licence, today)) {
    const label = formatRemainingDays(licence, today);
    return <IconLabel icon="clock-alert-outline" color="warning" weight="medium" label={label} />;
  }

  const status = getLicenceStatus(licence, today);
  const label = t(`licence.home.status.${status}`, {
    validFrom: formatDate(licence.validFrom),
    validTo: formatDate(licence.validTo),
  });
  return <IconLabel {...STATUS_APPEARANCES[status]} weight="medium" label={label} />;
}

function MissingStampOutline(): ReactElement {
  return (
    <Column align="center" justify="center" style={styles.missingStamp}>
      <Icon name="fish-off" size="xl" />
    </Column>
  );
}

function LicenceSummary({ licence }: { licence: Licence }): ReactElement {
  const { t } = useTranslation();
  const stampStatus = useStampStatus(licence);
  const refreshStatus = useLicenceRefreshStatus(licence.id);
  const isOffline = useIsOffline();
  return (
    <HomeCardFrame
      title={licence.holderName}
      picture={
        stampStatus === 'notPurchased' ? (
          <MissingStampOutline />
        ) : (
          <StampArtwork season={licence.stampSeason} width="100%" />
        )
      }
      action={{
        icon: 'qrcode',
        label: t('licence.home.show'),
        detail: t(`licence.home.refreshStatus.${isOffline ? 'offline' : refreshStatus}`),
        onPress: () => router.push('/licence'),
      }}
    >
      <ValidityLabel licence={licence} />
      <IconLabel
        {...STAMP_APPEARANCES[stampStatus]}
        weight="medium"
        label={t(`licence.home.stamp.${stampStatus}`)}
      />
    </HomeCardFrame>
  );
}

function AccountLicenceCard(): ReactElement {
  const [licence] = useLicences();
  const restoreStatus = useUserStore('licence', (state) => state.restoreStatus);
  if (licence) return <LicenceSummary licence={licence} />;
  if (restoreStatus === 'pending') return <Skeleton heights={[CARD_HEIGHT]} />;
  return <LicencePrompt type={restoreStatus === 'failed' ? 'restoreFailed' : 'none'} />;
}

export function HomeLicenceCard(): ReactElement {
  if (!useIsSignedIn()) return <LicencePrompt type="signedOut" />;
  return (
    <>
      <AccountLicenceCard />
      <RevokedLicenceNotice />
    </>
  );
}

const styles = StyleSheet.create({
  missingStamp: {
    aspectRatio: STAMP_ASPECT_RATIO,
    borderRadius: radii.sm,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.textMuted,
  },
});
