import { useState } from 'react';
import { styled } from 'styled-components/native';

import { radius, size } from '../../styles/tokens';
import { Stack } from './layout';

const Target = styled(Stack)`
  justify-content: center;
  min-width: ${size.touch}px;
  min-height: ${size.touch}px;
  border-radius: ${radius.md}px;
`;

/** @type {import('react').CSSProperties} */
const COVER = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  padding: 0,
  border: 0,
  opacity: 0,
  cursor: 'pointer',
};
const FOCUS_RING = /** @type {const} */ ({ outlineStyle: 'solid', outlineWidth: 2 });

/**
 * The browser's own input lies unseen over the children, and takes their taps and keys.
 * @type {typeof import('./PickerButton').PickerButton}
 */
export function PickerButton({ mode, label, value, latest, onPick, children }) {
  const [isFocused, setFocused] = useState(false);
  return (
    <Target style={isFocused && FOCUS_RING}>
      {children}
      <input
        type={mode}
        aria-label={label}
        value={value}
        max={latest}
        style={COVER}
        onClick={(event) => event.currentTarget.showPicker()}
        onChange={(event) => event.target.value && onPick(event.target.value)}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
      />
    </Target>
  );
}
