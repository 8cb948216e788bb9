import { styled } from 'styled-components/native';

import { SwatchDot } from '@/components/product/SwatchDot';
import { Chip } from '@/components/ui/Chips';
import { Stack, Wrap } from '@/components/ui/layout';
import { Strip } from '@/components/ui/Strip';
import { Tappable } from '@/components/ui/Tappable';
import { useLocale } from '@/components/ui/useLocale';
import { typesWith } from '@/utils/product/naming';
import { swatchesNamed } from '@/utils/product/shadeNames';
import { familiesFor, NO_SWATCH, swatchesIn, WALL } from '@/utils/product/swatches';

/** @import { Swatch } from '@/utils/product/swatches' */

const Target = styled(Tappable)`
  align-items: center;
  justify-content: center;
`;

const Palette = styled(Wrap)`
  justify-content: center;
`;

/**
 * What the shade's name suggests, by name, above the rest.
 * @param {{ product: import('@/utils/records/schema').Product, onPick: (swatch: Swatch | typeof NO_SWATCH) => void }} props
 */
export function Swatches({ product, onPick }) {
  const { words } = useLocale();
  const suggested = swatchesNamed(product.shade ?? product.name, words);
  const usual = swatchesIn(
    familiesFor({ category: product.category, type: typesWith(words)(product) }),
  );
  return (
    <Stack gap="xs">
      <Strip gap="sm">
        {suggested.map((swatch) => (
          <Chip
            key={swatch}
            label={words.swatches[swatch]}
            picture={<SwatchDot swatch={swatch} size={24} />}
            onPress={() => onPick(swatch)}
          />
        ))}
        <Chip label={words.review.noColour} onPress={() => onPick(NO_SWATCH)} />
      </Strip>
      <Palette>
        {WALL.filter((swatch) => usual.includes(swatch)).map((swatch) => (
          <Target key={swatch} aria-label={words.swatches[swatch]} onPress={() => onPick(swatch)}>
            <SwatchDot swatch={swatch} size={36} />
          </Target>
        ))}
      </Palette>
    </Stack>
  );
}
