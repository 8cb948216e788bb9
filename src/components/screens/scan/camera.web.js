import decoderUrl from 'zxing-wasm/reader/zxing_reader.wasm';

// One object for all calls: the decoder loads again whenever its overrides differ.
const overrides = { locateFile: () => decoderUrl };

/**
 * Left alone, expo-camera fetches its decoder from a public CDN.
 * @type {typeof import('./camera').prepareDecoder}
 */
export async function prepareDecoder() {
  const { prepareZXingModule } = await import('barcode-detector');
  await prepareZXingModule({ overrides, fireImmediately: true });
}

/**
 * expo-camera stops only the streams that it has when it unmounts. One that is still starting then
 * would keep the camera on until the tab closes, and the library gives no handle on it.
 * @type {typeof import('./camera').holdCamera}
 */
export const holdCamera = () => {
  const devices = navigator.mediaDevices;
  const { getUserMedia } = devices;
  let isReleased = false;
  devices.getUserMedia = async (constraints) => {
    const stream = await getUserMedia.call(devices, constraints);
    if (isReleased) stream.getTracks().forEach((track) => track.stop());
    return stream;
  };
  return () => {
    isReleased = true;
    devices.getUserMedia = getUserMedia;
  };
};
