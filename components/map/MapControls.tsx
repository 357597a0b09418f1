import { isWithinBounds, type Bounds, type Position } from '@saltchuck/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Divider } from '@/components/ui/Divider';
import { IconButton } from '@/components/ui/IconButton';
import { colors, radii, spacing } from '@/constants/theme';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDeviceStore } from '@/hooks/useStores';

interface MapControlsProps {
  bounds: Bounds;
  onLocate: (position: Position) => void;
  onZoomIn: () => void;
  onZoomOut: () => void;
}

export function MapControls({
  bounds,
  onLocate,
  onZoomIn,
  onZoomOut,
}: MapControlsProps): ReactElement {
  const { t } = useTranslation();
  const requestPosition = useDeviceStore('location', (state) => state.requestPosition);
  const showToast = useDeviceStore('toast', (state) => state.showToast);
  const locateAction = useAsyncAction(async () => {
    const result = await requestPosition();
    if (result.status !== 'located') {
      const reason = result.status === 'notAsked' ? 'denied' : result.status;
      showToast(t(`regulations.nearMe.${reason}.title`), 'warning');
    } else if (isWithinBounds(bounds, result.fix)) {
      onLocate(result.fix);
    } else {
      showToast(t('map.offMap'), 'warning');
    }
  });

  return (
    <View style={styles.controls}>
      <IconButton
        variant="floating"
        icon="crosshairs-gps"
        color="info"
        label={t('map.locate')}
        isDisabled={locateAction.status === 'pending'}
        onPress={locateAction.run}
      />
      <View style={styles.zoomButtons}>
        <IconButton icon="plus" label={t('map.zoomIn')} onPress={onZoomIn} />
        <Divider />
        <IconButton icon="minus" label={t('map.zoomOut')} onPress={onZoomOut} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    top: spacing.md,
    right: spacing.lg,
    gap: spacing.md,
    alignItems: 'center',
  },
  zoomButtons: {
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
});
