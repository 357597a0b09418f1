import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Layout';
import { Screen, ScreenFrame } from '@/components/ui/Screen';
import { useRefreshControl } from '@/components/ui/useRefreshControl';
import { spacing } from '@/constants/theme';
import { useLogbookItems, type LogbookItem } from '@/hooks/useLogbookItems';
import { useUserStore } from '@/hooks/useStores';

import { LogbookHeader } from './LogbookHeader';
import { LogbookNotices } from './LogbookNotices';
import { LogbookRow } from './LogbookRow';
import { SeasonSummaryCard } from './SeasonSummaryCard';

/** FlashList would otherwise insert a new trip above the visible rows, out of view. */
const SCROLL_ANCHORING = { disabled: true };

function ListHeader(): ReactElement {
  return (
    <Column gap="md">
      <SeasonSummaryCard />
      <LogbookNotices />
    </Column>
  );
}

export function LogbookScreen(): ReactElement {
  const { t } = useTranslation();
  const { items, setTripExpanded } = useLogbookItems();
  const refresh = useUserStore('logbook', (state) => state.refresh);
  const refreshControl = useRefreshControl(refresh);
  const renderItem = useCallback<ListRenderItem<LogbookItem>>(
    ({ item: { key, ...rowProps } }) => <LogbookRow {...rowProps} onToggle={setTripExpanded} />,
    [setTripExpanded],
  );

  if (items.length === 0) {
    return (
      <Screen header={<LogbookHeader />} onRefresh={refresh}>
        <LogbookNotices />
        <EmptyState
          picture="sail-boat"
          title={t('logbook.empty.title')}
          text={t('logbook.empty.text')}
          action={{
            icon: 'plus',
            label: t('logbook.empty.action'),
            onPress: () => router.push('/trip/new'),
          }}
        />
      </Screen>
    );
  }

  return (
    <ScreenFrame header={<LogbookHeader />}>
      <FlashList
        data={items}
        renderItem={renderItem}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        ListHeaderComponent={ListHeader}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg, paddingTop: spacing.xs },
});
