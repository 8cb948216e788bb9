import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { Modal, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled } from 'styled-components/native';

import { color } from '@/styles/themes';
import { radius, space } from '@/styles/tokens';
import { Button } from './Button';
import { Fill, Stack } from './layout';
import { Text } from './Text';
import { useLocale } from './useLocale';

const Scrim = styled(Fill)`
  align-items: center;
  justify-content: center;
  padding: 0 ${space.sm}px;
  background-color: ${color('scrim')};
`;

const Sheet = styled(ScrollView)`
  flex-grow: 0;
  width: 100%;
  max-width: 360px;
  border-radius: ${radius.lg}px;
  background-color: ${color('background')};
`;

const CONTENT = { padding: space.xl, gap: space.lg };

/**
 * Shows for as long as it is rendered. Leaving its screen, as a tapped reminder does, cancels it.
 * @param {{
 *   title: string, message?: string, children?: import('react').ReactNode,
 *   confirm?: { label: string, onPress: () => void, isDestructive?: boolean },
 *   cancelLabel?: string, onCancel: () => void,
 * }} props
 */
export function Dialog({ title, message, children, confirm, cancelLabel, onCancel }) {
  const { words } = useLocale();
  const { top, bottom } = useSafeAreaInsets();
  const navigation = useNavigation();
  useEffect(() => navigation.addListener('blur', onCancel), [navigation, onCancel]);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onCancel}
    >
      <Scrim style={{ paddingTop: top + space.lg, paddingBottom: bottom + space.lg }}>
        <Sheet contentContainerStyle={CONTENT} keyboardShouldPersistTaps="handled">
          <Text role="heading" preset="title">
            {title}
          </Text>
          {message ? <Text color="muted">{message}</Text> : null}
          {children}
          <Stack gap="xs">
            {confirm && (
              <Button
                label={confirm.label}
                preset={confirm.isDestructive ? 'danger' : 'primary'}
                onPress={confirm.onPress}
              />
            )}
            <Button label={cancelLabel ?? words.actions.cancel} preset="plain" onPress={onCancel} />
          </Stack>
        </Sheet>
      </Scrim>
    </Modal>
  );
}
