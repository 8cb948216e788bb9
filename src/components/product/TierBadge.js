import { Badge } from '@/components/ui/Badge';
import { useLocale } from '@/components/ui/useLocale';
import { mustReplace } from '@/utils/product/keeping';

/** @import { Tier } from '@/utils/product/expiry' */

/** @type {Record<Tier, import('@/styles/themes').Tone>} */
export const TIER_TONES = {
  expired: 'danger',
  nearExpiry: 'alert',
  urgent: 'caution',
  watch: 'notice',
  safe: 'good',
  kept: 'neutral',
  openUndated: 'neutral',
  undated: 'neutral',
  noDate: 'neutral',
};

/** @param {{ tier: Tier, product: import('@/utils/records/schema').Product }} props */
export function TierBadge({ tier, product }) {
  const { words } = useLocale();
  const label =
    tier === 'expired' && mustReplace(product, words) ? words.review.replace : words.tiers[tier];
  return <Badge label={label} tone={TIER_TONES[tier]} />;
}
