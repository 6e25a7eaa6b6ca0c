import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { BackHeader } from '@/components/kit/headers';
import { Screen, ScrollBody } from '@/components/kit/screen';
import { FailedState, OfflineState } from '@/components/kit/states';
import { Text } from '@/components/kit/text';
import type { StackRoutes } from '@/constants/routes';
import { useServerPhoto } from '@/hooks/photos/use-server-photo';
import { useConnection } from '@/hooks/sync/use-connection';
import { t } from '@/lib/text';
import { usePalette } from '@/providers/theme';

export function PhotoScreen({ route }: { route: { params: StackRoutes['Photo'] } }): ReactNode {
  const { path, caption, byline } = route.params;
  const { source, failed, reportFailure, retry } = useServerPhoto(path);
  const { offline } = useConnection();
  const palette = usePalette();
  const [loaded, setLoaded] = useState(false);
  const Failure = offline ? OfflineState : FailedState;

  return (
    <Screen testID="photo">
      <BackHeader title={t('photos.untitled')} />
      <ScrollBody>
        {failed ? (
          <View className="grow justify-center">
            <Failure onRetry={retry} />
          </View>
        ) : (
          <View className="-mx-5 min-h-72 grow justify-center bg-night">
            {!loaded && <ActivityIndicator aria-label={t('common.loading')} color={palette['on-night']} />}
            {source && (
              <Image
                source={source}
                accessible
                accessibilityLabel={caption || t('photos.untitled')}
                contentFit="contain"
                onLoad={() => setLoaded(true)}
                onError={reportFailure}
                style={StyleSheet.absoluteFill}
              />
            )}
          </View>
        )}
        <View>
          {caption !== '' && (
            <Text variant="value" selectable>
              {caption}
            </Text>
          )}
          <Text variant="small" color="muted">
            {byline}
          </Text>
        </View>
      </ScrollBody>
    </Screen>
  );
}
