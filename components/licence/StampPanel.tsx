import { findStampedLicence, getSeason, type Licence, type Season } from '@saltchuck/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ExternalLink } from '@/components/ui/ExternalLink';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { links } from '@/constants/links';
import { colors, radii, spacing } from '@/constants/theme';
import { useToday } from '@/hooks/useClock';
import { useLicences, useStampImage, useStampStatus } from '@/hooks/useLicences';
import { formatSeason } from '@/locales/formatDates';
import { formatLicenceNumber } from '@/locales/formatLicences';

import { StampArtwork } from './StampArtwork';

interface StampPanelProps {
  licence: Licence;
  onEnlarge: () => void;
}

function StampNote({ text }: { text: string }): ReactElement {
  return (
    <Text variant="footnote" color="licenceTextSecondary" align="center">
      {text}
    </Text>
  );
}

function MissingStamp({ season }: { season: Season }): ReactElement {
  const { t } = useTranslation();
  const isPurchasable = season >= getSeason(useToday());
  const textKey = isPurchasable ? 'required' : 'neverPurchased';
  return (
    <View style={styles.panel}>
      <Column align="center" gap="xs" style={styles.missingStamp}>
        <Icon name="fish-off" size="illustration" color="licenceTextSecondary" />
        <Text variant="heading" color="background" align="center">
          {t('licence.stamp.notPurchased')}
        </Text>
        <Text color="licenceTextSecondary" align="center">
          {t(`licence.stamp.${textKey}`, { season: formatSeason(season) })}
        </Text>
        {isPurchasable && (
          <ExternalLink label={t('licence.stamp.buy')} url={links.buyLicence} color="validText" />
        )}
      </Column>
    </View>
  );
}

export function StampPanel({ licence, onEnlarge }: StampPanelProps): ReactElement {
  const { t } = useTranslation();
  const stampedLicence = findStampedLicence(licence, useLicences());
  const status = useStampStatus(licence);
  const image = useStampImage(licence.stampSeason);
  if (!stampedLicence) return <MissingStamp season={licence.stampSeason} />;

  const color = status === 'expired' ? 'licenceTextSecondary' : 'validText';
  const stampedNumber = formatLicenceNumber(stampedLicence.number);
  return (
    <Column align="center" gap="xxs" style={styles.panel}>
      <Touchable
        aria-label={t('licence.card.enlargeStamp')}
        onPress={onEnlarge}
        style={styles.stamp}
      >
        <StampArtwork season={licence.stampSeason} width="100%" />
      </Touchable>
      <Row style={styles.status}>
        <Icon
          name={status === 'expired' ? 'clock-alert-outline' : 'check-circle'}
          size="md"
          color={color}
        />
        <Text variant="headline" color={color}>
          {t(`licence.stamp.${status}`)}
        </Text>
      </Row>
      {stampedLicence.id !== licence.id && (
        <StampNote
          text={t('licence.stamp.onOtherLicence', {
            number: stampedNumber,
            season: formatSeason(licence.stampSeason),
          })}
        />
      )}
      {image.status === 'unpublished' && <StampNote text={t('licence.stamp.unpublished')} />}
      {image.status === 'unavailable' && <StampNote text={t('licence.stamp.notDownloaded')} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  panel: { padding: spacing.md, backgroundColor: colors.licenceInsetBackground },
  stamp: { width: '90%', marginTop: spacing.xxs, marginBottom: 6 },
  status: { maxWidth: '100%' },
  missingStamp: {
    margin: spacing.xs,
    padding: spacing.lg,
    borderRadius: radii.md,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.licenceTextSecondary,
  },
});
