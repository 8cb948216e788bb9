import { useMemo, useState } from 'react';

import { useOpenProduct } from '@/components/product/hooks';
import { ProductRow } from '@/components/product/ProductRow';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Page';
import { useLocale } from '@/components/ui/useLocale';
import { useStore } from '@/services/state/store';
import { othersOf, similarShades } from '@/utils/matching/relatives';

/** @import { Product } from '@/utils/records/schema' */

const FIRST = 3;
const MORE = 20;

/** @param {{ title: string, products: Product[] }} props */
function Rows({ title, products }) {
  const { words } = useLocale();
  const openProduct = useOpenProduct();
  const [count, setCount] = useState(FIRST);
  if (products.length === 0) return null;
  return (
    <Section title={title}>
      {products.slice(0, count).map((product) => (
        <ProductRow key={product.id} product={product} onOpen={openProduct} />
      ))}
      {products.length > count && (
        <Button
          preset="plain"
          label={words.detail.showMore(Math.min(products.length - count, MORE))}
          onPress={() => setCount(count + MORE)}
        />
      )}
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
