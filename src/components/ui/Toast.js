import X from 'lucide-react-native/icons/x';
import { useEffect, useRef } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';
import DropdownAlert from 'react-native-dropdownalert';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled } from 'styled-components/native';

import { color } from '@/styles/themes';
import { radius, size, space } from '@/styles/tokens';
import { strings } from '@/utils/locale/en';
import { Button, IconButton } from './Button';
import { Row } from './layout';
import { Text } from './Text';

const Bubble = styled(Row)`
  min-height: ${size.touch}px;
  padding-left: ${space.lg}px;
  border-radius: ${radius.md}px;
  background-color: ${color('inverse')};
`;

const Words = styled(Text)`
  flex: 1;
  margin: ${space.md}px 0;
`;

const SLIDE = { toValue: 0, speed: 30, bounciness: 0, useNativeDriver: false };

/**
 * @typedef {{
 *   message: string, action?: { label: string, onPress: () => void }, onDismiss: () => void,
 * }} ToastProps
 */

/** @param {ToastProps} props */
export function ToastBubble({ message, action, onDismiss }) {
  return (
    <Bubble role="alert">
      <Words preset="label" color="onInverse" numberOfLines={action ? 2 : undefined}>
        {message}
      </Words>
      {action && <Button preset="onInverse" label={action.label} onPress={action.onPress} />}
      <IconButton glyph={X} color="onInverse" label={strings.actions.dismiss} onPress={onDismiss} />
    </Bubble>
  );
}

/**
 * Shows for as long as it is rendered. DropdownAlert queues what it is given, so each toast gets
 * an instance of its own.
 * @param {ToastProps} props
 */
export function Toast({ message, action, onDismiss }) {
  const insets = useSafeAreaInsets();
  const slideIn = useRef(/** @type {((data: { interval: number }) => unknown) | null} */ (null));

  useEffect(() => {
    slideIn.current?.({ interval: 0 });
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  // The window does not shrink for the keyboard, which would lie over the action.
  useEffect(() => {
    if (action) Keyboard.dismiss();
  }, [action]);

  // An action belongs under the thumb. A plain message stays clear of the keyboard, and of Back.
  const place = action
    ? { bottom: insets.bottom + size.tabBar + space.lg, left: space.md, right: space.md }
    : { top: insets.top + space.sm, left: size.control + space.sm, right: space.md };

  return (
    <DropdownAlert
      alert={(show) => {
        slideIn.current = show;
      }}
      alertPosition={action ? 'bottom' : 'top'}
      animatedViewStyle={place}
      springAnimationConfig={{ ...SLIDE }}
      panResponderEnabled={false}
      updateStatusBar={false}
    >
      <ToastBubble message={message} action={action} onDismiss={onDismiss} />
    </DropdownAlert>
  );
}
