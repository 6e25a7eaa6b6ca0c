import type { Page } from '@dock-scheduling/domain';
import { LegendList } from '@legendapp/list/react-native';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/kit/banner';
import { Skeleton } from '@/components/kit/states';
import { COLUMN } from '@/constants/layout';
import { useBottomSpace } from '@/hooks/use-bottom-space';
import { useLastSeen } from '@/hooks/use-last-seen';
import { t } from '@/lib/text';

import { OutdatedBanner, QueryFallback } from './query-states';

const ROW_HEIGHT = 130;

interface PagedListProps<T> {
  query: UseInfiniteQueryResult<InfiniteData<Page<T>>>;
  renderRow: (item: T) => ReactNode;
  /** Scrolls with the rows. */
  header?: ReactNode;
  empty: ReactNode;
  testID: string;
}

/** Loads the next page as the end comes into view. */
export function PagedList<T extends { id: string }>(props: PagedListProps<T>): ReactNode {
  const { query, renderRow, header, empty, testID } = props;
  const data = useLastSeen(query.data);
  const { hasNextPage, isFetching, isFetchNextPageError, fetchNextPage, refetch } = query;
  const paddingBottom = useBottomSpace();
  const [pulled, setPulled] = useState(false);
  // A record that moved between two requests can stand on two pages.
  const items = [...new Map(data?.pages.flatMap((page) => page.items).map((item) => [item.id, item])).values()];

  async function refresh(): Promise<void> {
    setPulled(true);
    await refetch();
    setPulled(false);
  }

  async function loadMore(): Promise<void> {
    if (!hasNextPage) return;
    // While the list is being read again, the first call only waits for that to end.
    const { data: next } = await fetchNextPage({ cancelRefetch: false });
    if (isFetching && next?.pages.length === data?.pages.length) await fetchNextPage({ cancelRefetch: false });
  }

  return (
    <LegendList
      testID={testID}
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => (
        <View className="pb-2.5" style={COLUMN}>
          {renderRow(item)}
        </View>
      )}
      estimatedItemSize={ROW_HEIGHT}
      recycleItems={false}
      onEndReached={loadMore}
      refreshing={pulled}
      onRefresh={refresh}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      style={{ flex: 1 }}
      contentContainerStyle={{ paddingBottom }}
      ListHeaderComponent={
        <View className="gap-2 pb-2 pt-1" style={COLUMN}>
          {header}
          {data && <OutdatedBanner query={query} />}
        </View>
      }
      ListEmptyComponent={<View style={COLUMN}>{data ? empty : <QueryFallback query={query} />}</View>}
      ListFooterComponent={
        <View style={COLUMN}>
          {isFetching && hasNextPage && <Skeleton cards={1} />}
          {!isFetching && isFetchNextPageError && (
            <Banner icon="alert" tone="red" message={t('lists.moreFailed')} onPress={loadMore} />
          )}
        </View>
      }
    />
  );
}
