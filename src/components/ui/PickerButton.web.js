import { useState } from 'react';
import { styled } from 'styled-components/native';

import { radius, size } from '@/styles/tokens';
import { isDay } from '@/utils/calendar/days';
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
  // `value` follows only once it is stored. Put back meanwhile, it would undo half-typed digits.
  const [typed, setTyped] = useState(/** @type {string | null} */ (null));

  /** @param {string} text */
  function change(text) {
    setTyped(text);
    if (mode === 'date' ? isDay(text) : text) onPick(text);
  }

  return (
    <Target style={isFocused && FOCUS_RING}>
      {children}
      <input
        type={mode}
        aria-label={label}
        value={isFocused ? (typed ?? value) : value}
        max={latest}
        style={COVER}
        onClick={(event) => event.currentTarget.showPicker()}
        onChange={(event) => change(event.target.value)}
        onFocus={() => {
          setTyped(null);
          setFocused(true);
        }}
        onBlur={() => setFocused(false)}
      />
    </Target>
  );
}
