import { Card } from '@/components/ui/layout';
import { AmountLeft } from './AmountLeft';
import { UsedToday, Uses } from './Uses';

/** @param {{ product: import('@/utils/records/schema').Product }} props */
export function Usage({ product }) {
  return (
    <Card gap="md">
      {product.state === 'inUse' && <UsedToday product={product} />}
      {(product.state === 'inUse' || product.openedDate) && <AmountLeft product={product} />}
      <Uses product={product} />
    </Card>
  );
}
