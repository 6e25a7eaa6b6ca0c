import type { BarcodeScanningResult, BarcodeSettings } from 'expo-camera';
import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';

import { Viewfinder } from '@/components/camera/viewfinder';
import { Text } from '@/components/kit/text';
import { useCameraAccess } from '@/hooks/camera/use-camera-access';
import { prepareDecoder } from '@/lib/camera/barcode-decoder';
import { t } from '@/lib/text';

const TICKET_BARCODES: BarcodeSettings = { barcodeTypes: ['code128', 'qr'] };

export function TicketCamera({ onCode }: { onCode: (code: string) => void }): ReactNode {
  const access = useCameraAccess(prepareDecoder);
  // In a browser, expo-camera keeps the first callback that it is given.
  const latest = useRef(onCode);
  useLayoutEffect(() => {
    latest.current = onCode;
  });

  return (
    <Viewfinder
      access={access}
      purpose="toScan"
      barcodeScannerSettings={TICKET_BARCODES}
      onBarcodeScanned={({ data }: BarcodeScanningResult) => latest.current(data)}
    >
      <View className="absolute inset-x-[12%] inset-y-[30%] rounded-3xl border-[3px] border-accent" />
      <View className="absolute bottom-3 rounded-full bg-night px-3.5 py-1.5">
        <Text variant="label" color="on-night" maxFontSizeMultiplier={1.2}>
          {t('scanner.aim')}
        </Text>
      </View>
    </Viewfinder>
  );
}
