import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/kit/avatar';
import { COLUMN } from '@/constants/layout';
import { useUser } from '@/hooks/session/use-user';

import { LocationPicker } from './location-picker';

export function PanelHeader({ end }: { end?: ReactNode }): ReactNode {
  const user = useUser();
  return (
    <View className="min-h-16 flex-row items-center gap-3 py-2" style={COLUMN}>
      <Avatar name={user.name} />
      <View className="flex-1 flex-row">
        <LocationPicker />
      </View>
      {end}
    </View>
  );
}
