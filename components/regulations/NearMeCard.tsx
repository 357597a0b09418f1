import { locateFix } from '@saltchuck/domain';
import { useNavigation } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useContent } from '@/hooks/useContent';
import { useAreaDetection } from '@/hooks/usePosition';
import { useDeviceStore, useServices } from '@/hooks/useStores';

import { openArea } from './areaNavigation';
import { DetectedLocationCard } from './DetectedLocationCard';
import { POSITION_STYLES, type UndetectedStatus } from './statusStyles';
import { UncertainLocationCard } from './UncertainLocationCard';

function UndetectedLocationCard({ status }: { status: UndetectedStatus }): ReactElement {
  const { t } = useTranslation();
  const content = useContent();
  const navigation = useNavigation();
  const { openSettings } = useServices();
  const requestPosition = useDeviceStore('location', (state) => state.requestPosition);
  const { run: openDetectedArea } = useAsyncAction(async () => {
    const result = await requestPosition();
    // A fix can take 30 seconds, by when the user may be on another screen.
    if (result.status !== 'located' || !navigation.isFocused()) return;
    const detection = locateFix(content, result.fix);
    if (detection.type === 'certain') openArea(detection.location);
  });

  const nearMeAction = {
    icon: 'crosshairs-gps',
    label: t('regulations.nearMe.title'),
    onPress: openDetectedArea,
  } as const;
  const settingsAction = {
    variant: 'outlined',
    label: t('common.openSettings'),
    onPress: openSettings,
  } as const;
  const actions: Partial<Record<UndetectedStatus, ButtonProps>> = {
    notAsked: nearMeAction,
    locating: { ...nearMeAction, isLoading: true },
    denied: settingsAction,
    disabled: settingsAction,
    noFix: { variant: 'outlined', label: t('common.tryAgain'), onPress: openDetectedArea },
  };
  const action = actions[status];

  return (
    <Card
      isPadded
      hero={POSITION_STYLES[status].tone === 'primary' ? 'teal' : undefined}
      style={styles.card}
    >
      <Row gap="md">
        <IconTile {...POSITION_STYLES[status]} />
        <Column fill gap="xxs">
          <Text variant="headline">{t(`regulations.nearMe.${status}.title`)}</Text>
          <Text variant="footnote">{t(`regulations.nearMe.${status}.text`)}</Text>
        </Column>
      </Row>
      {action && <Button isCompact {...action} />}
    </Card>
  );
}

export function NearMeCard(): ReactElement {
  const position = useDeviceStore('location', (state) => state.position);
  const detection = useAreaDetection();

  if (position.status !== 'located') return <UndetectedLocationCard status={position.status} />;
  switch (detection?.type) {
    case 'certain':
      return <DetectedLocationCard location={detection.location} />;
    case 'uncertain':
      return <UncertainLocationCard detection={detection} fix={position.fix} />;
    default:
      return <UndetectedLocationCard status="outside" />;
  }
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
