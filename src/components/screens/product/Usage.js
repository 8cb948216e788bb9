import { useState } from 'react';

import { Rebuy } from '@/components/product/Rebuy';
import { Card } from '@/components/ui/layout';
import { AmountLeft } from './AmountLeft';
import { UsedToday, Uses } from './Uses';

/** @param {{ product: import('@/utils/records/schema').Product }} props */
export function Usage({ product }) {
  const [wasAnswered] = useState(typeof product.rebuy === 'boolean');
  return (
    <Card gap="md">
      {product.state === 'inUse' && <UsedToday product={product} />}
      {(product.state === 'inUse' || product.openedDate) && <AmountLeft product={product} />}
      <Uses product={product} />
      {/* An import can bring an answer ahead of the end. */}
      {wasAnswered && <Rebuy id={product.id} />}
    </Card>
  );
}
