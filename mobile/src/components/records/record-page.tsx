import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { BackHeader } from '@/components/kit/headers';
import { Screen, ScrollBody } from '@/components/kit/screen';
import { OutdatedBanner, QueryFallback } from '@/components/lists/query-states';

interface RecordPageProps<T> {
  title: string;
  query: UseQueryResult<T>;
  children: (record: T) => ReactNode;
}

export function RecordPage<T>({ title, query, children }: RecordPageProps<T>): ReactNode {
  return (
    <Screen>
      <BackHeader title={title} />
      <ScrollBody>
        {query.data === undefined ? (
          <QueryFallback query={query} />
        ) : (
          <>
            <OutdatedBanner query={query} />
            {children(query.data)}
          </>
        )}
      </ScrollBody>
    </Screen>
  );
}
