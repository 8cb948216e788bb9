import { Card } from '@/components/ui/layout';
import { UsedToday, Uses } from './Uses';

/** @param {{ product: import('@/utils/records/schema').Product }} props */
export function Usage({ product }) {
  return (
    <Card gap="md">
      {product.state === 'inUse' && <UsedToday product={product} />}
      <Uses product={product} />
    </Card>
  );
}
