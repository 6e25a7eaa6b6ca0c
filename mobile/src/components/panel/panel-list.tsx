import type { PanelGroup } from '@dock-scheduling/domain';
import { LegendList } from '@legendapp/list/react-native';
import { memo, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/kit/banner';
import { Caption } from '@/components/kit/card';
import { FilterPills } from '@/components/kit/choices';
import { EmptyState, FailedState, OfflineState, Skeleton } from '@/components/kit/states';
import { ScheduleCard } from '@/components/schedule/schedule-card';
import { COLUMN } from '@/constants/layout';
import { useLocations } from '@/hooks/locations/use-locations';
import { usePanel } from '@/hooks/schedules/use-panel';
import { useScheduleRow } from '@/hooks/schedules/use-schedule-row';
import { useColleagueBacklog } from '@/hooks/session/use-colleague-backlog';
import { useBottomSpace } from '@/hooks/use-bottom-space';
import { useLastSeen } from '@/hooks/use-last-seen';
import { useOpenSchedule } from '@/hooks/use-open-schedule';
import { t } from '@/lib/text';

import { DaySummary } from './day-summary';

type Panel = ReturnType<typeof usePanel>;

type Item = { type: 'heading'; key: PanelGroup; total: number } | { type: 'row'; key: string; carriedOver: boolean };

const ROW_HEIGHT = 150;
/** Lets the last row scroll clear of the floating scan button. */
const SCAN_BUTTON_SPACE = 72;

function groupTitle(group: PanelGroup, total: number): string {
  return t('panel.group', { name: group === 'carriedOver' ? t('panel.carriedOver') : t(`status.${group}`), total });
}

function itemsOf(groups: Panel['groups']): Item[] {
  return groups.flatMap(({ group, ids }): Item[] => [
    { type: 'heading', key: group, total: ids.length },
    ...ids.map((id): Item => ({ type: 'row', key: id, carriedOver: group === 'carriedOver' })),
  ]);
}

/** Each row subscribes to its own schedule, so a change to one redraws no other. */
const PanelRow = memo(function PanelRow({ id, carriedOver }: { id: string; carriedOver: boolean }): ReactNode {
  const row = useLastSeen(useScheduleRow(id), id);
  const { selectedId } = useLocations();
  const openSchedule = useOpenSchedule();
  if (!row) return null;
  return (
    <View className="pb-2.5" style={COLUMN}>
      <ScheduleCard
        {...row}
        context={carriedOver ? 'carriedOver' : 'today'}
        showLocation={selectedId === null}
        onOpen={openSchedule}
      />
    </View>
  );
});

function renderItem({ item }: { item: Item }): ReactNode {
  if (item.type === 'row') return <PanelRow id={item.key} carriedOver={item.carriedOver} />;
  return (
    <View testID={`group-${item.key}`} className="pb-2.5 pt-3" style={COLUMN}>
      <Caption>{groupTitle(item.key, item.total)}</Caption>
    </View>
  );
}

function NoRows({ state, onRetry }: { state: Panel['state']; onRetry: () => void }): ReactNode {
  if (state === 'loading') return <Skeleton cards={4} />;
  if (state === 'failed') return <FailedState onRetry={onRetry} />;
  if (state === 'offline') return <OfflineState onRetry={onRetry} />;
  return <EmptyState icon="truck" tone="lime" title={t('panel.empty')} hint={t('panel.emptyHint')} />;
}

export function PanelList(): ReactNode {
  const { state, groups: latestGroups, refreshing, refresh } = usePanel();
  const groups = useLastSeen(latestGroups);
  const colleagueBacklog = useColleagueBacklog();
  const bottomSpace = useBottomSpace();
  const [filter, setFilter] = useState<PanelGroup | null>(null);
  // Once its last truck has moved on, a filter is dropped for good: it must not come back and hide rows.
  if (filter !== null && !groups.some(({ group }) => group === filter)) setFilter(null);

  const total = groups.reduce((sum, { ids }) => sum + ids.length, 0);
  const filters = [
    { value: null, label: t('panel.all') },
    ...groups.map(({ group, ids }) => ({ value: group, label: groupTitle(group, ids.length) })),
  ];

  return (
    <LegendList
      testID="panel-list"
      data={itemsOf(groups.filter(({ group }) => filter === null || group === filter))}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={renderItem}
      estimatedItemSize={ROW_HEIGHT}
      recycleItems
      refreshing={refreshing}
      onRefresh={refresh}
      style={{ flex: 1 }}
      contentContainerStyle={{ paddingBottom: bottomSpace + SCAN_BUTTON_SPACE }}
      ListHeaderComponent={
        <View className="gap-2 pt-1" style={COLUMN}>
          {colleagueBacklog > 0 && <Banner icon="people" message={t('signIn.colleagueBacklog')} />}
          <DaySummary total={total} refreshing={refreshing} onRefresh={refresh} />
          {(groups.length > 1 || filter !== null) && (
            <FilterPills label={t('panel.filter')} options={filters} value={filter} onChange={setFilter} />
          )}
        </View>
      }
      ListEmptyComponent={
        <View className="pt-4" style={COLUMN}>
          <NoRows state={state} onRetry={refresh} />
        </View>
      }
    />
  );
}
