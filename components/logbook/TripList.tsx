import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { useNavigation } from 'expo-router';
import { useCallback, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/ui/Layout';
import { useRefreshControl } from '@/components/ui/useRefreshControl';
import { spacing } from '@/constants/theme';
import { useLogbookItems, type LogbookItem } from '@/hooks/useLogbookItems';
import { useUserStore } from '@/hooks/useStores';

import { LogbookNotices } from './LogbookNotices';
import { LogbookRow } from './LogbookRow';
import { SeasonSummaryCard } from './SeasonSummaryCard';

/** FlashList would otherwise insert a new trip above the visible rows, out of view. */
const SCROLL_ANCHORING = { disabled: true };
/** The default of 2 rows takes a layout pass for each pair before the first frame. */
const INITIAL_DRAW = { initialDrawBatchSize: 8 };
const DRAW_DISTANCE = 200;

function ListHeader(): ReactElement {
  return (
    <Column gap="md">
      <SeasonSummaryCard />
      <LogbookNotices />
    </Column>
  );
}

export function TripList(): ReactElement {
  const { items, loadNextPage, setTripExpanded } = useLogbookItems();
  const navigation = useNavigation();
  const refreshControl = useRefreshControl(useUserStore('logbook', (state) => state.refresh));
  const renderItem = useCallback<ListRenderItem<LogbookItem>>(
    ({ item: { key, ...rowProps } }) => <LogbookRow {...rowProps} onToggle={setTripExpanded} />,
    [setTripExpanded],
  );

  return (
    <FlashList
      data={items}
      // A covered screen can measure as 0 px high, which also counts as reaching the end.
      onEndReached={() => navigation.isFocused() && loadNextPage()}
      onEndReachedThreshold={1.5}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      drawDistance={DRAW_DISTANCE}
      overrideProps={INITIAL_DRAW}
      ListHeaderComponent={ListHeader}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg, paddingTop: spacing.xs },
});
