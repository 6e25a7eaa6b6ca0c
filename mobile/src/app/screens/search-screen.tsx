import { useState, type ReactNode } from 'react';

import { Button } from '@/components/kit/button';
import { TitleHeader } from '@/components/kit/headers';
import { Screen } from '@/components/kit/screen';
import { EmptyState } from '@/components/kit/states';
import { PagedList } from '@/components/lists/paged-list';
import { LocationPicker } from '@/components/panel/location-picker';
import { InvoiceRow } from '@/components/records/invoice-row';
import { OrderRow } from '@/components/records/order-row';
import { ScheduleLink } from '@/components/records/schedule-link';
import { SearchControls, type SearchChoices } from '@/components/search/search-controls';
import { useLocations } from '@/hooks/locations/use-locations';
import { useSearch, type SearchHit } from '@/hooks/records/use-search';
import { useDebounced } from '@/hooks/use-debounced';
import { useToday } from '@/hooks/use-today';
import { daysOf } from '@/lib/periods';
import { t } from '@/lib/text';

const TYPING_PAUSE_MS = 300;
const NO_FILTERS = { text: '', period: 'any', status: undefined } as const;

function renderHit(hit: SearchHit): ReactNode {
  if ('plate' in hit) return <ScheduleLink schedule={hit} />;
  return 'schedule' in hit ? <InvoiceRow invoice={hit} schedule={hit.schedule} /> : <OrderRow order={hit} />;
}

export function SearchScreen(): ReactNode {
  const [choices, setChoices] = useState<SearchChoices>({ type: 'schedules', ...NO_FILTERS });
  const change = (changes: Partial<SearchChoices>): void => setChoices((current) => ({ ...current, ...changes }));
  const { type, status, period, text } = choices;
  const q = useDebounced(text.trim(), TYPING_PAUSE_MS) || undefined;
  const locationId = useLocations().selectedId ?? undefined;
  const results = useSearch({ type, status, q, locationId, ...daysOf(period, useToday()) });
  const filtered = q !== undefined || status !== undefined || period !== 'any';

  return (
    <Screen testID="search">
      <TitleHeader title={t('tabs.Search')} end={<LocationPicker />} />
      <PagedList
        testID="search-results"
        query={results}
        renderRow={renderHit}
        header={<SearchControls choices={choices} onChange={change} />}
        empty={
          <EmptyState
            icon="search"
            title={t(`search.empty.${type}`)}
            hint={t(filtered ? 'search.emptyHint' : 'search.nothingYetHint')}
          >
            {filtered && (
              <Button compact variant="secondary" label={t('search.clear')} onPress={() => change(NO_FILTERS)} />
            )}
          </EmptyState>
        }
      />
    </Screen>
  );
}
