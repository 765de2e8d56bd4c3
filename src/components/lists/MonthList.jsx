import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACING } from '../../config/theme';
import { getMonthPeriod } from '../../domain/periods';
import useBottomClearance from '../../hooks/useBottomClearance';
import useFormatter from '../../hooks/useFormatter';
import EmptyState from '../common/EmptyState';
import QueryView from '../common/QueryView';
import SecondaryText from '../common/SecondaryText';
import SectionHeader from '../common/SectionHeader';
import Skeleton from '../common/Skeleton';

/** Flattens `pages` into records, with a header before the first record of each month. */
function createListItems(pages) {
  const items = [];
  let monthStart = Infinity;
  for (const { records, monthTotals } of pages) {
    for (const record of records) {
      if (record.startAt < monthStart) {
        monthStart = getMonthPeriod(record.startAt).from;
        items.push({ type: 'month', key: String(monthStart), monthStart, monthTotals });
      }
      items.push({ type: 'record', key: record.id, record });
    }
  }
  return items;
}

/** Lists the pages of the infinite `query` under month headers, loading more near the end. */
export default function MonthList({
  query,
  listFilter,
  header,
  emptyState,
  bottomClearance,
  renderRecord,
  describeTotals,
}) {
  const { formatMonth } = useFormatter();
  const defaultClearance = useBottomClearance();
  const paddingBottom = bottomClearance ?? defaultClearance;
  const items = useMemo(() => createListItems(query.data?.pages ?? []), [query.data]);

  function renderItem({ item }) {
    if (item.type === 'record') {
      return <View style={styles.record}>{renderRecord(item.record)}</View>;
    }
    return (
      <View style={styles.month}>
        <SectionHeader title={formatMonth(item.monthStart)}>
          <SecondaryText style={styles.totals}>
            {describeTotals(item.monthTotals[item.monthStart])}
          </SecondaryText>
        </SectionHeader>
      </View>
    );
  }

  function renderList() {
    if (items.length === 0) {
      const noMatchState = {
        icon: 'magnify',
        tone: 'info',
        title: 'Nothing matches',
        message: 'Try other words, dates or filters.',
        action: { label: 'Clear filters', tone: 'info', onPress: listFilter.clearFilter },
      };
      return (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.emptyContent, { paddingBottom }]}
        >
          <EmptyState {...(listFilter.isFiltered ? noMatchState : emptyState)} />
        </ScrollView>
      );
    }
    return (
      <FlashList
        // A new filter starts at the top.
        key={JSON.stringify(listFilter.filter)}
        data={items}
        keyExtractor={item => item.key}
        getItemType={item => item.type}
        renderItem={renderItem}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: SPACING.screen, paddingBottom }}
        ListHeaderComponent={header}
        ListFooterComponent={query.hasNextPage ? <Skeleton rowCount={1} /> : null}
        onEndReachedThreshold={2}
        onEndReached={() => query.hasNextPage && query.fetchNextPage()}
      />
    );
  }

  return (
    <QueryView query={query} skeleton={<Skeleton rowCount={6} isInset />}>
      {renderList}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  month: { paddingTop: 4, paddingBottom: 4 },
  emptyContent: { flexGrow: 1 },
  totals: { flexShrink: 1 },
  record: { paddingBottom: 8 },
});
