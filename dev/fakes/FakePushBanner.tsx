import type { ComponentType, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { Column } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { colors, radii, spacing } from '@/constants/theme';

import type { FakePushService } from './fakePushService';

/** Stands in for the system's notification banner: shows the oldest message that is not dismissed. */
function FakePushBanner({ pushService }: { pushService: FakePushService }): ReactNode {
  const event = useStore(pushService.store, (state) => state.shownEvents[0]);
  if (!event) return null;

  const { id, title, body } = event.message;
  return (
    <View style={styles.banner}>
      <Column fill>
        <ListRow
          leading={<IconTile icon="bell-ring" tone="primary" />}
          title={title}
          subtitle={body}
          accessibilityLabel={`Notification: ${title}`}
          endIcon={null}
          onPress={() => pushService.emitTap(event)}
        />
      </Column>
      <IconButton icon="close" label="Clear" onPress={() => pushService.cancel(id)} />
    </View>
  );
}

export function addFakePushBanner(pushService: FakePushService, App: ComponentType): ComponentType {
  return function AppWithFakePushBanner(): ReactElement {
    return (
      <>
        <App />
        <FakePushBanner pushService={pushService} />
      </>
    );
  };
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    top: (initialWindowMetrics?.insets.top ?? 0) + spacing.sm,
    left: spacing.sm,
    right: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.xl,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surfaceHigh,
    boxShadow: `0 6px 24px ${colors.scrim}`,
  },
});
