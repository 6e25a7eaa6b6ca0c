import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Sheet } from './sheet';
import { Text } from './text';

interface QuestionSheetProps {
  title: string;
  message: string;
  onClose: () => void;
  /** The answers, as buttons. */
  children: ReactNode;
}

export function QuestionSheet({ title, message, onClose, children }: QuestionSheetProps): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      <Text color="muted">{message}</Text>
      <View className="gap-2">{children}</View>
    </Sheet>
  );
}
