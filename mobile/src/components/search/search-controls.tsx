import { LIMITS, SEARCH_STATUSES, SEARCH_TYPES, type SearchType } from '@dock-scheduling/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PeriodFilter } from '@/components/filters/period-filter';
import { Segments } from '@/components/kit/choices';
import { TextBox } from '@/components/kit/field';
import { IconButton } from '@/components/kit/icon-button';
import type { Period } from '@/lib/periods';
import { t } from '@/lib/text';

import { StatusFilter, type StatusChoice } from './status-filter';

export interface SearchChoices {
  type: SearchType;
  text: string;
  period: Period;
  status: StatusChoice;
}

interface SearchControlsProps {
  choices: SearchChoices;
  onChange: (changes: Partial<SearchChoices>) => void;
}

export function SearchControls({ choices: { type, text, period, status }, onChange }: SearchControlsProps): ReactNode {
  function switchTo(next: SearchType): void {
    onChange({ type: next, status: status && SEARCH_STATUSES[next].includes(status) ? status : undefined });
  }

  return (
    <>
      <Segments
        label={t('search.what')}
        options={SEARCH_TYPES.map((value) => ({ value, label: t(`search.type.${value}`) }))}
        value={type}
        onChange={switchTo}
      />
      <TextBox
        onPage
        hideLabel
        icon="search"
        label={t('search.text')}
        placeholder={t('search.placeholder')}
        value={text}
        onChangeText={(typed) => onChange({ text: typed })}
        maxLength={LIMITS.searchLength}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="search"
        end={
          text !== '' && (
            <IconButton bare icon="close" label={t('search.clearText')} onPress={() => onChange({ text: '' })} />
          )
        }
      />
      <View className="flex-row flex-wrap gap-x-2">
        <PeriodFilter
          named={['any', 'today', 'yesterday', 'week']}
          value={period}
          onChange={(next) => onChange({ period: next })}
        />
        <StatusFilter type={type} value={status} onChange={(next) => onChange({ status: next })} />
      </View>
    </>
  );
}
