import { useIsFocused } from '@react-navigation/native';
import { CameraView, type CameraViewProps } from 'expo-camera';
import { useState, type ReactNode, type Ref } from 'react';
import { ActivityIndicator, Linking, Platform, StyleSheet, View } from 'react-native';

import { Button } from '@/components/kit/button';
import { IconTile } from '@/components/kit/icon';
import { IconButton } from '@/components/kit/icon-button';
import { Text } from '@/components/kit/text';
import type { CameraAccess } from '@/hooks/camera/use-camera-access';
import { t } from '@/lib/text';
import { usePalette } from '@/providers/theme';

interface ViewfinderProps extends Pick<
  CameraViewProps,
  'barcodeScannerSettings' | 'onBarcodeScanned' | 'onCameraReady'
> {
  access: CameraAccess;
  /** Words the explanation when there is no camera to show. */
  purpose: 'toScan' | 'toPhotograph';
  cameraRef?: Ref<CameraView>;
  /** Drawn over the picture. */
  children?: ReactNode;
}

function NoCamera({ access: { state, retry }, purpose }: Pick<ViewfinderProps, 'access' | 'purpose'>): ReactNode {
  const denied = state === 'denied';
  const onPhone = Platform.OS !== 'web';
  const allow = t(onPhone ? 'camera.allowInSettings' : 'camera.allowInBrowser');
  return (
    <View className="grow items-center justify-center gap-3 rounded-3xl bg-card p-5">
      <IconTile round icon="cameraOff" tone={denied ? 'amber' : 'red'} size={56} />
      <Text variant="heading" align="center">
        {t(denied ? 'camera.deniedTitle' : 'camera.unavailableTitle')}
      </Text>
      <Text variant="small" color="muted" align="center">
        {t(`camera.${purpose}`, { remedy: denied ? allow : t('camera.closeOtherApps') })}
      </Text>
      {denied && onPhone ? (
        <Button compact variant="secondary" label={t('camera.openSettings')} onPress={() => Linking.openSettings()} />
      ) : (
        <Button compact variant="secondary" label={t('common.tryAgain')} onPress={retry} />
      )}
    </View>
  );
}

function LiveCamera({ enableTorch, onCameraReady, ...camera }: CameraViewProps & { ref?: Ref<CameraView> }): ReactNode {
  // iOS applies the torch when the setting changes, and not again once its session has started.
  const [running, setRunning] = useState(false);
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <CameraView
        {...camera}
        testID="camera"
        style={{ flex: 1 }}
        enableTorch={enableTorch && running}
        onCameraReady={() => {
          setRunning(true);
          onCameraReady?.();
        }}
      />
    </View>
  );
}

/** The camera's picture with its torch, or why there is none. The camera runs only while its screen is in view. */
export function Viewfinder({ access, purpose, cameraRef, children, ...camera }: ViewfinderProps): ReactNode {
  const palette = usePalette();
  const focused = useIsFocused();
  const [torch, setTorch] = useState(false);
  if (access.state === 'denied' || access.state === 'unavailable')
    return <NoCamera access={access} purpose={purpose} />;

  return (
    <View className="min-h-52 grow items-center justify-center overflow-hidden rounded-3xl bg-night">
      {access.state === 'starting' && (
        <ActivityIndicator aria-label={t('common.loading')} color={palette['on-night']} />
      )}
      {access.state === 'ready' && focused && (
        <>
          <LiveCamera ref={cameraRef} enableTorch={torch} onMountError={access.reportFailure} {...camera} />
          {children}
          <View className="absolute end-3 top-3">
            <IconButton
              icon={torch ? 'torchOff' : 'torchOn'}
              label={t(torch ? 'camera.torchOff' : 'camera.torchOn')}
              onPress={() => setTorch(!torch)}
            />
          </View>
        </>
      )}
    </View>
  );
}
