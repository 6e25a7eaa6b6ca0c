import { ORDER_STATUSES, STATUSES, type SearchQuery, type SearchType } from '@dock-scheduling/domain';
import { useState, type ReactNode } from 'react';

import { FilterButton } from '@/components/filters/filter-button';
import type { Choice } from '@/components/kit/choices';
import { OptionGroup, OptionRow } from '@/components/kit/options';
import { Sheet } from '@/components/kit/sheet';
import { t } from '@/lib/text';

export type StatusChoice = SearchQuery['status'];

function statusesOf(type: SearchType): Choice<StatusChoice>[] {
  return type === 'orders'
    ? ORDER_STATUSES.map((value) => ({ value, label: t(`orders.status.${value}`) }))
    : STATUSES.map((value) => ({ value, label: t(`status.${value}`) }));
}

interface StatusFilterProps {
  type: SearchType;
  value: StatusChoice;
  onChange: (status: StatusChoice) => void;
}

export function StatusFilter({ type, value, onChange }: StatusFilterProps): ReactNode {
  const [open, setOpen] = useState(false);
  const any = { value: undefined, label: t('search.anyStatus') };
  const options = [any, ...statusesOf(type)];
  const chosen = options.find((option) => option.value === value) ?? any;

  function choose(status: StatusChoice): void {
    onChange(status);
    setOpen(false);
  }

  return (
    <>
      <FilterButton
        name={t('search.status')}
        value={chosen.label}
        active={chosen !== any}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={t('search.status')} onClose={() => setOpen(false)}>
          <OptionGroup>
            {options.map((option) => (
              <OptionRow
                key={option.label}
                label={option.label}
                chosen={option === chosen}
                onPress={() => choose(option.value)}
              />
            ))}
          </OptionGroup>
        </Sheet>
      )}
    </>
  );
}
