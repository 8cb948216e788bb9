import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  performAndroidHapticsAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

import { logFailure } from './log';

/** A light tap, which follows the phone's own setting for touch feedback. */
export function tick() {
  (Platform.OS === 'android'
    ? performAndroidHapticsAsync(AndroidHaptics.Virtual_Key)
    : impactAsync(ImpactFeedbackStyle.Light)
  ).catch((cause) => logFailure('haptics', cause));
}
