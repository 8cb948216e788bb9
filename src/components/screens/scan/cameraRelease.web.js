/**
 * expo-camera stops only the streams that it has when it unmounts. One that is still starting then
 * would keep the camera on until the tab closes, and the library gives no handle on it.
 * @type {typeof import('./cameraRelease').holdCamera}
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
