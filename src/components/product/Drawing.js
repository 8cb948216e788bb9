import { memo } from 'react';
import { useTheme } from 'styled-components/native';

import { Circle, Path, Svg } from '@/components/ui/pictures';
import { SWATCH_COLORS } from '@/styles/swatches';
import { TONES } from '@/styles/themes';
import { CATEGORY_ART, TYPE_ART } from './drawings';

/** @import { Swatch } from '@/utils/product/swatches' */
/** @import { Category } from '@/utils/records/schema' */

const FIXED = { flexShrink: 0 };

/** @param {{ art: import('./drawings').Art, category: Category, swatch?: Swatch | null, strokeWidth: number, transform?: string }} props */
export function Strokes({ art, category, swatch, ...props }) {
  const { colors } = useTheme();
  const tint = swatch ? SWATCH_COLORS[swatch] : colors[CATEGORY_ART[category].chart];
  const line = /** @type {const} */ ({
    stroke: colors.text,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
    ...props,
  });
  return (
    <>
      <Path d={art.pack} fill={colors.surface} {...line} />
      <Path d={art.tint} fill={tint} fillOpacity={swatch ? 1 : 0.4} {...line} />
      <Path d={art.lines ?? ''} fill="none" {...line} />
    </>
  );
}

export const Drawing = memo(
  /**
   * @param {{
   *   category: Category, type?: import('@/utils/product/types').Type | null,
   *   swatch?: Swatch | null, size?: number,
   * }} props
   */
  function Drawing({ category, type, swatch, size = 48 }) {
    const { colors } = useTheme();
    const { tone } = CATEGORY_ART[category];
    return (
      <Svg aria-hidden width={size} height={size} viewBox="-5 -5 34 34" style={FIXED}>
        <Circle cx={12} cy={12} r={17} fill={colors[TONES[tone].fill]} />
        <Strokes
          art={type ? TYPE_ART[type] : CATEGORY_ART[category]}
          category={category}
          swatch={swatch}
          // A large drawing would look heavy with lines in proportion.
          strokeWidth={size > 80 ? 0.55 : 0.9}
        />
      </Svg>
    );
  },
);
