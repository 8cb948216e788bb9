import { useMemo } from 'react';

import { useOpenProduct } from '@/components/product/hooks';
import { ProductRow } from '@/components/product/ProductRow';
import { Folded } from '@/components/ui/Folded';
import { Section } from '@/components/ui/Page';
import { useLocale } from '@/components/ui/useLocale';
import { useStore } from '@/services/state/store';
import { othersOf, similarShades } from '@/utils/matching/relatives';

/** @import { Product } from '@/utils/records/schema' */

/** @param {{ title: string, products: Product[] }} props */
function Rows({ title, products }) {
  const openProduct = useOpenProduct();
  if (products.length === 0) return null;
  return (
    <Section title={title}>
      <Folded items={products} first={3}>
        {(product) => <ProductRow key={product.id} product={product} onOpen={openProduct} />}
      </Folded>
    </Section>
  );
}

/**
 * The other jars of this product, and similar shades of any brand.
 * @param {{ product: Product }} props
 */
export function Relatives({ product }) {
  const { words } = useLocale();
  const products = useStore((state) => state.products);
  const [others, similar] = useMemo(() => {
    const same = othersOf(products, product, words);
    return [same, similarShades(products, product, words).filter((other) => !same.includes(other))];
  }, [products, product, words]);
  return (
    <>
      <Rows title={words.detail.others} products={others} />
      <Rows title={words.detail.similar} products={similar} />
    </>
  );
}
