import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useMemo } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useStore } from '@/services/state/store';
import { strings } from '@/utils/locale/en';
import { findOwned } from '@/utils/product/duplicates';
import { OwnedBanner } from './OwnedBanner';

/**
 * It stays after a miss too, so that the form does not jump under her finger.
 * @param {{
 *   status: NonNullable<import('./useBarcodeLookup').LookupStatus>, ownId: string,
 *   onRetry: () => void,
 * }} props
 */
export function LookupBanner({ status: { kind, barcode, fields }, ownId, onRetry }) {
  const products = useStore((state) => state.products);
  const { brand, name } = fields;
  const owned = useMemo(
    () =>
      findOwned(
        products.filter(({ id }) => id !== ownId),
        { barcode, brand, name },
      ),
    [products, ownId, barcode, brand, name],
  );
  if (owned.length > 0) return <OwnedBanner matches={owned} />;
  if (kind === 'owned') return null;
  return (
    <Banner
      glyph={ScanBarcode}
      tone={kind === 'found' ? 'good' : 'neutral'}
      title={strings.scan.status[kind]}
      actions={[kind === 'failed' && { label: strings.actions.retry, onPress: onRetry }]}
    />
  );
}
