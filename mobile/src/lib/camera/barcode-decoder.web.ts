import { prepareZXingModule, purgeZXingModule } from 'barcode-detector';
import { Asset } from 'expo-asset';
import decoderFile from 'zxing-wasm/reader/zxing_reader.wasm';

const overrides = { locateFile: (): string => Asset.fromModule(decoderFile).uri };

/** Loads the bundled decoder. Left alone, expo-camera would fetch one from a CDN. */
export async function prepareDecoder(): Promise<void> {
  try {
    await prepareZXingModule({ overrides, fireImmediately: true });
  } catch (error) {
    // The failure would otherwise be remembered, and a retry could never succeed.
    purgeZXingModule();
    throw error;
  }
}
