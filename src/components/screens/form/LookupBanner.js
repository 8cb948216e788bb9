import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useMemo } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useLocale } from '@/components/ui/useLocale';
import { useStore } from '@/services/state/store';
import { findOwned } from '@/utils/matching/duplicates';
import { OwnedBanner } from './OwnedBanner';

/**
 * It stays after a miss too, so that the form does not jump under the user's finger.
 * @param {{ form: import('./useProductForm').Form }} props
 */
export function LookupBanner({ form: { id: ownId, lookup } }) {
  const { words } = useLocale();
  const products = useStore((state) => state.products);
  const { kind, barcode, fields: { brand, name } = {} } = lookup.status ?? {};
  const owned = useMemo(
    () =>
      barcode
        ? findOwned(
            products.filter(({ id }) => id !== ownId),
            { barcode, brand, name },
          )
        : [],
    [products, ownId, barcode, brand, name],
  );
  if (owned.length > 0) return <OwnedBanner matches={owned} />;
  if (!kind || kind === 'owned') return null;
  return (
    <Banner
      glyph={ScanBarcode}
      tone={kind === 'found' ? 'good' : 'neutral'}
      title={words.scan.status[kind]}
      actions={[kind === 'failed' && { label: words.actions.retry, onPress: lookup.retry }]}
    />
  );
}
