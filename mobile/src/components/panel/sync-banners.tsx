import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/kit/banner';
import { OfflineBanner } from '@/components/queue/offline-banner';
import { summarizeQueue } from '@/components/queue/queue-summary';
import { COLUMN } from '@/constants/layout';
import { useQueueCounts } from '@/hooks/queue/use-queue-counts';
import { useConnection } from '@/hooks/sync/use-connection';
import { useLastSeen } from '@/hooks/use-last-seen';
import { useLasting } from '@/hooks/use-lasting';
import { useBoardStore } from '@/stores/board-store';

/** Stays above the list: the connection, and the count of changes that are not on the server. */
export function SyncBanners(): ReactNode {
  const navigation = useNavigation();
  const { offline } = useConnection();
  // Until the list has loaded, it says why itself, and tells a failing server from a lost signal.
  const showsOffline = useBoardStore(({ isLoaded }) => isLoaded) && offline;
  const counts = useQueueCounts();
  const waiting = useLastSeen(counts.waiting);
  const { conflicts } = counts;
  const slow = useLasting(waiting > 0);
  const showsQueue = conflicts > 0 || slow || (offline && waiting > 0);
  if (!showsOffline && !showsQueue) return null;
  return (
    <View className="gap-2 pb-2" style={COLUMN}>
      {showsOffline && <OfflineBanner />}
      {showsQueue && (
        <Banner
          testID="queue-banner"
          icon={conflicts > 0 ? 'alert' : 'sync'}
          tone={conflicts > 0 ? 'red' : 'blue'}
          message={summarizeQueue({ waiting, conflicts })}
          onPress={() => navigation.navigate('Queue')}
        />
      )}
    </View>
  );
}
