import decoderUrl from 'zxing-wasm/reader/zxing_reader.wasm';

// One object for all calls: the decoder loads again whenever its overrides differ.
const overrides = { locateFile: () => decoderUrl };

/**
 * Left alone, expo-camera fetches its decoder from a public CDN.
 * @type {typeof import('./barcodeDecoder').prepareDecoder}
 */
export async function prepareDecoder() {
  const { prepareZXingModule } = await import('barcode-detector');
  await prepareZXingModule({ overrides, fireImmediately: true });
}
