import { useCallback, useEffect, useState } from 'react';
import { View } from 'react-native';

export const camera = { isAllowed: true };

/** Like the real hook, it has no answer at first. */
export function useCameraPermissions() {
  const [permission, setPermission] = useState(null);
  const refresh = useCallback(
    () => Promise.resolve().then(() => setPermission({ granted: camera.isAllowed })),
    [],
  );
  useEffect(() => void refresh(), [refresh]);
  return [permission, refresh, refresh];
}

export const CameraView = (props) => <View testID="camera" {...props} />;
