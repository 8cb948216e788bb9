import { useCallback, useState } from 'react';
import { View } from 'react-native';

export const camera = { isAllowed: true };

export function useCameraPermissions() {
  const [granted, setGranted] = useState(camera.isAllowed);
  const refresh = useCallback(async () => setGranted(camera.isAllowed), []);
  return [{ granted }, refresh, refresh];
}

export const CameraView = (props) => <View testID="camera" {...props} />;
