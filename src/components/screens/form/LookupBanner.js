import CircleCheck from 'lucide-react-native/icons/circle-check';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';

import { dotted } from '../../../utils/formats';
import { isActive } from '../../../utils/states';
import { strings } from '../../../utils/strings';
import { useLocationName } from '../../product/useLocationName';
import { Banner } from '../../ui/Banner';

/** @param {{ product: import('../../../utils/schema').Product }} props */
function OwnedBanner({ product }) {
  const location = useLocationName(product);
  const state = strings.states[product.state];
  return isActive(product) ? (
    <Banner
      glyph={CircleCheck}
      tone="accent"
      title={strings.scan.owned(product.shade)}
      message={dotted(state, location && strings.form.keptIn(location))}
    />
  ) : (
    <Banner
      glyph={CircleCheck}
      tone="neutral"
      title={strings.scan.ownedBefore(product.shade)}
      message={state}
    />
  );
}

/**
 * It stays after a miss too, so that the form does not jump under her finger.
 * @param {{ status: NonNullable<import('./useBarcodeLookup').LookupStatus> }} props
 */
export function LookupBanner({ status }) {
  if (status.kind === 'owned') return <OwnedBanner product={status.fields} />;
  return (
    <Banner
      glyph={ScanBarcode}
      tone={status.kind === 'found' ? 'good' : 'neutral'}
      title={strings.scan.status[status.kind]}
    />
  );
}
