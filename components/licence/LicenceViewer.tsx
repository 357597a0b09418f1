import type { Licence } from '@saltchuck/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { Overlay } from '@/components/ui/Overlay';
import { Text } from '@/components/ui/Text';
import { ZoomView } from '@/components/ui/ZoomView';
import { colors, radii, spacing } from '@/constants/theme';
import { formatLicenceNumber } from '@/locales/formatLicences';

import { STAMP_ASPECT_RATIO, StampArtwork } from './StampArtwork';
import { StatusBand } from './StatusBand';
import { VerificationCode } from './VerificationCode';

const MAX_STAMP_SCALE = 3;

export type LicencePart = 'code' | 'stamp';

function EnlargedCode({ licence }: { licence: Licence }): ReactElement {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  return (
    <Column
      fill
      align="center"
      justify="center"
      accessible
      role="img"
      aria-label={t('licence.card.code')}
    >
      <VerificationCode value={licence.verificationCode} size={Math.min(width, height / 2)} />
    </Column>
  );
}

function EnlargedStamp({ licence }: { licence: Licence }): ReactElement {
  const { t } = useTranslation();
  return (
    <Column fill style={styles.stampPanel}>
      <ZoomView aspectRatio={STAMP_ASPECT_RATIO} maxScale={MAX_STAMP_SCALE}>
        {({ size }) => <StampArtwork season={licence.stampSeason} width={size.width} />}
      </ZoomView>
      <Text variant="footnote" color="licenceTextSecondary" align="center">
        {t('licence.stamp.zoomHint')}
      </Text>
    </Column>
  );
}

interface LicenceViewerProps {
  licence: Licence;
  part: LicencePart;
  onClose: () => void;
}

/** Shows one part of the licence at the full width of the screen, with its status and holder. */
export function LicenceViewer({ licence, part, onClose }: LicenceViewerProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Overlay
      label={part === 'code' ? t('licence.card.code') : t('licence.stamp.title')}
      onClose={onClose}
    >
      <GestureHandlerRootView
        style={[
          styles.screen,
          { paddingTop: insets.top + spacing.sm, paddingBottom: insets.bottom },
        ]}
      >
        <View style={styles.card}>
          <StatusBand licence={licence} />
          {part === 'code' ? (
            <EnlargedCode licence={licence} />
          ) : (
            <EnlargedStamp licence={licence} />
          )}
          <View accessible style={styles.holder}>
            <Text variant="title" color="background" align="center">
              {licence.holderName}
            </Text>
            <Text variant="heading" weight="medium" color="background" align="center">
              {formatLicenceNumber(licence.number)}
            </Text>
          </View>
        </View>
        <Button
          variant="outlined"
          label={t('common.close')}
          onPress={onClose}
          style={styles.closeButton}
        />
      </GestureHandlerRootView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  card: {
    flex: 1,
    borderRadius: radii.lg,
    overflow: 'hidden',
    backgroundColor: colors.licenceBackground,
  },
  stampPanel: { padding: spacing.sm, backgroundColor: colors.licenceInsetBackground },
  holder: { padding: spacing.lg },
  closeButton: { marginHorizontal: spacing.lg, marginVertical: spacing.md },
});
