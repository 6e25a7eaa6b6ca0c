import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/kit/avatar';
import { Card } from '@/components/kit/card';
import { Text } from '@/components/kit/text';
import { joinFacts } from '@/lib/format';
import { t } from '@/lib/text';

interface NoteCardProps {
  author: string;
  when: string;
  body: string;
  pending?: boolean;
}

export function NoteCard({ author, when, body, pending = false }: NoteCardProps): ReactNode {
  return (
    <Card testID="note">
      <View className="flex-row items-center gap-3">
        <Avatar name={author} />
        <View className="flex-1">
          <Text variant="label">{author}</Text>
          <Text variant="small" color={pending ? 'blue' : 'muted'}>
            {joinFacts(when, pending && t('panel.pending'))}
          </Text>
        </View>
      </View>
      <Text selectable>{body}</Text>
    </Card>
  );
}
