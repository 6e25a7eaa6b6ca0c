import { useState, type ReactNode } from 'react';
import { Pressable } from 'react-native';

import { Icon } from '@/components/kit/icon';
import { OptionGroup, OptionRow } from '@/components/kit/options';
import { Sheet } from '@/components/kit/sheet';
import { Text } from '@/components/kit/text';
import { useLocations } from '@/hooks/locations/use-locations';
import { t } from '@/lib/text';

/** The dropdown for the location that the whole app shows. */
export function LocationPicker(): ReactNode {
  const { locations, selected, selectedId, select } = useLocations();
  const [open, setOpen] = useState(false);
  if (locations.length === 0) return null;
  const name = selected?.name ?? t('locations.all');

  function choose(id: string | null): void {
    select(id);
    setOpen(false);
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={t('locations.change', { name })}
        onPress={() => setOpen(true)}
        className="min-h-12 shrink flex-row items-center gap-1 active:opacity-60"
      >
        <Text variant="heading" numberOfLines={1} maxFontSizeMultiplier={1.4} className="shrink">
          {name}
        </Text>
        <Icon name="chevronDown" color="muted" />
      </Pressable>
      {open && (
        <Sheet title={t('locations.title')} onClose={() => setOpen(false)}>
          <OptionGroup>
            {locations.length > 1 && (
              <OptionRow
                icon="panel"
                label={t('locations.all')}
                chosen={selectedId === null}
                onPress={() => choose(null)}
              />
            )}
            {locations.map(({ id, name: label }) => (
              <OptionRow key={id} icon="location" label={label} chosen={id === selectedId} onPress={() => choose(id)} />
            ))}
          </OptionGroup>
        </Sheet>
      )}
    </>
  );
}
