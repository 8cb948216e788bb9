import { styled, useTheme } from 'styled-components/native';

import { radius, space } from '@/styles/tokens';
import { Icon } from './Icon';
import { Wrap } from './layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** @import { Glyph } from './Icon' */

const Pill = styled(Tappable)`
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: ${space.xs}px;
  max-width: 100%;
  padding: ${space.xs}px ${space.md}px;
  border-width: 1px;
  border-radius: ${radius.pill}px;
`;

const Label = styled(Text)`
  flex-shrink: 1;
`;

/** @param {import('./Tappable').TappableProps & { label: string, isOn?: boolean, glyph?: Glyph, picture?: import('react').ReactNode }} props */
export function Chip({ label, isOn = false, glyph, picture, style, ...props }) {
  const { colors } = useTheme();
  const ink = isOn ? 'onAccent' : 'text';
  const paint = {
    backgroundColor: isOn ? colors.accent : colors.surface,
    borderColor: isOn ? colors.accent : colors.hairline,
  };
  return (
    <Pill {...props} style={[paint, style]}>
      {picture}
      <Label preset="label" color={ink}>
        {label}
      </Label>
      {glyph && <Icon glyph={glyph} color={ink} size={16} />}
    </Pill>
  );
}

/**
 * @template T
 * @typedef {{ value: T, label: string, spokenLabel?: string, picture?: import('react').ReactNode }} Option
 */

/** @type {<T extends string>(values: readonly T[], labels: Record<T, string>) => Option<T>[]} */
export const optionsOf = (values, labels) =>
  values.map((value) => ({ value, label: labels[value] }));

/**
 * One choice out of a few. With `onClear`, tapping the chosen chip again takes the choice back.
 * @template {string | number} T
 * @param {{
 *   label?: string, options: Option<T>[], value: T | null,
 *   onChange: (value: T) => void, onClear?: () => void,
 *   layout?: import('react').ComponentType<import('./layout').LayoutProps>, chipStyle?: import('react-native').ViewStyle,
 * }} props
 */
export function Chips({
  label,
  options,
  value,
  onChange,
  onClear,
  layout: Layout = Wrap,
  chipStyle,
}) {
  return (
    <Layout role="radiogroup" aria-label={label} gap="sm">
      {options.map((option) => {
        const isOn = option.value === value;
        return (
          <Chip
            key={option.value}
            role="radio"
            aria-checked={isOn}
            aria-label={option.spokenLabel}
            label={option.label}
            picture={option.picture}
            style={chipStyle}
            isOn={isOn}
            onPress={() => (isOn ? onClear?.() : onChange(option.value))}
          />
        );
      })}
    </Layout>
  );
}
