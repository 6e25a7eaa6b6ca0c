import { Component, type ReactNode } from 'react';
import { View } from 'react-native';

import { t } from '@/lib/text';

import { Button } from './button';
import { EmptyState } from './states';

/** Keeps a fault in drawing from closing the app. Queued changes live outside React and go on syncing. */
export class CrashBoundary extends Component<{ children: ReactNode }, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return (
      <View className="flex-1 justify-center bg-page">
        <EmptyState icon="alert" tone="red" title={t('common.crashTitle')} hint={t('common.crashHint')}>
          <Button icon="refresh" label={t('common.tryAgain')} onPress={() => this.setState({ crashed: false })} />
        </EmptyState>
      </View>
    );
  }
}
