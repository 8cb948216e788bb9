import X from 'lucide-react-native/icons/x';
import { useEffect, useRef } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';
import DropdownAlert from 'react-native-dropdownalert';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled } from 'styled-components/native';

import { color } from '@/styles/themes';
import { radius, size, space } from '@/styles/tokens';
import { Button, IconButton } from './Button';
import { Row } from './layout';
import { Text } from './Text';
import { useLocale } from './useLocale';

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
 *   message: import('@/utils/result').Message, onUndo?: () => void, onDismiss: () => void,
 * }} ToastProps
 */

/** @param {ToastProps} props */
export function ToastBubble({ message, onUndo, onDismiss }) {
  const { words, format } = useLocale();
  return (
    <Bubble role="alert">
      <Words preset="label" color="onInverse" numberOfLines={onUndo ? 2 : undefined}>
        {format.message(message)}
      </Words>
      {onUndo && <Button preset="onInverse" label={words.actions.undo} onPress={onUndo} />}
      <IconButton glyph={X} color="onInverse" label={words.actions.dismiss} onPress={onDismiss} />
    </Bubble>
  );
}

/**
 * Shows for as long as it is rendered. DropdownAlert queues what it is given, so each toast gets
 * an instance of its own.
 * @param {ToastProps} props
 */
export function Toast({ message, onUndo, onDismiss }) {
  const { format } = useLocale();
  const insets = useSafeAreaInsets();
  const text = format.message(message);
  const slideIn = useRef(/** @type {((data: { interval: number }) => unknown) | null} */ (null));

  useEffect(() => {
    slideIn.current?.({ interval: 0 });
    AccessibilityInfo.announceForAccessibility(text);
  }, [text]);

  // The window does not shrink for the keyboard, which would lie over Undo.
  useEffect(() => {
    if (onUndo) Keyboard.dismiss();
  }, [onUndo]);

  // Undo belongs under the thumb. A plain message stays clear of the keyboard, and of Back.
  const place = onUndo
    ? { bottom: insets.bottom + size.tabBar + space.lg, left: space.md, right: space.md }
    : { top: insets.top + space.sm, left: size.control + space.sm, right: space.md };

  return (
    <DropdownAlert
      alert={(show) => {
        slideIn.current = show;
      }}
      alertPosition={onUndo ? 'bottom' : 'top'}
      animatedViewStyle={place}
      springAnimationConfig={{ ...SLIDE }}
      panResponderEnabled={false}
      updateStatusBar={false}
    >
      <ToastBubble message={message} onUndo={onUndo} onDismiss={onDismiss} />
    </DropdownAlert>
  );
}
