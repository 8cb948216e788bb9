import { photoIn } from '@/utils/product/photos';
import { CategoryIcon } from './CategoryIcon';
import { Photo } from './Photo';

/**
 * Her photo of it, or else its category's drawing.
 * @param {{ product: import('@/utils/records/schema').Product, size?: number }} props
 */
export function ProductPicture({ product, size = 48 }) {
  const name = photoIn(product, 'photoPath');
  const drawing = <CategoryIcon category={product.category} size={size} />;
  return name ? <Photo name={name} size={size} placeholder={drawing} /> : drawing;
}
