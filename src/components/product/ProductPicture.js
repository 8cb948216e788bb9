import { View } from 'react-native';

import { useLocale } from '@/components/ui/useLocale';
import { typesWith } from '@/utils/product/naming';
import { photoIn } from '@/utils/product/photos';
import { swatchOf } from '@/utils/product/swatches';
import { Drawing } from './Drawing';
import { Photo } from './Photo';
import { SwatchDot } from './SwatchDot';

const CORNER = /** @type {const} */ ({ position: 'absolute', right: -2, bottom: -2 });

/**
 * The user's photo of it, or else its drawing, with its swatch.
 * @param {{ product: import('@/utils/records/schema').Product, size?: number, isRound?: boolean }} props
 */
export function ProductPicture({ product, size = 52, isRound }) {
  const { words } = useLocale();
  const name = photoIn(product, 'photoPath');
  const swatch = swatchOf(product);
  const drawing = (
    <Drawing
      category={product.category}
      type={typesWith(words)(product)}
      swatch={swatch}
      size={size}
    />
  );
  return (
    <View>
      {name ? (
        <Photo
          name={name}
          size={size}
          corner={isRound ? size / 2 : undefined}
          placeholder={drawing}
        />
      ) : (
        drawing
      )}
      {swatch && (
        <SwatchDot
          role="img"
          aria-label={words.swatches[swatch]}
          swatch={swatch}
          size={size * 0.36}
          style={CORNER}
        />
      )}
    </View>
  );
}
