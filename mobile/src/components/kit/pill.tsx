import type { Status } from '@dock-scheduling/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/constants/icons';
import type { Tone } from '@/constants/palette';
import { STATUS_LOOKS } from '@/constants/status-looks';
import { t } from '@/lib/text';
import { usePalette } from '@/providers/theme';

import { Icon } from './icon';
import { Text } from './text';

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  testID?: string;
}

export function Pill({ label, tone = 'grey', icon, testID }: PillProps): ReactNode {
  const palette = usePalette();
  return (
    <View
      testID={testID}
      style={{ backgroundColor: palette[`${tone}-soft`] }}
      className="flex-row items-center gap-1 rounded-full px-2.5 py-1"
    >
      {icon && <Icon name={icon} size={16} color={tone} />}
      <Text variant="label" color={tone} maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
    </View>
  );
}

export function StatusPill({ status, testID }: { status: Status; testID?: string }): ReactNode {
  return <Pill label={t(`status.${status}`)} tone={STATUS_LOOKS[status].tone} testID={testID} />;
}
