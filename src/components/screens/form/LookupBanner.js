import { StackActions, useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useMemo } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useLocale } from '@/components/ui/useLocale';
import { useStore } from '@/services/state/store';
import { dotted, fullName } from '@/utils/locale/display';
import { findOwned } from '@/utils/matching/duplicates';
import { expiryOf } from '@/utils/product/expiry';
import { isActive, statusOf } from '@/utils/product/states';
import { findById } from '@/utils/records/collection';

/** @import { Match } from '@/utils/matching/duplicates' */

/**
 * It stays after a miss too, so that the form does not jump under the user's finger.
 * @param {{ form: import('./useProductForm').Form }} props
 */
export function LookupBanner({ form: { id: ownId, lookup, draft } }) {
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
  if (!draft.barcode) return null;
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

/** @type {(listed: Match[], words: import('@/utils/locale/en/words').Words) => string} */
function titleOf(listed, words) {
  const sure = listed.filter(({ isSame }) => isSame).map(({ product }) => product);
  const shades = [...new Set(sure.flatMap(({ shade }) => shade ?? []))].join(', ');
  if (!listed.some(({ product }) => isActive(product))) return words.scan.ownedBefore(shades);
  return sure.length > 0 ? words.scan.owned(shades) : words.scan.mayOwn;
}

/**
 * Answers the shop's question: how many the user has, where, and whether they are still good.
 * @param {{ matches: Match[] }} props
 */
function OwnedBanner({ matches }) {
  const { words, format } = useLocale();
  const { dispatch } = useNavigation();
  const today = useStore((state) => state.today);
  const locations = useStore((state) => state.locations);
  const active = matches.filter(({ product }) => isActive(product));
  const listed = active.length > 0 ? active : matches;

  /** @param {Match} match */
  function linkTo({ product, isSame }) {
    const location = isActive(product) && findById(locations, product.locationId);
    return {
      key: product.id,
      label: dotted(
        isSame ? listed.length > 1 && product.shade : fullName(product),
        words.states[statusOf(product)],
        isActive(product) &&
          expiryOf(product) &&
          format.ifEstimated(format.timeLeft(product, today), product),
        location && words.form.keptIn(location.name),
      ),
      onPress: () => dispatch(StackActions.push('Product', { id: product.id })),
    };
  }

  return (
    <Banner
      glyph={CircleCheck}
      tone={active.length > 0 ? 'accent' : 'neutral'}
      title={titleOf(listed, words)}
      message={active.length > 1 ? words.scan.onShelf(active.length) : undefined}
      actions={listed.map(linkTo)}
    />
  );
}
