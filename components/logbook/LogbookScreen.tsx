import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { router, useNavigation } from 'expo-router';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/ui/Layout';
import { Screen, ScreenFrame } from '@/components/ui/Screen';
import { useRefreshControl } from '@/components/ui/useRefreshControl';
import { spacing } from '@/constants/theme';
import { useLogbookItems, type LogbookItem } from '@/hooks/useLogbookItems';
import { useUserStore } from '@/hooks/useStores';

import { LogbookHeader } from './LogbookHeader';
import { LogbookNotices } from './LogbookNotices';
import { LogbookRow } from './LogbookRow';
import { NoTrips } from './NoTrips';
import { SeasonSummaryCard } from './SeasonSummaryCard';

/** Limits the rows that FlashList lays out again after each save. */
const PAGE_ROW_COUNT = 30;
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
  const navigation = useNavigation();
  const [rowCount, setRowCount] = useState(PAGE_ROW_COUNT);
  const pagedItems = useMemo(() => items.slice(0, rowCount), [items, rowCount]);
  const refresh = useUserStore('logbook', (state) => state.refresh);
  const refreshControl = useRefreshControl(refresh);
  const renderItem = useCallback<ListRenderItem<LogbookItem>>(
    ({ item: { key, ...rowProps } }) => <LogbookRow {...rowProps} onToggle={setTripExpanded} />,
    [setTripExpanded],
  );

  function addPage(): void {
    // A covered screen can measure as 0 px high, which also counts as reaching the end.
    if (navigation.isFocused()) setRowCount(pagedItems.length + PAGE_ROW_COUNT);
  }

  if (items.length === 0) {
    return (
      <Screen header={<LogbookHeader />} onRefresh={refresh}>
        <LogbookNotices />
        <NoTrips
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
        data={pagedItems}
        onEndReached={addPage}
        onEndReachedThreshold={1.5}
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
