import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/kit/avatar';
import { Card } from '@/components/kit/card';
import { Text } from '@/components/kit/text';
import { useUser } from '@/hooks/session/use-user';
import { joinFacts } from '@/lib/format';
import { t } from '@/lib/text';

export function ProfileCard(): ReactNode {
  const { name, role, companyName, authSubject } = useUser();
  return (
    <Card>
      <View accessible className="flex-row items-center gap-4">
        <Avatar name={name} size={56} />
        <View className="flex-1">
          <Text variant="heading">{name}</Text>
          <Text variant="small" color="muted">
            {joinFacts(t(`role.${role}`), companyName)}
          </Text>
          <Text variant="small" color="muted">
            {authSubject}
          </Text>
        </View>
      </View>
    </Card>
  );
}
